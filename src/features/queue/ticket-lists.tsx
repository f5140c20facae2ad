import { Fragment, type ReactNode, type Ref } from 'react';
import { FlatList, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { AppText } from '@/components/app-text';
import { IconButton, LinkButton } from '@/components/button';
import { Divider, getGroupRowStyle, ListGroup, Section } from '@/components/list';
import { SearchField } from '@/components/search-field';
import { EmptyState } from '@/components/state-views';
import type { Ticket } from '@/domain/documents';
import { searchTickets } from '@/domain/ticket-search';
import { getElapsedMinutes } from '@/domain/unit-time';
import { useLocale } from '@/i18n';
import { MIN_TOUCH_SIZE, spacing } from '@/theme';

import { formatWaitMinutes } from './format-wait-minutes';
import { findServicePoint, type QueueView } from './queue-view';
import { TicketRow } from './ticket-row';
import type { TicketActions } from './use-ticket-actions';

interface ListProps {
  view: QueueView;
  actions: TicketActions;
  nowMs: number;
}

function renderRow({ view, actions, nowMs }: ListProps, ticket: Ticket, style?: StyleProp<ViewStyle>) {
  return (
    <TicketRow
      ticket={ticket}
      servicePoint={findServicePoint(view, ticket)}
      nowMs={nowMs}
      isBusy={actions.busyTicketId === ticket.id}
      style={style}
      onPress={() => actions.openSheet({ type: 'actions', ticket })}
    />
  );
}

/** The current tickets of the other service points, so that an operator can finish what a colleague left open. */
export function OtherRoomsList({ tickets, ...props }: ListProps & { tickets: readonly Ticket[] }) {
  const { t } = useLocale();
  if (tickets.length === 0) return null;
  return (
    <View style={styles.otherRooms}>
      <Section title={t('queue.current.elsewhere')}>
        <ListGroup>
          {tickets.map((ticket) => (
            <Fragment key={ticket.id}>{renderRow(props, ticket)}</Fragment>
          ))}
        </ListGroup>
      </Section>
    </View>
  );
}

function WaitingHeading({ tickets, nowMs, onSearch }: { tickets: Ticket[]; nowMs: number; onSearch: () => void }) {
  const { t } = useLocale();
  const earliestArrivalMs = tickets.reduce((earliestMs, ticket) => Math.min(earliestMs, ticket.created_at), nowMs);
  return (
    <View style={styles.heading}>
      <View style={styles.headingTexts}>
        <AppText role="heading" variant="label">
          {t('queue.waiting.title', { total: tickets.length })}
        </AppText>
        <AppText variant="caption">
          {t('queue.waiting.longest', { time: formatWaitMinutes(getElapsedMinutes(earliestArrivalMs, nowMs), t) })}
        </AppText>
      </View>
      <IconButton icon="search" label={t('queue.waiting.search')} onPress={onSearch} />
    </View>
  );
}

interface WaitingListProps extends ListProps {
  listRef: Ref<FlatList<Ticket>>;
  /** Null while the search field is closed. */
  searchText: string | null;
  onSearchTextChange: (text: string | null) => void;
  header?: ReactNode;
  footer?: ReactNode;
  emptyStateStyle?: StyleProp<ViewStyle>;
}

export function WaitingList({
  listRef,
  searchText,
  onSearchTextChange,
  header,
  footer,
  emptyStateStyle = styles.content,
  ...props
}: WaitingListProps) {
  const { t } = useLocale();
  const { waitingTickets } = props.view;
  const tickets = searchTickets(waitingTickets, searchText ?? '');
  const emptyState = searchText ? (
    <EmptyState icon="search" title={t('queue.waiting.noMatchTitle')} message={t('queue.waiting.noMatchMessage')} />
  ) : (
    <EmptyState icon="people-outline" title={t('queue.waiting.emptyTitle')} message={t('queue.waiting.emptyMessage')} />
  );
  return (
    <>
      {searchText !== null && (
        <View style={styles.searchBar}>
          <View style={styles.fill}>
            <SearchField
              autoFocus
              label={t('queue.waiting.search')}
              value={searchText}
              onChangeText={onSearchTextChange}
            />
          </View>
          <LinkButton label={t('common.cancel')} onPress={() => onSearchTextChange(null)} />
        </View>
      )}
      <FlatList
        ref={listRef}
        data={tickets}
        // During a search, index keys let a keystroke update the mounted rows instead of replacing them.
        keyExtractor={(ticket, index) => (searchText === null ? ticket.id : String(index))}
        renderItem={({ item, index }) => renderRow(props, item, getGroupRowStyle(index, tickets.length))}
        ItemSeparatorComponent={Divider}
        ListHeaderComponent={
          <>
            {header}
            {searchText === null && waitingTickets.length > 0 && (
              <WaitingHeading tickets={waitingTickets} nowMs={props.nowMs} onSearch={() => onSearchTextChange('')} />
            )}
          </>
        }
        ListEmptyComponent={<View style={emptyStateStyle}>{emptyState}</View>}
        ListFooterComponent={<>{footer}</>}
        initialNumToRender={14}
        windowSize={searchText === null ? 5 : 2}
        automaticallyAdjustKeyboardInsets
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        style={styles.fill}
        contentContainerStyle={styles.content}
      />
    </>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: { flexGrow: 1 },
  otherRooms: { paddingTop: spacing.lg },
  heading: { flexDirection: 'row', alignItems: 'center', minHeight: MIN_TOUCH_SIZE },
  headingTexts: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: spacing.md,
    paddingVertical: spacing.sm,
  },
  searchBar: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingBottom: spacing.md },
});

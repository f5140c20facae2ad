import { useRef, useState } from 'react';
import { ScrollView, StyleSheet, View, type FlatList } from 'react-native';

import { EmptyState } from '@/components/state-views';
import { useWindowClass } from '@/components/use-window-class';
import type { Ticket } from '@/domain/documents';
import { searchTickets } from '@/domain/ticket-search';
import { useServerNow } from '@/features/connection/server-clock';
import { useLocale } from '@/i18n';
import { colors, radii, spacing } from '@/theme';

import { ActionBar } from './action-bar';
import { CurrentTicketCard } from './current-ticket-card';
import { QueueAlerts } from './queue-alerts';
import { isOwnTicket, type QueueView } from './queue-view';
import { QueueSheet, type OpenSheet } from './sheets/queue-sheet';
import { OtherRoomsList, WaitingList } from './ticket-lists';
import { useTicketActions } from './use-ticket-actions';

const CLOCK_INTERVAL_MS = 15_000;

/** One scrolling column on a phone. On a wider window the current tickets and the waiting list are two panes. */
export function QueueBoard({ view }: { view: QueueView }) {
  const { t } = useLocale();
  const isPhone = useWindowClass() === 'phone';
  const nowMs = useServerNow(CLOCK_INTERVAL_MS);
  const listRef = useRef<FlatList<Ticket>>(null);
  const [openSheet, setOpenSheet] = useState<OpenSheet | null>(null);
  // Null while the search field is closed.
  const [searchText, setSearchText] = useState<string | null>(null);

  function changeSearchText(text: string | null): void {
    setSearchText(text);
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }
  // A call closes the search and scrolls to the top, where the called ticket's card is.
  const actions = useTicketActions(view, setOpenSheet, () => changeSearchText(null));

  // A late response closes only the sheet that sent the request, not one that was opened since.
  const closeSheet = () => setOpenSheet((current) => (current === openSheet ? null : current));

  const listProps = { view, actions, nowMs };
  const ownTickets = view.currentTickets.filter((ticket) => isOwnTicket(view, ticket));
  const otherTickets = view.currentTickets.filter((ticket) => !isOwnTicket(view, ticket));
  const currentSection = (
    <>
      <QueueAlerts view={view} nowMs={nowMs} onOpenSheet={setOpenSheet} />
      {ownTickets.map((ticket) => (
        <CurrentTicketCard key={ticket.id} ticket={ticket} view={view} actions={actions} />
      ))}
    </>
  );
  const waitingListProps = { ...listProps, listRef, searchText, onSearchTextChange: changeSearchText };

  return (
    <>
      {isPhone ? (
        <>
          <WaitingList
            {...waitingListProps}
            header={searchText === null && <View style={styles.stack}>{currentSection}</View>}
            footer={<OtherRoomsList {...listProps} tickets={searchTickets(otherTickets, searchText ?? '')} />}
          />
          <ActionBar view={view} actions={actions} />
        </>
      ) : (
        <View style={styles.panes}>
          <View style={styles.fill}>
            <ScrollView contentContainerStyle={styles.stack}>
              {currentSection}
              {ownTickets.length === 0 && view.servicePoint && (
                <View style={styles.emptyCard}>
                  <EmptyState
                    icon="megaphone-outline"
                    title={t('queue.current.idleTitle', { room: view.servicePoint.label })}
                    message={t('queue.current.idleMessage')}
                  />
                </View>
              )}
              <OtherRoomsList {...listProps} tickets={otherTickets} />
            </ScrollView>
            <ActionBar view={view} actions={actions} />
          </View>
          <View style={[styles.fill, styles.waitingPane]}>
            <WaitingList {...waitingListProps} emptyStateStyle={styles.emptyCard} />
          </View>
        </View>
      )}
      {openSheet && <QueueSheet sheet={openSheet} view={view} actions={actions} onClose={closeSheet} />}
    </>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  stack: { gap: spacing.md },
  panes: { flex: 1, flexDirection: 'row', gap: spacing.xl },
  waitingPane: { paddingBottom: spacing.md },
  emptyCard: { borderRadius: radii.card, backgroundColor: colors.surface },
});

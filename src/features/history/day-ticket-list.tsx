import { useState } from 'react';
import { FlatList, StyleSheet } from 'react-native';

import { Divider } from '@/components/list';
import { EmptyState, ErrorState, LoadingState } from '@/components/state-views';
import type { Ticket, Unit } from '@/domain/documents';
import { buildUnitQuery } from '@/domain/query';
import { searchTickets } from '@/domain/ticket-search';
import { useLocale } from '@/i18n';
import { useLiveQuery } from '@/services/hooks/use-live-data';
import { spacing } from '@/theme';

import { HistoryRow } from './history-row';
import { TicketSheet } from './ticket-sheet';
import { useDayTickets } from './use-day-tickets';

interface DayTicketListProps {
  unit: Unit;
  dayStartMs: number;
  searchText: string;
}

export function DayTicketList({ unit, dayStartMs, searchText }: DayTicketListProps) {
  const { t } = useLocale();
  const isSearching = searchText.trim() !== '';
  const { tickets = [], isLoading, error, retry, loadNextPage } = useDayTickets(unit, dayStartMs, isSearching);
  const { data: servicePoints } = useLiveQuery(
    buildUnitQuery('servicePoints', { orgId: unit.org_id, unitId: unit.id }),
  );
  const [selectedTicketId, setSelectedTicketId] = useState<string | null>(null);
  const selectedTicket = tickets.find((ticket) => ticket.id === selectedTicketId);
  const listedTickets = searchTickets(tickets, searchText);

  const findServicePoint = (ticket: Ticket) => servicePoints?.find(({ id }) => id === ticket.service_point_id);

  function renderFooter() {
    if (error) return <ErrorState error={error} onRetry={retry} />;
    if (isLoading) return <LoadingState />;
    if (listedTickets.length > 0) return null;
    return tickets.length === 0 ? (
      <EmptyState icon="time-outline" title={t('history.emptyTitle')} message={t('history.emptyMessage')} />
    ) : (
      <EmptyState icon="search" title={t('history.noMatchTitle')} message={t('history.noMatchMessage')} />
    );
  }

  return (
    <>
      <FlatList
        data={listedTickets}
        keyExtractor={(ticket) => ticket.id}
        renderItem={({ item, index }) => (
          <HistoryRow
            ticket={item}
            servicePointLabel={findServicePoint(item)?.label}
            timezone={unit.timezone}
            index={index}
            rowCount={listedTickets.length}
            onSelect={setSelectedTicketId}
          />
        )}
        ItemSeparatorComponent={Divider}
        ListFooterComponent={renderFooter()}
        ListFooterComponentStyle={styles.footer}
        onEndReached={loadNextPage}
        initialNumToRender={12}
        windowSize={5}
        automaticallyAdjustKeyboardInsets
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      />
      {selectedTicket && (
        <TicketSheet
          ticket={selectedTicket}
          servicePoint={findServicePoint(selectedTicket)}
          timezone={unit.timezone}
          onClose={() => setSelectedTicketId(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingBottom: spacing.lg },
  footer: { flexGrow: 1 },
});

import { useState } from 'react';

import type { Ticket, Unit } from '@/domain/documents';
import { buildCreatedTicketsQuery } from '@/domain/queries/history';
import { getStartOfOffsetDayMs } from '@/domain/unit-time';
import { useLiveQuery } from '@/services/hooks/use-live-data';

const PAGE_SIZE = 50;

/**
 * Listens to the tickets created on the local day that starts at `dayStartMs`, newest first and one page at a time.
 * Firestore has no substring search, so the first search loads the whole day. Remount the caller for another day.
 */
export function useDayTickets(unit: Unit, dayStartMs: number, isSearching: boolean) {
  const [limit, setLimit] = useState<number | undefined>(PAGE_SIZE);
  if (isSearching && limit !== undefined) setLimit(undefined);

  const day = { startMs: dayStartMs, endMs: getStartOfOffsetDayMs(dayStartMs, unit.timezone, 1) };
  const { data, error, retry } = useLiveQuery(
    buildCreatedTicketsQuery({ orgId: unit.org_id, unitId: unit.id }, day, limit),
  );

  // A new limit starts a new listener. The loaded tickets stay listed until its first snapshot.
  const [tickets, setTickets] = useState<Ticket[]>();
  if (data && data !== tickets) setTickets(data);

  function loadNextPage(): void {
    if (limit !== undefined && data?.length === limit) setLimit(limit + PAGE_SIZE);
  }

  return { tickets, isLoading: !data && !error, error, retry, loadNextPage };
}

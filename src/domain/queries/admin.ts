import type { Query } from '../query';

/** Named tickets closed before `cutoffMs`. An erased ticket no longer matches, so paging needs no cursor. */
export function buildExpiredNamesQuery(orgId: string, cutoffMs: number, limit: number): Query<'tickets'> {
  return {
    collection: 'tickets',
    orgId,
    filters: [
      ['customer_name', '>', ''],
      ['closed_at', '<', cutoffMs],
    ],
    orderBy: [
      ['customer_name', 'asc'],
      ['closed_at', 'asc'],
    ],
    limit,
  };
}

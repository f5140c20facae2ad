import type { Query, UnitScope } from '../query';

/** The tickets created from `startMs` up to, but not including, `endMs`, newest first. */
export function buildCreatedTicketsQuery(
  { orgId, unitId }: UnitScope,
  { startMs, endMs }: { startMs: number; endMs: number },
  limit?: number,
): Query<'tickets'> {
  return {
    collection: 'tickets',
    orgId,
    filters: [
      ['unit_id', '==', unitId],
      ['created_at', '>=', startMs],
      ['created_at', '<', endMs],
    ],
    orderBy: [['created_at', 'desc']],
    limit,
  };
}

import type { Query, UnitScope } from '../query';

/** The unit's newest `limit` calls made at or after `startMs`. */
export function buildDisplayCallsQuery(
  { orgId, unitId }: UnitScope,
  startMs: number,
  limit: number,
): Query<'callEvents'> {
  return {
    collection: 'callEvents',
    orgId,
    filters: [
      ['unit_id', '==', unitId],
      ['created_at', '>=', startMs],
    ],
    orderBy: [['created_at', 'desc']],
    limit,
  };
}

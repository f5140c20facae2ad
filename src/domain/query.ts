import type { CollectionName, DocumentOf } from './documents';

type FieldName<Name extends CollectionName> = keyof DocumentOf<Name> & string;
export type FilterOperator = '==' | 'in' | '<' | '<=' | '>' | '>=';

/** A Firestore query as plain data. Values of `*_at` fields are epoch milliseconds. */
export interface Query<Name extends CollectionName = CollectionName> {
  collection: Name;
  /** The security rules reject a query that is not restricted to the caller's organisation. */
  orgId: string;
  filters?: [field: FieldName<Name>, operator: FilterOperator, value: unknown][];
  orderBy?: [field: FieldName<Name>, direction: 'asc' | 'desc'][];
  limit?: number;
}

/** Identifies a unit together with its organisation. */
export interface UnitScope {
  orgId: string;
  unitId: string;
}

export function buildUnitQuery<Name extends 'servicePoints' | 'displayHeartbeats'>(
  collection: Name,
  { orgId, unitId }: UnitScope,
): Query<Name> {
  return { collection, orgId, filters: [['unit_id' as FieldName<Name>, '==', unitId]] };
}

/** The queue order that the TV, the staff screens and "Call next" share. */
export function buildWaitingTicketsQuery({ orgId, unitId }: UnitScope, limit?: number): Query<'tickets'> {
  return {
    collection: 'tickets',
    orgId,
    filters: [
      ['unit_id', '==', unitId],
      ['status', '==', 'waiting'],
    ],
    orderBy: [
      ['position', 'asc'],
      ['created_at', 'asc'],
    ],
    limit,
  };
}

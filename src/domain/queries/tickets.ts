import { buildWaitingTicketsQuery, type Query, type UnitScope } from '../query';
import { OPEN_STATUSES } from '../ticket-rules';

type TicketFilters = NonNullable<Query<'tickets'>['filters']>;

export function buildUnitTicketsQuery({ orgId, unitId }: UnitScope, filters: TicketFilters): Query<'tickets'> {
  return { collection: 'tickets', orgId, filters: [['unit_id', '==', unitId], ...filters] };
}

/** The first waiting ticket assigned to `servicePointId`, or the first unassigned one if it is null. */
export function buildFirstAssignedTicketQuery(scope: UnitScope, servicePointId: string | null): Query<'tickets'> {
  const { filters = [], ...query } = buildWaitingTicketsQuery(scope, 1);
  return { ...query, filters: [...filters, ['service_point_id', '==', servicePointId]] };
}

/** The tickets that are called or in service, at any service point. */
export function buildCurrentTicketsQuery(scope: UnitScope): Query<'tickets'> {
  return buildUnitTicketsQuery(scope, [['status', 'in', ['called', 'in_service']]]);
}

export function buildOpenTicketsQuery(scope: UnitScope, filters: TicketFilters = []): Query<'tickets'> {
  return buildUnitTicketsQuery(scope, [['status', 'in', OPEN_STATUSES], ...filters]);
}

export function buildStaleTicketsQuery(scope: UnitScope, startOfDayMs: number): Query<'tickets'> {
  return buildUnitTicketsQuery(scope, [
    ['status', '==', 'waiting'],
    ['created_at', '<', startOfDayMs],
  ]);
}

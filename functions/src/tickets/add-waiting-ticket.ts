import { AppError } from '@/domain/app-error';
import { buildDocument, type Ticket } from '@/domain/documents';
import { getArrivalPosition, MAX_WAITING_COUNT } from '@/domain/ticket-rules';

import type { QueueChange } from './queue-change';
import { buildTicketResult, readActiveServicePoint } from './ticket-checks';

export async function addWaitingTicket(change: QueueChange, fields: Partial<Ticket>) {
  if (change.state.waiting_count >= MAX_WAITING_COUNT) {
    throw new AppError('queue_full', `waiting_count is limited to ${MAX_WAITING_COUNT}`, { max: MAX_WAITING_COUNT });
  }
  if (fields.service_point_id) await readActiveServicePoint(change, fields.service_point_id);

  const ticket = buildDocument('tickets', {
    ...fields,
    org_id: change.scope.orgId,
    unit_id: change.scope.unitId,
    status: 'waiting',
    created_at: change.nowMs,
    position: getArrivalPosition(change.nowMs, fields.is_priority ?? false, change.settings.priority_offset_minutes),
  });
  change.createTicket(ticket);
  return buildTicketResult(ticket);
}

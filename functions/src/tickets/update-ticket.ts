import { AppError } from '@/domain/app-error';
import type { ParsedCallableInput } from '@/domain/callables';
import type { StaffUser, Ticket } from '@/domain/documents';
import { buildWaitingTicketsQuery } from '@/domain/query';
import {
  getArrivalPosition,
  MIN_NO_SHOW_CALL_COUNT,
  OPEN_STATUSES,
  REQUIRED_PREVIOUS_STATUS,
} from '@/domain/ticket-rules';

import { defineCallable } from '../shared/define-callable';
import { commitQueueChange, getUnitScope } from './commit-queue-change';
import type { DocumentKey, QueueChange } from './queue-change';
import { buildTicketResult, readActiveServicePoint, readUnitDocument, requireStatus } from './ticket-checks';

type UpdateInput = ParsedCallableInput<'updateTicket'>;

const MAX_EARLIER_REQUEST_COUNT = 20;

/** Writes the fields that `buildFields` returns, unless the ticket has already recorded `input.request_id`. */
function commitTicketUpdate(
  input: { request_id: string; unit_id: string; ticket_id: string },
  caller: StaffUser,
  buildFields: (change: QueueChange, ticket: Ticket) => Promise<Partial<Ticket>>,
) {
  const documents: DocumentKey[] = [['tickets', input.ticket_id]];
  return commitQueueChange(getUnitScope(input, caller), { documents }, async (change) => {
    const ticket = await readUnitDocument(change, 'tickets', input.ticket_id);
    const requestIds = [...ticket.earlier_request_ids, ticket.last_request_id].filter((id) => id !== null);
    if (requestIds.includes(input.request_id)) return buildTicketResult(ticket);

    change.updateTicket(ticket, {
      ...(await buildFields(change, ticket)),
      last_request_id: input.request_id,
      earlier_request_ids: requestIds.slice(-MAX_EARLIER_REQUEST_COUNT),
    });
    return buildTicketResult(ticket);
  });
}

export const updateTicketStatus = defineCallable('updateTicketStatus', (input, caller) =>
  commitTicketUpdate(input, caller, async (change, ticket) => {
    const { status } = input;
    await requireStatus(change, ticket, [REQUIRED_PREVIOUS_STATUS[status]]);
    if (status === 'no_show' && ticket.call_count < MIN_NO_SHOW_CALL_COUNT) {
      throw new AppError(
        'insufficient_call_count',
        `no_show requires call_count >= ${MIN_NO_SHOW_CALL_COUNT}, got ${ticket.call_count}`,
        { code: ticket.code, min: MIN_NO_SHOW_CALL_COUNT },
      );
    }
    return status === 'in_service' ? { status, started_at: change.nowMs } : { status, closed_at: change.nowMs };
  }),
);

/** Writes `name` to the copies of the ticket's name: its call events, and the tickets it was requeued from. */
async function renameCopies(change: QueueChange, ticket: Ticket, name: string | null): Promise<void> {
  const [events, previous] = await Promise.all([
    change.readQuery({ collection: 'callEvents', orgId: ticket.org_id, filters: [['ticket_id', '==', ticket.id]] }),
    ticket.previous_ticket_id ? change.readDocument('tickets', ticket.previous_ticket_id) : null,
  ]);
  for (const event of events) change.updateCallEvent(event, { customer_name: name });
  // A null name may have been erased by the retention policy, and stays erased.
  if (previous?.customer_name) {
    change.updateTicket(previous, { customer_name: name });
    await renameCopies(change, previous, name);
  }
}

async function getUpdatedPosition(change: QueueChange, ticket: Ticket, input: UpdateInput): Promise<number> {
  const offsetMinutes = change.settings.priority_offset_minutes;
  if (input.move_to_front) {
    const [first = ticket] = await change.readQuery(buildWaitingTicketsQuery(change.scope, 1));
    // Also ahead of any priority ticket that arrives later.
    return Math.min(first.position, getArrivalPosition(change.nowMs, true, offsetMinutes)) - 1;
  }
  if (input.is_priority === undefined || input.is_priority === ticket.is_priority) return ticket.position;
  const position = getArrivalPosition(ticket.created_at, input.is_priority, offsetMinutes);
  // Gaining priority never undoes a move to the front.
  return input.is_priority ? Math.min(position, ticket.position) : position;
}

export const updateTicket = defineCallable('updateTicket', (input, caller) =>
  commitTicketUpdate(input, caller, async (change, ticket) => {
    const changesQueue = input.move_to_front || input.is_priority !== undefined || input.service_point_id !== undefined;
    await requireStatus(change, ticket, changesQueue ? ['waiting'] : OPEN_STATUSES);
    if (input.service_point_id) await readActiveServicePoint(change, input.service_point_id);

    const name = input.customer_name === undefined ? ticket.customer_name : input.customer_name || null;
    if (name !== ticket.customer_name) await renameCopies(change, ticket, name);
    return {
      customer_name: name,
      is_priority: input.is_priority ?? ticket.is_priority,
      needs_assistance: input.needs_assistance ?? ticket.needs_assistance,
      service_point_id: input.service_point_id === undefined ? ticket.service_point_id : input.service_point_id,
      position: await getUpdatedPosition(change, ticket, input),
    };
  }),
);

import type { ParsedCallableInput } from '@/domain/callables';
import type { Ticket } from '@/domain/documents';
import { buildWaitingTicketsQuery } from '@/domain/query';
import { getArrivalPosition, OPEN_STATUSES } from '@/domain/ticket-rules';

import { defineCallable } from '../shared/define-callable';
import { commitTicketUpdate } from './commit-ticket-update';
import type { QueueChange } from './queue-change';
import { readActiveServicePoint, requireStatus } from './ticket-checks';

type UpdateInput = ParsedCallableInput<'updateTicket'>;

/** Writes `name` to the copies of the ticket's name: its call events, and the tickets it was requeued from. */
async function updateNameCopies(change: QueueChange, ticket: Ticket, name: string | null): Promise<void> {
  const [events, previous] = await Promise.all([
    change.readQuery({ collection: 'callEvents', orgId: ticket.org_id, filters: [['ticket_id', '==', ticket.id]] }),
    ticket.previous_ticket_id ? change.readDocument('tickets', ticket.previous_ticket_id) : null,
  ]);
  for (const event of events) change.updateCallEvent(event, { customer_name: name });
  // A null name may have been erased by the retention policy, and stays erased.
  if (previous?.customer_name) {
    change.updateTicket(previous, { customer_name: name });
    await updateNameCopies(change, previous, name);
  }
}

async function getUpdatedPosition(change: QueueChange, ticket: Ticket, input: UpdateInput): Promise<number> {
  const offsetMinutes = change.settings.priority_offset_minutes;
  if (input.move_to_front) {
    const [firstTicket = ticket] = await change.readQuery(buildWaitingTicketsQuery(change.scope, 1));
    // Also ahead of any priority ticket that arrives later.
    return Math.min(firstTicket.position, getArrivalPosition(change.nowMs, true, offsetMinutes)) - 1;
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
    if (name !== ticket.customer_name) await updateNameCopies(change, ticket, name);
    return {
      customer_name: name,
      is_priority: input.is_priority ?? ticket.is_priority,
      needs_assistance: input.needs_assistance ?? ticket.needs_assistance,
      service_point_id: input.service_point_id === undefined ? ticket.service_point_id : input.service_point_id,
      position: await getUpdatedPosition(change, ticket, input),
    };
  }),
);

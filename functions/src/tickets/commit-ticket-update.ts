import type { StaffUser, Ticket } from '@/domain/documents';

import { commitQueueChange, getUnitScope } from './commit-queue-change';
import type { DocumentKey, QueueChange } from './queue-change';
import { buildTicketResult, readUnitDocument } from './ticket-checks';

const MAX_EARLIER_REQUEST_COUNT = 20;

/** Writes the fields that `buildFields` returns, unless the ticket has already recorded `input.request_id`. */
export function commitTicketUpdate(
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

import type { Ticket } from '@/domain/documents';

import { defineCallable } from '../shared/define-callable';
import { addWaitingTicket } from './add-waiting-ticket';
import { requireUnusedCode } from './code-allocation';
import { commitQueueChange, getUnitScope } from './commit-queue-change';
import type { DocumentKey } from './queue-change';
import { buildTicketResult, readEarlierResult, readUnitDocument, requireStatus } from './ticket-checks';

export const requeueTicket = defineCallable('requeueTicket', (input, caller) => {
  const documents: DocumentKey[] = [
    ['tickets', input.request_id],
    ['tickets', input.ticket_id],
  ];
  return commitQueueChange(getUnitScope(input, caller), { documents }, async (change) => {
    const isSameRequest = (ticket: Ticket) => ticket.previous_ticket_id === input.ticket_id;
    const earlierTicket = await readEarlierResult(change, 'tickets', input.request_id, isSameRequest);
    if (earlierTicket) return buildTicketResult(earlierTicket);

    const previous = await readUnitDocument(change, 'tickets', input.ticket_id);
    await requireStatus(change, previous, ['in_service', 'done', 'no_show', 'cancelled']);
    if (previous.status === 'in_service') change.updateTicket(previous, { status: 'done', closed_at: change.nowMs });

    return addWaitingTicket(change, {
      id: input.request_id,
      code: await requireUnusedCode(change, previous.code, previous.id),
      customer_name: previous.customer_name,
      is_priority: previous.is_priority,
      needs_assistance: previous.needs_assistance,
      service_point_id: input.service_point_id,
      previous_ticket_id: previous.id,
    });
  });
});

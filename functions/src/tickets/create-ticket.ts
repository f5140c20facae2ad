import type { Ticket } from '@/domain/documents';

import { defineCallable, warmInstanceCount } from '../shared/define-callable';
import { addWaitingTicket } from './add-waiting-ticket';
import { allocateAutomaticCode, requireUnusedCode } from './code-allocation';
import { commitQueueChange, getUnitScope } from './commit-queue-change';
import { buildTicketResult, readEarlierResult } from './ticket-checks';

export const createTicket = defineCallable(
  'createTicket',
  (input, caller) =>
    commitQueueChange(getUnitScope(input, caller), { documents: [['tickets', input.request_id]] }, async (change) => {
      const isSameRequest = (ticket: Ticket) => ticket.previous_ticket_id === null;
      const earlierTicket = await readEarlierResult(change, 'tickets', input.request_id, isSameRequest);
      if (earlierTicket) return buildTicketResult(earlierTicket);

      return addWaitingTicket(change, {
        id: input.request_id,
        code: input.code ? await requireUnusedCode(change, input.code) : await allocateAutomaticCode(change),
        customer_name: input.customer_name || null,
        is_priority: input.is_priority,
        needs_assistance: input.needs_assistance,
        service_point_id: input.service_point_id,
      });
    }),
  { minInstances: warmInstanceCount },
);

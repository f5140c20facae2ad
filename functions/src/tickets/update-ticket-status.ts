import { AppError } from '@/domain/app-error';
import { MIN_NO_SHOW_CALL_COUNT, REQUIRED_PREVIOUS_STATUS } from '@/domain/ticket-rules';

import { defineCallable } from '../shared/define-callable';
import { commitTicketUpdate } from './commit-ticket-update';
import { requireStatus } from './ticket-checks';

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

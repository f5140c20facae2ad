import { buildStaleTicketsQuery, buildUnitTicketsQuery } from '@/domain/queries/tickets';
import { getStartOfDayMs } from '@/domain/unit-time';

import { defineCallable } from '../shared/define-callable';
import { commitQueueChange, getUnitScope } from './commit-queue-change';

export const cancelStaleTickets = defineCallable('cancelStaleTickets', (input, caller) =>
  commitQueueChange(getUnitScope(input, caller), {}, async (change) => {
    const { scope, nowMs, unit } = change;
    // Read in this order: if a concurrent copy of the request empties the first result, the second has its tickets.
    const staleTickets = await change.readQuery(buildStaleTicketsQuery(scope, getStartOfDayMs(nowMs, unit.timezone)));
    const cancelledTickets = await change.readQuery(
      buildUnitTicketsQuery(scope, [['last_request_id', '==', input.request_id]]),
    );
    if (cancelledTickets.length > 0) return { cancelled_count: cancelledTickets.length };

    for (const ticket of staleTickets) {
      change.updateTicket(ticket, { status: 'cancelled', closed_at: nowMs, last_request_id: input.request_id });
    }
    return { cancelled_count: staleTickets.length };
  }),
);

import { AppError } from '@/domain/app-error';
import type { CallEvent, StaffUser, Ticket } from '@/domain/documents';
import { buildFirstAssignedTicketQuery } from '@/domain/queries/tickets';
import { compareQueueOrder } from '@/domain/ticket-rules';

import { defineCallable, warmInstanceCount } from '../shared/define-callable';
import { commitQueueChange, getUnitScope } from './commit-queue-change';
import type { DocumentKey, Prefetch, QueueChange } from './queue-change';
import {
  buildTicketResult,
  readActiveServicePoint,
  readEarlierResult,
  readUnitDocument,
  requireStatus,
} from './ticket-checks';

interface CallInput {
  request_id: string;
  unit_id: string;
  ticket_id?: string;
  service_point_id?: string;
}

const CALL_OPTIONS = { minInstances: warmInstanceCount };

/** Calls the ticket that `selectTicket` returns. With `input.service_point_id`, all reads take one round trip. */
function commitCall(
  input: CallInput,
  caller: StaffUser,
  ticketQueries: Prefetch['ticketQueries'],
  selectTicket: (change: QueueChange) => Promise<Ticket>,
) {
  const documents: DocumentKey[] = [['callEvents', input.request_id]];
  if (input.ticket_id) documents.push(['tickets', input.ticket_id]);
  if (input.service_point_id) documents.push(['servicePoints', input.service_point_id]);

  return commitQueueChange(getUnitScope(input, caller), { documents, ticketQueries }, async (change) => {
    const isSameRequest = (event: CallEvent) => input.ticket_id === undefined || event.ticket_id === input.ticket_id;
    const earlierEvent = await readEarlierResult(change, 'callEvents', input.request_id, isSameRequest);
    if (earlierEvent) return { ticket_id: earlierEvent.ticket_id, code: earlierEvent.ticket_code };

    const ticket = await selectTicket(change);
    const servicePointId = input.service_point_id ?? ticket.service_point_id;
    if (!servicePointId) throw new AppError('not_found', `tickets/${ticket.id} has no service_point_id`);
    const servicePoint = await readActiveServicePoint(change, servicePointId);

    const callFields = { service_point_id: servicePoint.id, call_count: ticket.call_count + 1 };
    change.updateTicket(ticket, {
      ...callFields,
      status: 'called',
      called_at: ticket.called_at ?? change.nowMs,
      last_called_at: change.nowMs,
    });
    change.createCallEvent({
      ...callFields,
      id: input.request_id,
      org_id: ticket.org_id,
      unit_id: ticket.unit_id,
      ticket_id: ticket.id,
      ticket_code: ticket.code,
      customer_name: ticket.customer_name,
      service_point_label: servicePoint.label,
      created_at: change.nowMs,
      announced_by: caller.id,
    });
    return buildTicketResult(ticket);
  });
}

function commitChosenCall(input: CallInput & { ticket_id: string }, caller: StaffUser, status: 'waiting' | 'called') {
  return commitCall(input, caller, [], async (change) => {
    const ticket = await readUnitDocument(change, 'tickets', input.ticket_id);
    await requireStatus(change, ticket, [status]);
    return ticket;
  });
}

export const callNextTicket = defineCallable(
  'callNextTicket',
  (input, caller) => {
    // Two queries of one document each, so tickets assigned to other service points are never read.
    const ticketQueries = [null, input.service_point_id].map((servicePointId) =>
      buildFirstAssignedTicketQuery(getUnitScope(input, caller), servicePointId),
    );
    return commitCall(input, caller, ticketQueries, async (change) => {
      const { label } = await readActiveServicePoint(change, input.service_point_id);
      const [ticket] = [...change.prefetchedTickets].sort(compareQueueOrder);
      if (ticket) return ticket;
      throw new AppError('queue_empty', `No ticket waits for service_point_id=${input.service_point_id}`, {
        room: label,
      });
    });
  },
  CALL_OPTIONS,
);

export const callTicket = defineCallable(
  'callTicket',
  (input, caller) => commitChosenCall(input, caller, 'waiting'),
  CALL_OPTIONS,
);

export const recallTicket = defineCallable(
  'recallTicket',
  (input, caller) => commitChosenCall(input, caller, 'called'),
  CALL_OPTIONS,
);

import { AppError } from '@/domain/app-error';
import { buildDocument, type Ticket } from '@/domain/documents';
import { buildOpenTicketsQuery } from '@/domain/queries/tickets';
import { getNextAutomaticCode } from '@/domain/ticket-code';
import { getArrivalPosition, MAX_WAITING_COUNT } from '@/domain/ticket-rules';
import { getLocalDate } from '@/domain/unit-time';

import { defineCallable, warmInstanceCount } from '../shared/define-callable';
import { commitQueueChange, getUnitScope } from './commit-queue-change';
import type { DocumentKey, QueueChange } from './queue-change';
import {
  buildTicketResult,
  readActiveServicePoint,
  readEarlierResult,
  readUnitDocument,
  requireStatus,
} from './ticket-checks';

/** Runs after `queueStates` was read, so the commit's precondition also covers the answer. */
async function isCodeOpen(change: QueueChange, code: string, ignoredTicketId?: string): Promise<boolean> {
  const tickets = await change.readQuery(buildOpenTicketsQuery(change.scope, [['code', '==', code]]));
  return tickets.some((ticket) => ticket.id !== ignoredTicketId);
}

async function requireUnusedCode(change: QueueChange, code: string, ignoredTicketId?: string): Promise<string> {
  if (!(await isCodeOpen(change, code, ignoredTicketId))) return code;
  throw new AppError('duplicate_code', `code=${code} belongs to an open ticket`, { code });
}

async function allocateAutomaticCode(change: QueueChange): Promise<string> {
  const localDate = getLocalDate(change.nowMs, change.unit.timezone);
  const options = { prefix: change.settings.code_prefix, state: change.state, localDate };
  let next = getNextAutomaticCode({ ...options, openCodes: new Set() });
  // Only a collision reads every open ticket, so the usual cost does not grow with the queue.
  if (await isCodeOpen(change, next.code)) {
    const openTickets = await change.readQuery(buildOpenTicketsQuery(change.scope));
    next = getNextAutomaticCode({ ...options, openCodes: new Set(openTickets.map((ticket) => ticket.code)) });
  }
  change.updateState({ code_counter: next.counter, code_counter_date: localDate });
  return next.code;
}

async function addWaitingTicket(change: QueueChange, fields: Partial<Ticket>) {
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

export const createTicket = defineCallable(
  'createTicket',
  (input, caller) =>
    commitQueueChange(getUnitScope(input, caller), { documents: [['tickets', input.request_id]] }, async (change) => {
      const earlier = await readEarlierResult(
        change,
        'tickets',
        input.request_id,
        (ticket) => !ticket.previous_ticket_id,
      );
      if (earlier) return buildTicketResult(earlier);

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

export const requeueTicket = defineCallable('requeueTicket', (input, caller) => {
  const documents: DocumentKey[] = [
    ['tickets', input.request_id],
    ['tickets', input.ticket_id],
  ];
  return commitQueueChange(getUnitScope(input, caller), { documents }, async (change) => {
    const isSameRequest = (ticket: Ticket) => ticket.previous_ticket_id === input.ticket_id;
    const earlier = await readEarlierResult(change, 'tickets', input.request_id, isSameRequest);
    if (earlier) return buildTicketResult(earlier);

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

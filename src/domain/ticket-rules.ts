import type { Ticket, TicketStatus } from './documents';
import { MINUTE_MS } from './unit-time';

export const MAX_WAITING_COUNT = 2_000;
export const MIN_NO_SHOW_CALL_COUNT = 3;

/** A ticket with one of these statuses reserves its code. */
export const OPEN_STATUSES: readonly TicketStatus[] = ['waiting', 'called', 'in_service'];

/** The statuses that `updateTicketStatus` sets, each with the only status that it may follow. */
export const REQUIRED_PREVIOUS_STATUS = {
  in_service: 'called',
  done: 'in_service',
  no_show: 'called',
  cancelled: 'waiting',
} as const satisfies Partial<Record<TicketStatus, TicketStatus>>;

/** Returns the `position` of a ticket that arrives at `arrivalMs`. */
export function getArrivalPosition(arrivalMs: number, isPriority: boolean, priorityOffsetMinutes: number): number {
  return isPriority ? arrivalMs - priorityOffsetMinutes * MINUTE_MS : arrivalMs;
}

/** Returns the ticket that "Call next" takes at `servicePointId`: the first that is unassigned or assigned to it. */
export function findNextTicket(waitingTickets: readonly Ticket[], servicePointId: string): Ticket | undefined {
  return waitingTickets.find(
    ({ service_point_id: assignedId }) => assignedId === null || assignedId === servicePointId,
  );
}

/** Compares in the order of `buildWaitingTicketsQuery`, whose last key is the document id. */
export function compareQueueOrder(first: Ticket, second: Ticket): number {
  return first.position - second.position || first.created_at - second.created_at || (first.id < second.id ? -1 : 1);
}

import { AppError } from '@/domain/app-error';
import { buildOpenTicketsQuery } from '@/domain/queries/tickets';
import { getNextAutomaticCode } from '@/domain/ticket-code';
import { getLocalDate } from '@/domain/unit-time';

import type { QueueChange } from './queue-change';

/** Runs after `queueStates` was read, so the commit's precondition also covers the result. */
async function isCodeOpen(change: QueueChange, code: string, ignoredTicketId?: string): Promise<boolean> {
  const tickets = await change.readQuery(buildOpenTicketsQuery(change.scope, [['code', '==', code]]));
  return tickets.some((ticket) => ticket.id !== ignoredTicketId);
}

export async function requireUnusedCode(change: QueueChange, code: string, ignoredTicketId?: string): Promise<string> {
  if (!(await isCodeOpen(change, code, ignoredTicketId))) return code;
  throw new AppError('duplicate_code', `code=${code} belongs to an open ticket`, { code });
}

export async function allocateAutomaticCode(change: QueueChange): Promise<string> {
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

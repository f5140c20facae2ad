import { randomUUID } from 'node:crypto';

import fc from 'fast-check';

import { OPEN_STATUSES } from '@/domain/ticket-rules';
import { DAY_MS } from '@/domain/unit-time';

import { runQueueAction, seedTickets } from '../support/queue-actions';
import { readQueue } from '../support/queue-assertions';
import { createTestOrganisation } from '../support/test-organisation';

// Each concurrent request to a function can start a cold emulator worker.
jest.setTimeout(300_000);

const REFUSAL_PATTERN = /^(ticket_|duplicate_code|insufficient_call_count|queue_empty)/;

/** Each entry is a function, its extra fields and the status of the tickets that it usually accepts. */
const OPERATIONS = [
  ['createTicket', {}],
  ['createTicket', { code: 'S1', is_priority: true }],
  ['callNextTicket', {}],
  ['cancelStaleTickets', {}],
  ['callTicket', {}, 'waiting'],
  ['updateTicket', { move_to_front: true }, 'waiting'],
  ['updateTicketStatus', { status: 'cancelled' }, 'waiting'],
  ['recallTicket', {}, 'called'],
  ['updateTicketStatus', { status: 'in_service' }, 'called'],
  ['updateTicketStatus', { status: 'no_show' }, 'called'],
  ['updateTicketStatus', { status: 'done' }, 'in_service'],
  ['requeueTicket', {}, 'in_service'],
  ['requeueTicket', {}, 'cancelled'],
];

const requestArbitrary = fc.record({
  operation: fc.constantFrom(...OPERATIONS),
  ticketIndex: fc.nat(1),
  roomKey: fc.constantFrom('room1', 'room2'),
  copyCount: fc.integer({ min: 1, max: 2 }),
});

/** Groups run in sequence, and the requests of a group concurrently. */
const groupsArbitrary = fc.array(fc.array(requestArbitrary, { minLength: 1, maxLength: 3 }), {
  minLength: 10,
  maxLength: 14,
});

function sendCopies(organisation, tickets, { operation: [name, fields, status], ticketIndex, roomKey, copyCount }) {
  const ticket = tickets.filter((candidate) => candidate.status === status)[ticketIndex] ?? tickets[ticketIndex];
  const input = {
    ...fields,
    request_id: randomUUID(),
    ticket_id: ticket.id,
    service_point_id: organisation[roomKey].id,
  };
  return Array.from({ length: copyCount }, () =>
    runQueueAction(organisation, name, input).catch((error) => expect(error.reason).toMatch(REFUSAL_PATTERN)),
  );
}

function expectInvariants({ tickets, events, state }) {
  const openCodes = tickets.filter(({ status }) => OPEN_STATUSES.includes(status)).map(({ code }) => code);
  expect(state.waiting_count).toBe(tickets.filter(({ status }) => status === 'waiting').length);
  expect(events.map(({ sequence }) => sequence)).toEqual(
    Array.from({ length: state.call_sequence }, (_, index) => index + 1),
  );
  expect(tickets.reduce((total, ticket) => total + ticket.call_count, 0)).toBe(events.length);
  expect(new Set(openCodes).size).toBe(openCodes.length);
}

test('random concurrent operations keep waiting_count exact, sequence free of gaps and open codes unique', async () => {
  const property = fc.asyncProperty(groupsArbitrary, async (groups) => {
    const organisation = await createTestOrganisation();
    let tickets = await seedTickets(organisation, [{}, {}, {}, {}, { created_at: Date.now() - 2 * DAY_MS }]);
    for (const group of groups) {
      await Promise.all(group.flatMap((request) => sendCopies(organisation, tickets, request)));
      const queue = await readQueue(organisation);
      expectInvariants(queue);
      tickets = queue.tickets;
    }
  });

  await fc.assert(property, { seed: 20_270_110, numRuns: 3, endOnFailure: true });
});

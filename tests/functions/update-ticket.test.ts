import { randomUUID } from 'node:crypto';

import { TICKET_STATUSES } from '@/domain/documents';

import {
  addTicket,
  callNewTicket,
  callTicket,
  runQueueAction,
  seedTicket,
  seedTickets,
  updateTicketStatus,
} from '../support/queue-actions';
import { expectRefusal, readQueue, readWaitingCodes } from '../support/queue-assertions';
import { createTestOrganisation, readStoredDocument } from '../support/test-organisation';

let organisation;

beforeEach(async () => {
  organisation = await createTestOrganisation();
});

function updateTicket(ticketId, fields) {
  return runQueueAction(organisation, 'updateTicket', { ticket_id: ticketId, ...fields });
}

describe('updateTicketStatus', () => {
  const TRANSITIONS = [
    ['called', 'in_service', 'started_at'],
    ['in_service', 'done', 'closed_at'],
    ['called', 'no_show', 'closed_at'],
    ['waiting', 'cancelled', 'closed_at'],
  ];

  test.each(TRANSITIONS)('changes %s to %s and sets %s', async (previousStatus, status, timeField) => {
    const ticket = await seedTicket(organisation, previousStatus, { call_count: 3 });

    await updateTicketStatus(organisation, ticket.id, status);

    expect(await readQueue(organisation)).toMatchObject({
      tickets: [{ status, [timeField]: expect.any(Number) }],
      state: { waiting_count: 0 },
    });
  });

  test.each(TRANSITIONS)('only %s may change to %s', async (allowedStatus, status) => {
    for (const previousStatus of TICKET_STATUSES.filter((candidate) => candidate !== allowedStatus)) {
      const ticket = await seedTicket(organisation, previousStatus, { call_count: 3 });

      await expectRefusal(organisation, () => updateTicketStatus(organisation, ticket.id, status), {
        reason: expect.stringMatching(/^ticket_/),
      });
    }
  });

  test('refuses a no-show after two calls', async () => {
    const ticket = await seedTicket(organisation, 'called', { call_count: 2 });

    await expectRefusal(organisation, () => updateTicketStatus(organisation, ticket.id, 'no_show'), {
      reason: 'insufficient_call_count',
    });
  });

  test('a retried "Done" succeeds and changes nothing', async () => {
    const ticket = await seedTicket(organisation, 'in_service');
    const fields = { request_id: randomUUID() };
    await updateTicketStatus(organisation, ticket.id, 'done', fields);
    const queueBefore = await readQueue(organisation);

    await updateTicketStatus(organisation, ticket.id, 'done', fields);

    expect(await readQueue(organisation)).toEqual(queueBefore);
  });

  test('a retried "Start" succeeds after the service is done', async () => {
    const ticket = await seedTicket(organisation, 'called');
    const fields = { request_id: randomUUID() };
    const firstResult = await updateTicketStatus(organisation, ticket.id, 'in_service', fields);
    await updateTicketStatus(organisation, ticket.id, 'done');

    expect(await updateTicketStatus(organisation, ticket.id, 'in_service', fields)).toEqual(firstResult);
  });

  test('of a concurrent call and cancel, one wins and the other is told the result', async () => {
    const ticket = await seedTicket(organisation);

    const outcomes = await Promise.allSettled([
      callTicket(organisation, ticket.id),
      updateTicketStatus(organisation, ticket.id, 'cancelled'),
    ]);

    const { status } = await readStoredDocument('tickets', ticket.id);
    expect(outcomes.flatMap((outcome) => outcome.reason?.reason ?? [])).toEqual([`ticket_already_${status}`]);
  });
});

describe('updateTicket', () => {
  test('keeps the fields that the input omits', async () => {
    const fields = { customer_name: 'Ana', is_priority: true, service_point_id: organisation.room2.id };
    const ticket = await seedTicket(organisation, 'waiting', fields);

    await updateTicket(ticket.id, { needs_assistance: true });

    expect(await readStoredDocument('tickets', ticket.id)).toMatchObject({
      ...fields,
      position: ticket.position,
      needs_assistance: true,
    });
  });

  test('clears an assignment with null', async () => {
    const ticket = await seedTicket(organisation, 'waiting', { service_point_id: organisation.room2.id });

    await updateTicket(ticket.id, { service_point_id: null });

    expect((await readStoredDocument('tickets', ticket.id)).service_point_id).toBeNull();
  });

  test('corrects the name in the call events and in the ticket before a forward', async () => {
    const { ticket_id: firstId } = await callNewTicket(organisation, { customer_name: 'Mraia' });
    await updateTicketStatus(organisation, firstId, 'in_service');
    const { ticket_id: secondId } = await runQueueAction(organisation, 'requeueTicket', { ticket_id: firstId });
    await callTicket(organisation, secondId);

    await updateTicket(secondId, { customer_name: 'Maria' });

    const { tickets, events } = await readQueue(organisation);
    expect([...tickets, ...events].map((document) => document.customer_name)).toEqual(Array(4).fill('Maria'));
  });

  test('a late retry does not undo a later correction', async () => {
    const ticket = await seedTicket(organisation);
    const firstInput = { request_id: randomUUID(), customer_name: 'Ana' };
    await updateTicket(ticket.id, firstInput);
    await updateTicket(ticket.id, { customer_name: 'Anna' });

    await updateTicket(ticket.id, firstInput);

    expect((await readStoredDocument('tickets', ticket.id)).customer_name).toBe('Anna');
  });

  test('priority moves a ticket ahead, and removing it restores the order', async () => {
    const [, second] = await seedTickets(organisation, [{}, {}]);

    await updateTicket(second.id, { is_priority: true });
    expect(await readWaitingCodes(organisation)).toEqual(['S2', 'S1']);

    await updateTicket(second.id, { is_priority: false });
    expect(await readWaitingCodes(organisation)).toEqual(['S1', 'S2']);
  });

  test('moves a ticket ahead of the longest wait', async () => {
    const [, second] = await seedTickets(organisation, [{ created_at: Date.now() - 90 * 60_000 }, {}]);

    await updateTicket(second.id, { move_to_front: true });

    expect(await readWaitingCodes(organisation)).toEqual(['S2', 'S1']);
  });

  test('a ticket moved to the front stays ahead of a later priority ticket', async () => {
    const [, second] = await seedTickets(organisation, [{}, {}]);
    await updateTicket(second.id, { move_to_front: true });

    await addTicket(organisation, { code: 'P1', is_priority: true });

    expect(await readWaitingCodes(organisation)).toEqual(['S2', 'P1', 'S1']);
  });

  test('refuses to assign a called ticket', async () => {
    const ticket = await seedTicket(organisation, 'called');

    await expectRefusal(organisation, () => updateTicket(ticket.id, { service_point_id: organisation.room2.id }), {
      reason: 'ticket_already_called',
    });
  });
});

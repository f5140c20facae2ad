import { randomUUID } from 'node:crypto';

import {
  callNextTicket,
  callTicket,
  runQueueAction,
  seedTicket,
  seedTickets,
  updateTicketStatus,
} from '../support/queue-actions';
import { expectRefusal, readQueue } from '../support/queue-assertions';
import { createTestOrganisation, readStoredDocument, updateStoredDocument } from '../support/test-organisation';

let organisation;

beforeEach(async () => {
  organisation = await createTestOrganisation();
});

describe('callNextTicket', () => {
  test('calls the first waiting ticket and records the event', async () => {
    const [ticket] = await seedTickets(organisation, [{ customer_name: 'Maria Santos' }, {}]);

    await callNextTicket(organisation, organisation.room2);

    expect(await readQueue(organisation)).toMatchObject({
      tickets: [{ status: 'called', call_count: 1, service_point_id: organisation.room2.id }, { status: 'waiting' }],
      events: [
        {
          sequence: 1,
          ticket_id: ticket.id,
          ticket_code: 'S1',
          customer_name: 'Maria Santos',
          service_point_label: 'Room 02',
          announced_by: organisation.operator.id,
        },
      ],
      state: { waiting_count: 1, call_sequence: 1, revision: 1 },
    });
  });

  test('skips a ticket assigned to another room', async () => {
    await seedTickets(organisation, [{ service_point_id: organisation.room2.id }, {}]);

    expect((await callNextTicket(organisation, organisation.room1)).code).toBe('S2');
  });

  test('takes assigned and unassigned tickets in queue order', async () => {
    const assignment = { service_point_id: organisation.room1.id };
    await seedTickets(organisation, [assignment, {}, assignment]);

    const results = [await callNextTicket(organisation), await callNextTicket(organisation)];

    expect(results.map(({ code }) => code)).toEqual(['S1', 'S2']);
  });

  test('refuses when every ticket is assigned to another room', async () => {
    await seedTickets(organisation, [{ service_point_id: organisation.room2.id }]);

    await expectRefusal(organisation, () => callNextTicket(organisation), {
      reason: 'queue_empty',
      params: { room: 'Room 01' },
    });
  });

  test('gives five concurrent requests five different tickets', async () => {
    await seedTickets(organisation, Array(6).fill({}));

    const results = await Promise.all(Array.from({ length: 5 }, () => callNextTicket(organisation)));

    expect(results.map(({ code }) => code).sort()).toEqual(['S1', 'S2', 'S3', 'S4', 'S5']);
  });

  test.each([1, 2])('two concurrent copies of a request make one call, with %i waiting', async (waitingCount) => {
    await seedTickets(organisation, Array(waitingCount).fill({}));
    const fields = { request_id: randomUUID() };

    const results = await Promise.all([1, 2].map(() => callNextTicket(organisation, organisation.room1, fields)));

    expect(results.map(({ code }) => code)).toEqual(['S1', 'S1']);
    expect((await readQueue(organisation)).events).toHaveLength(1);
  });

  test('a retry returns the first result after the service has started', async () => {
    await seedTickets(organisation, [{}, {}]);
    const fields = { request_id: randomUUID() };
    const firstResult = await callNextTicket(organisation, organisation.room1, fields);
    await updateTicketStatus(organisation, firstResult.ticket_id, 'in_service');

    expect(await callNextTicket(organisation, organisation.room1, fields)).toEqual(firstResult);
  });

  test('refuses an inactive room', async () => {
    await seedTicket(organisation);
    await updateStoredDocument('servicePoints', organisation.room1.id, { active: false });

    await expectRefusal(organisation, () => callNextTicket(organisation), { reason: 'service_point_inactive' });
  });
});

describe('callTicket', () => {
  test("announces a ticket assigned to another room for the caller's room", async () => {
    const ticket = await seedTicket(organisation, 'waiting', { service_point_id: organisation.room2.id });

    await callTicket(organisation, ticket.id, organisation.room1);

    expect((await readQueue(organisation)).events).toMatchObject([{ service_point_label: 'Room 01' }]);
  });

  test('concurrent calls of one ticket create one event, and the refusal names the room that called', async () => {
    const ticket = await seedTicket(organisation);

    const results = await Promise.allSettled(
      [organisation.room1, organisation.room2].map((room) => callTicket(organisation, ticket.id, room)),
    );

    const { events } = await readQueue(organisation);
    expect(events).toHaveLength(1);
    expect(results.flatMap((result) => result.reason ?? [])).toMatchObject([
      { reason: 'ticket_already_called', params: { code: 'S1', room: events[0].service_point_label } },
    ]);
  });

  test('refuses the request_id of a call to another ticket', async () => {
    const [first, second] = await seedTickets(organisation, [{}, {}]);
    const fields = { request_id: randomUUID(), service_point_id: organisation.room1.id };
    await runQueueAction(organisation, 'callTicket', { ...fields, ticket_id: first.id });

    await expectRefusal(
      organisation,
      () => runQueueAction(organisation, 'callTicket', { ...fields, ticket_id: second.id }),
      { reason: 'invalid_input', params: { field: 'request_id' } },
    );
  });
});

describe('recallTicket', () => {
  test('increments call_count and keeps the time of the first call', async () => {
    const ticket = await seedTicket(organisation, 'called');

    await runQueueAction(organisation, 'recallTicket', { ticket_id: ticket.id });

    expect(await readQueue(organisation)).toMatchObject({
      tickets: [{ call_count: 2, called_at: ticket.called_at }],
      events: [{ call_count: 2, service_point_label: 'Room 01' }],
    });
  });

  test('moves a ticket from an inactive room to the given one', async () => {
    const ticket = await seedTicket(organisation, 'called');
    await updateStoredDocument('servicePoints', organisation.room1.id, { active: false });

    await runQueueAction(organisation, 'recallTicket', {
      ticket_id: ticket.id,
      service_point_id: organisation.room2.id,
    });

    expect((await readStoredDocument('tickets', ticket.id)).service_point_id).toBe(organisation.room2.id);
  });

  test('refuses a waiting ticket', async () => {
    const ticket = await seedTicket(organisation);

    await expectRefusal(organisation, () => runQueueAction(organisation, 'recallTicket', { ticket_id: ticket.id }), {
      reason: 'ticket_still_waiting',
    });
  });
});

import { randomUUID } from 'node:crypto';

import { runQueueAction, seedTicket } from '../support/queue-actions';
import { expectRefusal, readWaitingCodes } from '../support/queue-assertions';
import { createTestOrganisation, readStoredDocument } from '../support/test-organisation';

let organisation;

beforeEach(async () => {
  organisation = await createTestOrganisation();
});

const requeueTicket = (ticket, fields) =>
  runQueueAction(organisation, 'requeueTicket', { ticket_id: ticket.id, ...fields });

test('forwards with the same code and details, and finishes the first service', async () => {
  const details = { code: 'A05', customer_name: 'Ana', is_priority: true, needs_assistance: true };
  const ticket = await seedTicket(organisation, 'in_service', details);

  const result = await requeueTicket(ticket, { service_point_id: organisation.room2.id });

  expect((await readStoredDocument('tickets', ticket.id)).status).toBe('done');
  expect(await readStoredDocument('tickets', result.ticket_id)).toMatchObject({
    ...details,
    status: 'waiting',
    call_count: 0,
    previous_ticket_id: ticket.id,
    service_point_id: organisation.room2.id,
  });
});

test.each(['no_show', 'cancelled'])('requeues a %s ticket at the end of the queue', async (status) => {
  const ticket = await seedTicket(organisation, status, { code: 'A05' });
  await seedTicket(organisation);

  await requeueTicket(ticket);

  expect(await readWaitingCodes(organisation)).toEqual(['S1', 'A05']);
});

test('a retry returns the first result', async () => {
  const ticket = await seedTicket(organisation, 'in_service');
  const fields = { request_id: randomUUID() };
  const firstResult = await requeueTicket(ticket, fields);

  expect(await requeueTicket(ticket, fields)).toEqual(firstResult);
});

test('refuses a ticket that is already requeued', async () => {
  const ticket = await seedTicket(organisation, 'no_show');
  await requeueTicket(ticket);

  await expectRefusal(organisation, () => requeueTicket(ticket), { reason: 'duplicate_code' });
});

test('refuses a called ticket', async () => {
  const ticket = await seedTicket(organisation, 'called');

  await expectRefusal(organisation, () => requeueTicket(ticket), { reason: 'ticket_not_started' });
});

test('a refused forward leaves the ticket in service', async () => {
  const ticket = await seedTicket(organisation, 'in_service');

  await expectRefusal(organisation, () => requeueTicket(ticket, { service_point_id: 'missing' }), {
    reason: 'not_found',
  });
});

import { randomUUID } from 'node:crypto';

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

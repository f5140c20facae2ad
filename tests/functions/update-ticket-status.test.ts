import { randomUUID } from 'node:crypto';

import { TICKET_STATUSES } from '@/domain/documents';

import { callTicket, seedTicket, updateTicketStatus } from '../support/queue-actions';
import { expectRefusal, readQueue } from '../support/queue-assertions';
import { createTestOrganisation, readStoredDocument } from '../support/test-organisation';

let organisation;

beforeEach(async () => {
  organisation = await createTestOrganisation();
});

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

test('one of a concurrent call and cancellation is refused with the resulting status', async () => {
  const ticket = await seedTicket(organisation);

  const results = await Promise.allSettled([
    callTicket(organisation, ticket.id),
    updateTicketStatus(organisation, ticket.id, 'cancelled'),
  ]);

  const { status } = await readStoredDocument('tickets', ticket.id);
  expect(results.flatMap((result) => result.reason?.reason ?? [])).toEqual([`ticket_already_${status}`]);
});

import { randomUUID } from 'node:crypto';

import { getLocalDate } from '@/domain/unit-time';

import { createTicket } from '../../functions/src/tickets';
import { addTicket, seedTicket, seedTickets } from '../support/queue-actions';
import { expectRefusal, readQueue, readWaitingCodes } from '../support/queue-assertions';
import { createTestOrganisation, readStoredDocument, updateStoredDocument } from '../support/test-organisation';
import { callInProcess } from './call-in-process';

let organisation;

beforeEach(async () => {
  organisation = await createTestOrganisation();
});

function setCodeCounter(counter, localDate) {
  return updateStoredDocument('queueStates', organisation.unit.id, {
    code_counter: counter,
    code_counter_date: localDate,
  });
}

test('stores a waiting ticket whose id is the request_id', async () => {
  const requestId = randomUUID();

  await addTicket(organisation, { request_id: requestId, customer_name: '  joão   ávila ', needs_assistance: true });

  expect(await readStoredDocument('tickets', requestId)).toMatchObject({
    status: 'waiting',
    code: 'A01',
    customer_name: 'joão ávila',
    needs_assistance: true,
  });
});

test('stores a blank name as null', async () => {
  const { ticket_id: ticketId } = await addTicket(organisation, { customer_name: '  ' });

  expect((await readStoredDocument('tickets', ticketId)).customer_name).toBeNull();
});

test("continues today's counter", async () => {
  await setCodeCounter(99, getLocalDate(Date.now(), organisation.unit.timezone));

  expect((await addTicket(organisation)).code).toBe('A100');
});

test('restarts the counter on a new day and skips the codes still open', async () => {
  await setCodeCounter(57, '2020-01-01');
  await seedTickets(organisation, [
    { code: 'A01' },
    { code: 'A02', status: 'in_service' },
    { code: 'A03', status: 'done' },
  ]);

  expect((await addTicket(organisation)).code).toBe('A03');
});

test('normalizes a typed code', async () => {
  expect((await addTicket(organisation, { code: ' xpto-1 ' })).code).toBe('XPTO1');
});

test('accepts the code of a closed ticket', async () => {
  await seedTicket(organisation, 'done', { code: '047' });

  expect((await addTicket(organisation, { code: '047' })).code).toBe('047');
});

test('places a priority ticket behind a 40-minute wait and ahead of a 10-minute wait', async () => {
  await seedTickets(organisation, [
    { code: 'W40', created_at: Date.now() - 40 * 60_000 },
    { code: 'W10', created_at: Date.now() - 10 * 60_000 },
  ]);

  await addTicket(organisation, { code: 'P1', is_priority: true });

  expect(await readWaitingCodes(organisation)).toEqual(['W40', 'P1', 'W10']);
});

test('20 concurrent requests, one of them sent twice, create 20 distinct codes', async () => {
  const requestIds = Array.from({ length: 20 }, () => randomUUID());
  // The emulator would start a worker process for each concurrent request.
  const sendRequest = (requestId) =>
    callInProcess(createTicket, organisation.operator, { request_id: requestId, unit_id: organisation.unit.id });

  const results = await Promise.all([requestIds[0], ...requestIds].map(sendRequest));

  const { tickets, state } = await readQueue(organisation);
  expect(results[0]).toEqual(results[1]);
  expect(new Set(results.map(({ code }) => code)).size).toBe(20);
  expect([tickets.length, state.waiting_count]).toEqual([20, 20]);
});

test('two concurrent requests for one typed code create one ticket', async () => {
  const results = await Promise.allSettled([1, 2].map(() => addTicket(organisation, { code: 'B7' })));

  expect(results.map((result) => result.reason?.reason ?? 'created').sort()).toEqual(['created', 'duplicate_code']);
});

test('a retry with a typed code returns the first result', async () => {
  const input = { request_id: randomUUID(), code: 'B7' };
  const firstResult = await addTicket(organisation, input);

  expect(await addTicket(organisation, input)).toEqual(firstResult);
});

test('accepts the 2,000th waiting ticket and refuses the next', async () => {
  await updateStoredDocument('queueStates', organisation.unit.id, { waiting_count: 1_999 });
  await addTicket(organisation);

  await expectRefusal(organisation, () => addTicket(organisation), { reason: 'queue_full', params: { max: 2_000 } });
});

test('refuses the code of a called ticket', async () => {
  await seedTicket(organisation, 'called', { code: 'B7' });

  await expectRefusal(organisation, () => addTicket(organisation, { code: 'b-7' }), {
    reason: 'duplicate_code',
    params: { code: 'B7' },
  });
});

test.each([
  ['customer_name', 'x'.repeat(101)],
  ['code', 'ABCDEFGH9'],
  ['code', 'A/1'],
])('refuses an invalid %s', async (field, value) => {
  await expectRefusal(organisation, () => addTicket(organisation, { [field]: value }), {
    reason: 'invalid_input',
    params: { field },
  });
});

test('refuses an assignment to an inactive room', async () => {
  await updateStoredDocument('servicePoints', organisation.room2.id, { active: false });

  await expectRefusal(organisation, () => addTicket(organisation, { service_point_id: organisation.room2.id }), {
    reason: 'service_point_inactive',
    params: { room: 'Room 02' },
  });
});

import { randomUUID } from 'node:crypto';

import { DAY_MS, getStartOfDayMs } from '@/domain/unit-time';

import { runQueueAction, seedTickets } from '../support/queue-actions';
import { readQueue } from '../support/queue-assertions';
import { createTestOrganisation } from '../support/test-organisation';

let organisation;

beforeEach(async () => {
  organisation = await createTestOrganisation();
});

test("cancels only the tickets waiting since before the unit's midnight", async () => {
  const midnightMs = getStartOfDayMs(Date.now(), organisation.unit.timezone);
  await seedTickets(organisation, [
    { created_at: midnightMs - 2, status: 'called' },
    { created_at: midnightMs - 1 },
    { created_at: midnightMs },
  ]);

  await runQueueAction(organisation, 'cancelStaleTickets');

  expect(await readQueue(organisation)).toMatchObject({
    tickets: [{ status: 'called' }, { status: 'cancelled' }, { status: 'waiting' }],
    state: { waiting_count: 1 },
  });
});

test('a retry returns the first count', async () => {
  await seedTickets(organisation, Array(2).fill({ created_at: Date.now() - DAY_MS }));
  const fields = { request_id: randomUUID() };
  await runQueueAction(organisation, 'cancelStaleTickets', fields);

  expect(await runQueueAction(organisation, 'cancelStaleTickets', fields)).toEqual({ cancelled_count: 2 });
});

test('cancels a full queue in one request', async () => {
  await seedTickets(organisation, Array(2_000).fill({ created_at: Date.now() - DAY_MS }));

  expect(await runQueueAction(organisation, 'cancelStaleTickets')).toEqual({ cancelled_count: 2_000 });
});

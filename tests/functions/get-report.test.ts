import { getStartOfOffsetDayMs, MINUTE_MS } from '@/domain/unit-time';

import { createTestOrganisation, emulatorAdmin } from '../support/test-organisation';

let organisation;

/** A ticket with a 10-minute wait and a 4-minute service. */
function buildServedTicket(createdAtMs, fields = {}) {
  return {
    ...organisation.unitKeys,
    code: 'A01',
    customer_name: 'Maria Santos',
    status: 'done',
    position: createdAtMs,
    created_at: createdAtMs,
    called_at: createdAtMs + 10 * MINUTE_MS,
    started_at: createdAtMs + 11 * MINUTE_MS,
    closed_at: createdAtMs + 15 * MINUTE_MS,
    service_point_id: organisation.room1.id,
    ...fields,
  };
}

function requestReport(user, dayCount) {
  return user.callFunction('getReport', { unit_id: organisation.unit.id, day_count: dayCount });
}

beforeAll(async () => {
  organisation = await createTestOrganisation();
  const { timezone } = organisation.unit;
  const midnightsMs = [0, -6, -29].map((dayOffset) => getStartOfOffsetDayMs(Date.now(), timezone, dayOffset));
  await emulatorAdmin.writeDocuments('tickets', [
    ...midnightsMs.flatMap((midnightMs) => [buildServedTicket(midnightMs), buildServedTicket(midnightMs - 1)]),
    buildServedTicket(midnightsMs[0], { unit_id: 'another-unit' }),
  ]);
});

test.each([
  [1, 1],
  [7, 3],
  [30, 5],
])("day_count=%d counts the unit's %d tickets since the first local midnight", async (dayCount, expectedCount) => {
  expect((await requestReport(organisation.admin, dayCount)).total.served_count).toBe(expectedCount);
});

test('returns the figures of each service point under its label', async () => {
  expect((await requestReport(organisation.admin, 1)).service_points).toMatchObject([
    { label: 'Room 01', served_count: 1, average_wait_ms: 10 * MINUTE_MS, average_service_ms: 4 * MINUTE_MS },
  ]);
});

test('refuses an unsupported day_count', async () => {
  await expect(requestReport(organisation.admin, 365)).rejects.toMatchObject({
    reason: 'invalid_input',
    params: { field: 'day_count' },
  });
});

test.each(['operator', 'display'])('refuses the %s role', async (role) => {
  await expect(requestReport(organisation[role], 1)).rejects.toMatchObject({ reason: 'permission_denied' });
});

test("refuses another organisation's admin", async () => {
  const other = await createTestOrganisation();

  await expect(requestReport(other.admin, 1)).rejects.toMatchObject({ reason: 'not_found' });
});

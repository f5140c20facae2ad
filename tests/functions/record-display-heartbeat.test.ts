import { randomUUID } from 'node:crypto';

import { createFunctionCaller, createTestOrganisation, readStoredDocument } from '../support/test-organisation';

function buildInput(organisation, fields = {}) {
  return { device_id: randomUUID(), unit_id: organisation.unit.id, has_audio: false, ...fields };
}

test('stores the unit, user and audio state of a display', async () => {
  const organisation = await createTestOrganisation();
  const input = buildInput(organisation);

  await organisation.display.callFunction('recordDisplayHeartbeat', input);

  expect(await readStoredDocument('displayHeartbeats', input.device_id)).toMatchObject({
    unit_id: organisation.unit.id,
    user_id: organisation.display.id,
    has_audio: false,
  });
});

test('refuses a signed-out caller', async () => {
  const input = buildInput(await createTestOrganisation());

  await expect(createFunctionCaller(null)('recordDisplayHeartbeat', input)).rejects.toMatchObject({
    reason: 'unauthenticated',
  });
});

test('names the invalid input field', async () => {
  const organisation = await createTestOrganisation();
  const input = buildInput(organisation, { unit_id: 'units/other' });

  await expect(organisation.display.callFunction('recordDisplayHeartbeat', input)).rejects.toMatchObject({
    reason: 'invalid_input',
    params: { field: 'unit_id' },
  });
});

test("refuses another organisation's unit", async () => {
  const [organisation, other] = await Promise.all([createTestOrganisation(), createTestOrganisation()]);

  await expect(organisation.display.callFunction('recordDisplayHeartbeat', buildInput(other))).rejects.toMatchObject({
    reason: 'not_found',
  });
});

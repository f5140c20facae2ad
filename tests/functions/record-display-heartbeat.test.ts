import { randomUUID } from 'node:crypto';

import { Firestore } from 'firebase-admin/firestore';

import { recordDisplayHeartbeat } from '../../functions/src/displays';
import {
  createFunctionCaller,
  createTestOrganisation,
  readStoredDocument,
  updateStoredDocument,
} from '../support/test-organisation';
import { callInProcess, runBeforeNextCall } from './call-in-process';

afterEach(() => jest.restoreAllMocks());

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

describe.each([
  ['a display that is signed in with a password', {}],
  ['a paired display', { email: '' }],
])('the removal of %s', (_description, staffUserFields) => {
  let organisation;
  let input;

  const removeDisplay = () => organisation.admin.callFunction('removeDisplay', { display_id: input.device_id });
  const sendHeartbeat = () => callInProcess(recordDisplayHeartbeat, organisation.display, input);

  beforeEach(async () => {
    organisation = await createTestOrganisation();
    await updateStoredDocument('staffUsers', organisation.display.id, { name: 'Lobby', ...staffUserFields });
    input = buildInput(organisation);
    await sendHeartbeat();
  });

  test('is reported to a heartbeat that was authorized before it', async () => {
    runBeforeNextCall(Firestore.prototype, 'runTransaction', removeDisplay);

    expect(await sendHeartbeat()).toEqual({ is_removed: true });
  });

  test('is not undone by a heartbeat that was authorized before it', async () => {
    runBeforeNextCall(Firestore.prototype, 'runTransaction', removeDisplay);

    await sendHeartbeat();

    expect(await readStoredDocument('displayHeartbeats', input.device_id)).toBeNull();
  });
});

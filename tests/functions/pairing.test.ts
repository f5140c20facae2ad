import { randomBytes } from 'node:crypto';

import { contracts } from '@/domain/callables';
import { formatDeviceCode } from '@/domain/device-code';

import { DEVICE_CODE_START_LIMIT } from '../../functions/src/pairing/pairing-limits';
import {
  createFunctionCaller,
  createTestOrganisation,
  createTestUser,
  emulatorAdmin,
  postAuthRequest,
  readStoredDocument,
  readStoredDocuments,
} from '../support/test-organisation';

const UNKNOWN_CODE = 'BBBB-BBBB';
const callSignedOut = createFunctionCaller(null);

let organisation;
let approver;

beforeAll(async () => {
  organisation = await createTestOrganisation();
});

beforeEach(async () => {
  approver = await createTestUser(organisation.id, 'operator');
});

const startPairing = () => callSignedOut('deviceCodeStart', {});
const getStatus = ({ code, device_secret }) => callSignedOut('deviceCodeStatus', { code, device_secret });
const getDeviceCodeRef = (code) => emulatorAdmin.firestore.collection('deviceCodes').doc(code);
const setTimeToExpiry = (code, durationMs) =>
  getDeviceCodeRef(code).update({ expires_at: new Date(Date.now() + durationMs) });

function approveCode(code, { user = approver, ...fields } = {}) {
  return user.callFunction('approveDeviceCode', { code, name: 'Lobby', ...fields });
}

async function pairDisplay(fields) {
  const deviceCode = await startPairing();
  const { user_id } = await approveCode(deviceCode.code, fields);
  return { ...deviceCode, user_id };
}

async function enterWrongCodes(count) {
  for (let index = 0; index < count; index += 1) {
    await expect(approveCode(UNKNOWN_CODE)).rejects.toMatchObject({ reason: 'device_code_not_found' });
  }
}

async function listApprovedDisplays() {
  const staffUsers = await readStoredDocuments('staffUsers', organisation.id);
  return staffUsers.filter((staffUser) => staffUser.approved_by === approver.id);
}

describe('deviceCodeStart', () => {
  test('returns a pending 8-letter code that lasts 10 minutes', async () => {
    const deviceCode = await startPairing();

    expect(deviceCode).toMatchObject({ code: expect.stringMatching(/^[B-Z]{8}$/), expires_in_ms: 600_000 });
    expect(await getStatus(deviceCode)).toEqual({ status: 'pending' });
  });

  test('does not store the secret', async () => {
    const { code, device_secret } = await startPairing();

    expect(JSON.stringify((await getDeviceCodeRef(code).get()).data())).not.toContain(device_secret);
  });

  test('refuses an address that has reached the limit', async () => {
    await startPairing();
    const allCounters = await emulatorAdmin.firestore.collection('rateLimits').listDocuments();
    const counters = allCounters.filter(({ id }) => id.startsWith(DEVICE_CODE_START_LIMIT.name));
    // An earlier test may have started the window, which could then end before the next request.
    const { maxCount, windowMs } = DEVICE_CODE_START_LIMIT;
    const fields = { count: maxCount, expires_at: new Date(Date.now() + windowMs) };
    await Promise.all(counters.map((counter) => counter.set(fields)));

    try {
      await expect(startPairing()).rejects.toMatchObject({ reason: 'rate_limited' });
    } finally {
      await Promise.all(counters.map((counter) => counter.delete()));
    }
  });
});

describe('approveDeviceCode', () => {
  test('creates a display StaffUser that names its approver', async () => {
    const { user_id } = await pairDisplay();

    expect(await readStoredDocument('staffUsers', user_id)).toEqual({
      id: user_id,
      org_id: organisation.id,
      role: 'display',
      email: '',
      name: 'Lobby',
      approved_by: approver.id,
    });
  });

  test('accepts a code in lowercase with a space', async () => {
    const deviceCode = await startPairing();

    await approveCode(formatDeviceCode(deviceCode.code).toLowerCase().replace('-', ' '));

    expect(await getStatus(deviceCode)).toMatchObject({ status: 'approved' });
  });

  test('returns the first display to a retry', async () => {
    const { code, user_id } = await pairDisplay();

    expect(await approveCode(code)).toMatchObject({ user_id });
    expect(await listApprovedDisplays()).toHaveLength(1);
  });

  test('refuses a second approver', async () => {
    const { code } = await pairDisplay();

    await expect(approveCode(code, { user: organisation.admin })).rejects.toMatchObject({ reason: 'device_code_used' });
  });

  test('refuses an expired code and creates no display', async () => {
    const { code } = await startPairing();
    await setTimeToExpiry(code, -1);

    await expect(approveCode(code)).rejects.toMatchObject({ reason: 'device_code_expired' });
    expect(await listApprovedDisplays()).toEqual([]);
  });

  test('extends the expiry to one minute after a late approval', async () => {
    const { code } = await startPairing();
    await setTimeToExpiry(code, 59_000);
    const approvedAtMs = Date.now();

    await approveCode(code);

    const expiresAt = (await getDeviceCodeRef(code).get()).get('expires_at');
    expect(expiresAt.toMillis()).toBeGreaterThanOrEqual(approvedAtMs + 60_000);
  });

  test('refuses even a valid code after five wrong ones', async () => {
    const { code } = await startPairing();
    await enterWrongCodes(5);

    await expect(approveCode(code)).rejects.toMatchObject({ reason: 'rate_limited' });
  });

  test('neither counts a valid code nor resets the count for it', async () => {
    await enterWrongCodes(4);
    await pairDisplay();
    await enterWrongCodes(1);

    await expect(approveCode(UNKNOWN_CODE)).rejects.toMatchObject({ reason: 'rate_limited' });
  });

  test('refuses a display', async () => {
    const { code } = await startPairing();

    await expect(approveCode(code, { user: organisation.display })).rejects.toMatchObject({
      reason: 'permission_denied',
    });
  });

  test("refuses another organisation's unit", async () => {
    const [{ code }, other] = await Promise.all([startPairing(), createTestOrganisation()]);

    await expect(approveCode(code, { unit_id: other.unit.id })).rejects.toMatchObject({ reason: 'not_found' });
  });
});

describe('deviceCodeStatus', () => {
  test('returns the approved user and unit on every poll', async () => {
    const display = await pairDisplay({ unit_id: organisation.unit.id });
    const expectedStatus = { status: 'approved', user_id: display.user_id, unit_id: organisation.unit.id };

    expect(await getStatus(display)).toMatchObject(expectedStatus);
    expect(await getStatus(display)).toMatchObject(expectedStatus);
  });

  test('gives no token for the visible code alone', async () => {
    const { code } = await pairDisplay();

    expect(await getStatus({ code, device_secret: randomBytes(32).toString('base64url') })).toEqual({
      status: 'expired',
    });
  });

  test('gives no token after the code has expired', async () => {
    const display = await pairDisplay();
    await setTimeToExpiry(display.code, -1);

    expect(await getStatus(display)).toEqual({ status: 'expired' });
  });

  test('gives no token for a removed display', async () => {
    const display = await pairDisplay();
    await organisation.admin.callFunction('removeDisplay', { display_id: display.user_id });

    expect(await getStatus(display)).toEqual({ status: 'expired' });
  });
});

test('the paired account can call no operator or admin function', async () => {
  const { custom_token } = await getStatus(await pairDisplay());
  const { idToken } = await postAuthRequest('signInWithCustomToken', { token: custom_token });
  const callAsDisplay = createFunctionCaller(idToken);
  const names = Object.keys(contracts).filter((name) => ['operator', 'admin'].includes(contracts[name].access));

  const reasonsByName = {};
  for (const name of names) reasonsByName[name] = await callAsDisplay(name, {}).catch((error) => error.reason);

  expect(reasonsByName).toEqual(Object.fromEntries(names.map((name) => [name, 'permission_denied'])));
}, 240_000);

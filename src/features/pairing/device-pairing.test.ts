import { AppError } from '@/domain/app-error';
import { getDeviceConfigStore } from '@/features/display-settings/device-config-store';

import { createFakeServices, ORG_ID, UNIT_ID } from '../../../tests/support/fake-services';
import { startDevicePairing } from './device-pairing';

const DEVICE_CODE = { code: 'WDJBMJHT', device_secret: 's'.repeat(43), expires_in_ms: 600_000 };
const APPROVAL = { status: 'approved', custom_token: 'token', user_id: 'display-1', unit_id: UNIT_ID };
const NETWORK_ERROR = new AppError('network', 'offline');

let services;
let deviceCodeStart;
let deviceCodeStatus;
let state;

beforeEach(() => {
  jest.useFakeTimers();
  deviceCodeStart = jest.fn().mockResolvedValue(DEVICE_CODE);
  deviceCodeStatus = jest.fn().mockResolvedValue({ status: 'pending' });
  services = createFakeServices({ role: null, formFactor: 'tv', handlers: { deviceCodeStart, deviceCodeStatus } });
  services.database.saveDocument('staffUsers', { id: 'display-1', org_id: ORG_ID, email: '', role: 'display' });
  services.auth.signInWithToken.mockImplementation(async () => {
    services.auth.setAccount({ uid: 'display-1', email: null, isEmailVerified: false });
  });
});

afterEach(() => jest.clearAllTimers());

async function runPairing(durationMs) {
  const stopPairing = startDevicePairing(services, (value) => (state = value));
  await jest.advanceTimersByTimeAsync(durationMs);
  return stopPairing;
}

test('polls every 3 seconds', async () => {
  await runPairing(9_000);

  expect(deviceCodeStatus).toHaveBeenCalledTimes(3);
});

test('replaces an expired code', async () => {
  deviceCodeStart.mockResolvedValueOnce({ ...DEVICE_CODE, code: 'BBBBBBBB' });
  deviceCodeStatus.mockResolvedValueOnce({ status: 'expired' });

  await runPairing(3_000);

  expect(state).toMatchObject({ status: 'waiting', code: DEVICE_CODE.code });
});

test('signs in and saves the approved unit', async () => {
  deviceCodeStatus.mockResolvedValue(APPROVAL);

  await runPairing(3_000);

  expect(services.auth.signInWithToken).toHaveBeenCalledWith('token');
  expect(getDeviceConfigStore(services).getState().unit_id).toBe(UNIT_ID);
});

test('fetches the token again after a failed sign-in', async () => {
  deviceCodeStatus.mockResolvedValue(APPROVAL);
  services.auth.signInWithToken.mockRejectedValueOnce(NETWORK_ERROR);

  await runPairing(6_000);

  expect(getDeviceConfigStore(services).getState().unit_id).toBe(UNIT_ID);
});

test('keeps the code during a short outage', async () => {
  deviceCodeStatus.mockRejectedValue(NETWORK_ERROR);

  await runPairing(60_000);

  expect(state).toMatchObject({ status: 'waiting', code: DEVICE_CODE.code, isConnected: false });
});

test('hides a code that expires during an outage', async () => {
  deviceCodeStatus.mockRejectedValue(NETWORK_ERROR);

  await runPairing(603_000);

  expect(state).toEqual({ status: 'unavailable' });
});

test.each([
  ['network', 10_000],
  ['rate_limited', 60_000],
])('requests a code again after reason %s in %i ms', async (reason, delayMs) => {
  deviceCodeStart.mockRejectedValueOnce(new AppError(reason, 'refused'));
  await runPairing(delayMs - 1);
  expect(state.status).toBe('unavailable');

  await jest.advanceTimersByTimeAsync(1);

  expect(state.status).toBe('waiting');
});

test('does not sign in after it is stopped', async () => {
  deviceCodeStatus.mockImplementation(() => new Promise((resolve) => setTimeout(resolve, 1_000, APPROVAL)));
  const stopPairing = await runPairing(3_000);

  stopPairing();
  await jest.advanceTimersByTimeAsync(10_000);

  expect(services.auth.signInWithToken).not.toHaveBeenCalled();
});

import { MINUTE_MS } from '@/domain/unit-time';

import { UNIT_ID } from '../../../tests/support/fake-services';
import {
  advanceMinutes,
  connectNetwork,
  createTvServices,
  disconnectNetwork,
  expectErasedData,
  getSession,
  getUnitId,
  startApp,
  startSuspendedTv,
} from '../../../tests/support/session-harness';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

function restartApp(services) {
  jest.clearAllTimers();
  return startApp({ ...services });
}

test('keeps the session after 59 minutes of failed refresh', async () => {
  const services = await startApp(createTvServices());
  disconnectNetwork(services);

  await advanceMinutes(59);

  expect(getSession(services).status).toBe('signed_in');
});

test('goes to Sign-in after 61 minutes', async () => {
  expect(getSession(await startSuspendedTv())).toEqual({ status: 'signed_out', reason: 'offline' });
});

test('resumes with its unit when the network returns', async () => {
  const services = await startSuspendedTv();

  connectNetwork(services);
  await advanceMinutes(0.5);

  expect(getSession(services).status).toBe('signed_in');
  expect(getUnitId(services)).toBe(UNIT_ID);
});

test('retries at once on a network-restored event', async () => {
  const services = await startSuspendedTv();

  connectNetwork(services);
  services.device.emitResume();
  await advanceMinutes(0);

  expect(getSession(services).status).toBe('signed_in');
});

test('starts again after a successful refresh', async () => {
  const services = await startApp(createTvServices());
  disconnectNetwork(services);
  await advanceMinutes(50);
  connectNetwork(services);
  await advanceMinutes(1);

  disconnectNetwork(services);
  await advanceMinutes(50);

  expect(getSession(services).status).toBe('signed_in');
});

test('continues across a restart', async () => {
  const services = await startApp(createTvServices());
  disconnectNetwork(services);
  await advanceMinutes(40);

  const restarted = await restartApp(services);
  await advanceMinutes(21);

  expect(getSession(restarted).status).toBe('signed_out');
});

test('ignores a device clock that jumps three days', async () => {
  const services = await startApp(createTvServices());
  disconnectNetwork(services);
  await advanceMinutes(1);

  jest.setSystemTime(Date.now() + 3 * 24 * 60 * MINUTE_MS);
  await advanceMinutes(1);

  expect(getSession(services).status).toBe('signed_in');
});

test('keeps a display signed in for 59 minutes after its token is revoked', async () => {
  const services = await startApp(createTvServices());

  services.auth.setAccount(null);
  await advanceMinutes(59);

  expect(getSession(services).status).toBe('signed_in');
});

test('erases a display 61 minutes after its token is revoked', async () => {
  const services = await startApp(createTvServices());

  services.auth.setAccount(null);
  await advanceMinutes(61);

  expect(getSession(services)).toEqual({ status: 'signed_out', reason: 'expired' });
  expectErasedData(services);
});

test('does not apply to a phone whose token is revoked', async () => {
  const services = await startApp(createTvServices({ role: 'operator', formFactor: 'touch' }));

  services.auth.setAccount(null);

  expect(getSession(services).status).toBe('signed_out');
});

import { AppError } from '@/domain/app-error';
import { getDeviceConfigStore } from '@/features/display-settings/device-config-store';

import { createFakeServices, ORG_ID, UNIT_ID, USER_ID } from '../../../tests/support/fake-services';
import { getSessionStore } from './session-store';

const MINUTE_MS = 60_000;
const ACCOUNT = { uid: USER_ID, email: 'alex@example.com', isEmailVerified: true };

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

const advanceMinutes = (minutes) => jest.advanceTimersByTimeAsync(minutes * MINUTE_MS);
const getSession = (services) => getSessionStore(services).getState();
const getUnitId = (services) => getDeviceConfigStore(services).getState().unit_id;

function createTvServices(options) {
  const services = createFakeServices({
    role: 'display',
    formFactor: 'tv',
    deviceConfig: { unit_id: UNIT_ID },
    ...options,
  });
  jest.spyOn(services.sqlite, 'deleteDatabase').mockResolvedValue();
  return services;
}

async function startApp(services) {
  getSessionStore(services);
  await advanceMinutes(0);
  return services;
}

function restartApp(services) {
  jest.clearAllTimers();
  return startApp({ ...services });
}

function disconnectNetwork(services) {
  services.database.setOnline(false);
  services.auth.refreshIdToken.mockRejectedValue(new AppError('network', 'offline'));
  getSessionStore(services).verifySession();
}

function connectNetwork(services) {
  services.database.setOnline(true);
  services.auth.refreshIdToken.mockResolvedValue();
}

async function startSuspendedTv() {
  const services = await startApp(createTvServices());
  disconnectNetwork(services);
  await advanceMinutes(61);
  return services;
}

function expectErasedData(services) {
  expect(getUnitId(services)).toBeNull();
  expect(services.sqlite.deleteDatabase).toHaveBeenCalled();
}

describe('start', () => {
  test('uses the saved StaffUser before Auth has loaded', () => {
    expect(getSession(createTvServices())).toMatchObject({ status: 'signed_in', staffUser: { id: USER_ID } });
  });

  test('leaves the splash when Auth never loads', async () => {
    const services = createTvServices({ role: null });
    services.auth.watchAccount = () => () => {};
    await startApp(services);

    await advanceMinutes(0.25);

    expect(getSession(services).status).toBe('signed_out');
  });

  test('reports an account that has no StaffUser', async () => {
    const services = await startApp(createFakeServices({ role: null }));

    services.auth.setAccount(ACCOUNT);
    await advanceMinutes(0);

    expect(getSession(services)).toEqual({ status: 'no_staff_user', account: ACCOUNT });
  });

  test('sends no refresh while nothing fails', async () => {
    const services = await startApp(createTvServices());

    await advanceMinutes(24 * 60);

    expect(services.auth.refreshIdToken).not.toHaveBeenCalled();
  });
});

describe('grace period', () => {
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

  test('keeps a display up for 59 minutes after its token is revoked', async () => {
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
});

describe('StaffUser listener', () => {
  test('signs a removed display out and erases its data', async () => {
    const services = await startApp(createTvServices());

    services.database.deleteDocument('staffUsers', USER_ID);

    expect(getSession(services)).toEqual({ status: 'signed_out', reason: 'removed' });
    expect(services.auth.signOut).toHaveBeenCalled();
    expectErasedData(services);
  });

  test('restarts after an error', async () => {
    const services = await startApp(createFakeServices({ role: 'admin' }));
    services.database.failListeners('staffUsers', new AppError('unknown', 'listener failed'));
    services.database.saveDocument('staffUsers', { id: USER_ID, role: 'operator' });

    await advanceMinutes(0.25);

    expect(getSession(services).staffUser.role).toBe('operator');
  });

  test('keeps the session object when a snapshot changes nothing', async () => {
    const services = await startApp(createTvServices());
    const session = getSession(services);

    services.database.saveDocument('staffUsers', { id: USER_ID });

    expect(getSession(services)).toBe(session);
  });
});

describe('sign-in and sign-out', () => {
  test("erases the previous account's data when another account signs in", async () => {
    const services = await startSuspendedTv();
    services.database.saveDocument('staffUsers', { id: 'user-2', org_id: ORG_ID, email: 'b@t.co', role: 'admin' });
    services.auth.signInWithPassword.mockImplementation(async () => {
      services.auth.setAccount({ ...ACCOUNT, uid: 'user-2' });
    });
    connectNetwork(services);

    await getSessionStore(services).signIn('b@t.co', 'password');

    expect(getSession(services).staffUser.id).toBe('user-2');
    expectErasedData(services);
  });

  test('keeps the unit when the same account signs in to a suspended session', async () => {
    const services = await startSuspendedTv();
    connectNetwork(services);

    await getSessionStore(services).signIn(ACCOUNT.email, 'password');

    expect(getSession(services).status).toBe('signed_in');
    expect(getUnitId(services)).toBe(UNIT_ID);
  });

  test('fails with reason network when the StaffUser does not arrive', async () => {
    const services = await startApp(createTvServices({ role: null }));
    services.auth.signInWithPassword.mockImplementation(async () => services.auth.setAccount(ACCOUNT));
    services.database.setOnline(false);

    const result = getSessionStore(services)
      .signIn(ACCOUNT.email, 'password')
      .catch((error) => error.reason);
    await advanceMinutes(0.25);

    expect(await result).toBe('network');
  });

  test('stays signed out when Auth loads the old account after the sign-out', async () => {
    const services = createTvServices();
    services.auth.signOut.mockReturnValue(new Promise(() => {}));

    void getSessionStore(services).signOut();
    await advanceMinutes(0);

    expect(getSession(services)).toEqual({ status: 'signed_out' });
    expectErasedData(services);
  });
});

import { AppError } from '@/domain/app-error';

import { createFakeServices, ORG_ID, UNIT_ID, USER_ID } from '../../../tests/support/fake-services';
import {
  advanceMinutes,
  connectNetwork,
  createTvServices,
  expectErasedData,
  getSession,
  getUnitId,
  startApp,
  startSuspendedTv,
} from '../../../tests/support/session-harness';
import { getSessionStore } from './session-store';

const ACCOUNT = { uid: USER_ID, email: 'alex@example.com', isEmailVerified: true };

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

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

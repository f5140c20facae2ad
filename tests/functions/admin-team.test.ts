import { randomUUID } from 'node:crypto';

import { createTestAccount } from '../support/test-account';
import {
  createEmptyTestOrganisation,
  createFunctionCaller,
  createTestEmail,
  createTestOrganisation,
  createTestUser,
  emulatorAdmin,
  postAuthRequest,
  readStoredDocument,
} from '../support/test-organisation';
import { waitUntil } from '../support/wait-until';

function inviteOperator(admin, email, fields = {}) {
  return admin.callFunction('inviteStaffUser', { request_id: randomUUID(), email, role: 'operator', ...fields });
}

async function createPairedDisplay(orgId, approverId) {
  const { uid } = await emulatorAdmin.auth.createUser({});
  const fields = { id: uid, org_id: orgId, email: '', role: 'display', approved_by: approverId };
  return (await emulatorAdmin.writeDocuments('staffUsers', [fields]))[0];
}

describe('inviteStaffUser', () => {
  test('creates a StaffUser and an account with no password', async () => {
    const { id, admin } = await createEmptyTestOrganisation();
    const email = createTestEmail();

    const { user_id, needs_password } = await inviteOperator(admin, ` ${email.toUpperCase()} `);

    expect(needs_password).toBe(true);
    expect(await readStoredDocument('staffUsers', user_id)).toMatchObject({ org_id: id, email, role: 'operator' });
    expect(await emulatorAdmin.auth.getUser(user_id)).toMatchObject({ email, passwordHash: undefined });
  });

  test('refuses a member of the same organisation', async () => {
    const { admin, operator } = await createEmptyTestOrganisation();

    await expect(inviteOperator(admin, operator.email)).rejects.toMatchObject({ reason: 'already_staff' });
  });

  test("does not replace another organisation's invitee who has no password yet", async () => {
    const [first, second] = await Promise.all([createEmptyTestOrganisation(), createEmptyTestOrganisation()]);
    const email = createTestEmail();
    const { user_id } = await inviteOperator(first.admin, email);

    await expect(inviteOperator(second.admin, email)).rejects.toMatchObject({ reason: 'staff_of_other_organisation' });

    expect((await emulatorAdmin.auth.getUserByEmail(email)).uid).toBe(user_id);
  });

  test('replaces an unverified account, whose password then fails', async () => {
    const { admin } = await createEmptyTestOrganisation();
    const { uid, email, password } = await createTestAccount({ emailVerified: false });

    await inviteOperator(admin, email);

    expect(await readStoredDocument('staffUsers', uid)).toBeNull();
    expect(await postAuthRequest('signInWithPassword', { email, password })).not.toHaveProperty('idToken');
  });

  test('keeps the uid and password of a verified account', async () => {
    const { admin } = await createEmptyTestOrganisation();
    const { uid, email, password } = await createTestAccount({ emailVerified: true });

    expect(await inviteOperator(admin, email)).toEqual({ user_id: uid, needs_password: false });
    expect(await postAuthRequest('signInWithPassword', { email, password })).toMatchObject({ localId: uid });
  });

  test('refuses a second invitation of the same email', async () => {
    const { admin } = await createEmptyTestOrganisation();
    const email = createTestEmail();
    await inviteOperator(admin, email);

    await expect(inviteOperator(admin, email)).rejects.toMatchObject({ reason: 'already_staff' });
  });

  describe('with a repeated request_id', () => {
    const fields = { request_id: randomUUID() };
    let admin;
    let email;

    beforeEach(async () => {
      ({ admin } = await createEmptyTestOrganisation());
      email = createTestEmail();
    });

    test('returns the first result for a new account', async () => {
      const { user_id } = await inviteOperator(admin, email, fields);

      expect(await inviteOperator(admin, email, fields)).toEqual({ user_id, needs_password: true });
    });

    test('returns the first result for a verified account', async () => {
      const account = await createTestAccount({ emailVerified: true });
      const firstResult = await inviteOperator(admin, account.email, fields);

      expect(await inviteOperator(admin, account.email, fields)).toEqual(firstResult);
    });

    test('saves an edited role', async () => {
      const { user_id } = await inviteOperator(admin, email, fields);

      await inviteOperator(admin, email, { ...fields, role: 'display' });

      expect(await readStoredDocument('staffUsers', user_id)).toMatchObject({ role: 'display' });
    });

    test('creates the account that an interrupted attempt did not', async () => {
      const { user_id } = await inviteOperator(admin, email, fields);
      await emulatorAdmin.auth.deleteUser(user_id);

      await inviteOperator(admin, email, fields);

      expect((await emulatorAdmin.auth.getUserByEmail(email)).uid).toBe(user_id);
    });

    test('gives two concurrent copies the same StaffUser', async () => {
      const [first, second] = await Promise.all([1, 2].map(() => inviteOperator(admin, email, fields)));

      expect(second).toEqual(first);
      expect(await readStoredDocument('staffUsers', first.user_id)).toMatchObject({ email });
    });

    test("refuses another organisation's admin", async () => {
      const other = await createEmptyTestOrganisation();
      await inviteOperator(admin, email, fields);

      await expect(inviteOperator(other.admin, email, fields)).rejects.toMatchObject({
        reason: 'staff_of_other_organisation',
      });
    });
  });
});

describe('updateStaffRole', () => {
  test('changes the role', async () => {
    const { admin, operator } = await createEmptyTestOrganisation();

    await admin.callFunction('updateStaffRole', { user_id: operator.id, role: 'admin' });

    expect(await readStoredDocument('staffUsers', operator.id)).toMatchObject({ role: 'admin' });
  });

  test('does not promote a paired display', async () => {
    const { id, admin } = await createEmptyTestOrganisation();
    const display = await createPairedDisplay(id, admin.id);

    await expect(admin.callFunction('updateStaffRole', { user_id: display.id, role: 'admin' })).rejects.toMatchObject({
      reason: 'invalid_input',
    });
  });
});

test.each(['updateStaffRole', 'removeStaffUser'])('%s protects the owner from another admin', async (name) => {
  const { id, admin: owner } = await createEmptyTestOrganisation();
  const secondAdmin = await createTestUser(id, 'admin');

  await expect(secondAdmin.callFunction(name, { user_id: owner.id, role: 'operator' })).rejects.toMatchObject({
    reason: 'owner_protected',
  });
});

describe('removeStaffUser', () => {
  test('deletes the StaffUser and keeps their displays by default', async () => {
    const { id, admin, operator } = await createEmptyTestOrganisation();
    const display = await createPairedDisplay(id, operator.id);

    await admin.callFunction('removeStaffUser', { user_id: operator.id });

    expect(await readStoredDocument('staffUsers', operator.id)).toBeNull();
    expect(await readStoredDocument('staffUsers', display.id)).toEqual(display);
  });

  test('on request removes only the displays that the person paired', async () => {
    const { id, admin, operator } = await createEmptyTestOrganisation();
    const operatorDisplay = await createPairedDisplay(id, operator.id);
    const adminDisplay = await createPairedDisplay(id, admin.id);

    await admin.callFunction('removeStaffUser', { user_id: operator.id, remove_paired_displays: true });

    expect(await readStoredDocument('staffUsers', operatorDisplay.id)).toBeNull();
    expect(await readStoredDocument('staffUsers', adminDisplay.id)).toEqual(adminDisplay);
  });
});

describe('removeDisplay', () => {
  test("deletes a paired display's StaffUser, heartbeat and account", async () => {
    const { id, admin, unitKeys } = await createTestOrganisation();
    const display = await createPairedDisplay(id, admin.id);
    const [heartbeat] = await emulatorAdmin.writeDocuments('displayHeartbeats', [
      { ...unitKeys, user_id: display.id, last_seen_at: Date.now() },
    ]);

    await admin.callFunction('removeDisplay', { display_id: display.id });

    expect(await readStoredDocument('staffUsers', display.id)).toBeNull();
    expect(await readStoredDocument('displayHeartbeats', heartbeat.id)).toBeNull();
    await expect(emulatorAdmin.auth.getUser(display.id)).rejects.toMatchObject({ code: 'auth/user-not-found' });
  });

  test("deletes a paired display whose id is also another device's device_id", async () => {
    const { id, admin, operator, unit } = await createTestOrganisation();
    const [display] = await emulatorAdmin.writeDocuments('staffUsers', [{ org_id: id, email: '', role: 'display' }]);
    await operator.callFunction('recordDisplayHeartbeat', { device_id: display.id, unit_id: unit.id, has_audio: true });

    await admin.callFunction('removeDisplay', { display_id: display.id });

    expect(await readStoredDocument('staffUsers', display.id)).toBeNull();
  });

  test("refuses a person's id", async () => {
    const { admin, operator } = await createEmptyTestOrganisation();

    await expect(admin.callFunction('removeDisplay', { display_id: operator.id })).rejects.toMatchObject({
      reason: 'not_found',
    });
  });

  describe('of a TV that is signed in with a password', () => {
    async function removePasswordDisplay() {
      const { admin, operator, unit } = await createTestOrganisation();
      const input = { device_id: randomUUID(), unit_id: unit.id, has_audio: true };
      const sendHeartbeat = (callFunction = operator.callFunction) => callFunction('recordDisplayHeartbeat', input);
      await sendHeartbeat();
      await admin.callFunction('removeDisplay', { display_id: input.device_id });
      return { operator, sendHeartbeat, deviceId: input.device_id };
    }

    test('returns is_removed to its next heartbeat and does not store it', async () => {
      const { sendHeartbeat, deviceId } = await removePasswordDisplay();

      expect(await sendHeartbeat()).toEqual({ is_removed: true });
      expect(await readStoredDocument('displayHeartbeats', deviceId)).toBeNull();
    });

    test('repeats is_removed after a lost response', async () => {
      const { sendHeartbeat } = await removePasswordDisplay();
      await sendHeartbeat();

      expect(await sendHeartbeat()).toEqual({ is_removed: true });
    });

    test('lets the same account sign in on it again', async () => {
      const { operator, sendHeartbeat } = await removePasswordDisplay();
      // A token's auth_time has a resolution of one second.
      const nextSecondMs = (Math.floor(Date.now() / 1_000) + 1) * 1_000;
      await waitUntil(() => Date.now() >= nextSecondMs);
      const { email, password } = operator;
      const { idToken } = await postAuthRequest('signInWithPassword', { email, password });

      expect(await sendHeartbeat(createFunctionCaller(idToken))).toEqual({ is_removed: false });
    });
  });
});

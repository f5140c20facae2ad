import { createTestAccount } from '../support/test-account';
import { createEmptyTestOrganisation, readStoredDocument } from '../support/test-organisation';

describe('createOrganisation', () => {
  test('makes its caller the owner and an admin', async () => {
    const account = await createTestAccount({ emailVerified: true });

    const { org_id } = await account.callFunction('createOrganisation', { name: '  Riverside   Health ' });

    expect(await readStoredDocument('organisations', org_id)).toMatchObject({
      org_id,
      name: 'Riverside Health',
      owner_id: account.uid,
      name_retention_days: null,
    });
    expect(await readStoredDocument('staffUsers', account.uid)).toMatchObject({ org_id, role: 'admin' });
  });

  test('returns the first organisation to a retry', async () => {
    const account = await createTestAccount({ emailVerified: true });
    const firstResult = await account.callFunction('createOrganisation', { name: 'Riverside' });

    expect(await account.callFunction('createOrganisation', { name: 'Riverside' })).toEqual(firstResult);
  });

  test('refuses an unverified email', async () => {
    const account = await createTestAccount({ emailVerified: false });

    await expect(account.callFunction('createOrganisation', { name: 'Riverside' })).rejects.toMatchObject({
      reason: 'email_not_verified',
    });
  });

  test.each(['operator', 'display'])('refuses an existing %s', async (role) => {
    const organisation = await createEmptyTestOrganisation();

    await expect(organisation[role].callFunction('createOrganisation', { name: 'Mine' })).rejects.toMatchObject({
      reason: 'staff_of_other_organisation',
    });
  });
});

describe('saveOrganisation', () => {
  test('changes only the given field', async () => {
    const { id, admin } = await createEmptyTestOrganisation();

    await admin.callFunction('saveOrganisation', { name_retention_days: 30 });

    expect(await readStoredDocument('organisations', id)).toMatchObject({
      name: 'Test Health',
      name_retention_days: 30,
    });
  });

  test('does not change the owner', async () => {
    const { id, admin, operator } = await createEmptyTestOrganisation();

    await admin.callFunction('saveOrganisation', { owner_id: operator.id });

    expect(await readStoredDocument('organisations', id)).toMatchObject({ owner_id: admin.id });
  });
});

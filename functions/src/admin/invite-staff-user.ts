import { randomUUID } from 'node:crypto';

import { AppError } from '@/domain/app-error';
import { buildDocument, type StaffUser } from '@/domain/documents';

import { defineCallable } from '../shared/define-callable';
import { getDocumentRef } from '../shared/documents';
import { getAdminAuth, getDatabase } from '../shared/firebase';
import { ignoreMissingAccount } from './auth-accounts';
import { createInTransaction, readInTransaction } from './transactions';

/** Creates `staffUser`, unless its email or the account `existingUid` is already staff of any organisation. */
async function createUniqueStaffUser(staffUser: StaffUser, existingUid: string | undefined): Promise<void> {
  const emailQuery = getDatabase().collection('staffUsers').where('email', '==', staffUser.email).limit(1);
  await getDatabase().runTransaction(async (transaction) => {
    const accountMatch = existingUid ? await readInTransaction(transaction, 'staffUsers', existingUid) : null;
    const [emailMatch] = (await transaction.get(emailQuery)).docs;
    const existingOrgId: unknown = accountMatch?.org_id ?? emailMatch?.get('org_id');
    if (existingOrgId !== undefined) {
      const reason = existingOrgId === staffUser.org_id ? 'already_staff' : 'staff_of_other_organisation';
      throw new AppError(reason, 'A StaffUser with this email exists', { field: 'email' });
    }
    createInTransaction(transaction, 'staffUsers', staffUser);
  });
}

export const inviteStaffUser = defineCallable('inviteStaffUser', async (invitation, { org_id }) => {
  const auth = getAdminAuth();
  const account = await ignoreMissingAccount(auth.getUserByEmail(invitation.email));

  // Anyone can register an address without verifying it, so only a verified account keeps its uid and password.
  const verifiedUid = account?.emailVerified ? account.uid : undefined;
  const staffUser = buildDocument('staffUsers', { id: verifiedUid ?? randomUUID(), org_id, ...invitation });

  // The StaffUser precedes its account, so a concurrent invitation cannot replace the new, unverified account.
  await createUniqueStaffUser(staffUser, account?.uid);
  if (verifiedUid) return { user_id: verifiedUid, needs_password: false };

  try {
    if (account) await ignoreMissingAccount(auth.deleteUser(account.uid));
    await auth.createUser({ uid: staffUser.id, email: staffUser.email });
  } catch (error) {
    await getDocumentRef('staffUsers', staffUser.id).delete();
    throw error;
  }
  return { user_id: staffUser.id, needs_password: true };
});

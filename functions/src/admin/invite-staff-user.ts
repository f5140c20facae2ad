import { randomUUID } from 'node:crypto';

import type { UserRecord } from 'firebase-admin/auth';

import { AppError } from '@/domain/app-error';
import { buildDocument, encodeDocument, type StaffUser } from '@/domain/documents';

import { defineCallable } from '../shared/define-callable';
import { getDocumentRef, parseQuerySnapshot } from '../shared/documents';
import { getAdminAuth, getDatabase } from '../shared/firebase';
import { readInTransaction } from '../shared/transactions';
import { ignoreMissingAccount } from './auth-accounts';

/**
 * Writes the StaffUser with `fields` and returns it. Throws if its email or `account` is already staff of any
 * organisation, unless an earlier copy of the same request created that StaffUser.
 */
function saveInvitee(fields: Omit<Partial<StaffUser>, 'id'>, account: UserRecord | null): Promise<StaffUser> {
  // Anyone can register an address without verifying it, so only a verified account keeps its uid and password.
  const verifiedUid = account?.emailVerified ? account.uid : undefined;
  const emailQuery = getDatabase().collection('staffUsers').where('email', '==', fields.email).limit(1);

  return getDatabase().runTransaction(async (transaction) => {
    const accountMatch = account && (await readInTransaction(transaction, 'staffUsers', account.uid));
    const [emailMatch] = parseQuerySnapshot('staffUsers', await transaction.get(emailQuery));
    const existing = accountMatch ?? emailMatch;
    const id = verifiedUid ?? existing?.id ?? randomUUID();

    if (existing && existing.org_id !== fields.org_id) {
      throw new AppError('staff_of_other_organisation', 'email belongs to a StaffUser of another org_id', {
        field: 'email',
      });
    }
    const isRetry = existing?.id === id && existing.invitation_request_id === fields.invitation_request_id;
    if (existing && !isRetry) {
      throw new AppError('already_staff', `email belongs to staffUsers/${existing.id}`, { field: 'email' });
    }

    const staffUser = buildDocument('staffUsers', { ...fields, id });
    transaction.set(getDocumentRef('staffUsers', id), encodeDocument(staffUser));
    return staffUser;
  });
}

/** Creates the account of `staffUser` in place of `unverifiedAccount`. Deletes the StaffUser if that fails. */
async function createInviteeAccount({ id, email }: StaffUser, unverifiedAccount: UserRecord | null): Promise<void> {
  const auth = getAdminAuth();
  try {
    if (unverifiedAccount) await ignoreMissingAccount(auth.deleteUser(unverifiedAccount.uid));
    await auth.createUser({ uid: id, email });
  } catch (error) {
    // A concurrent copy of the request may have created the account.
    if (await ignoreMissingAccount(auth.getUser(id))) return;
    await getDocumentRef('staffUsers', id).delete();
    throw error;
  }
}

export const inviteStaffUser = defineCallable('inviteStaffUser', async ({ request_id, ...invitation }, { org_id }) => {
  const account = await ignoreMissingAccount(getAdminAuth().getUserByEmail(invitation.email));

  // The StaffUser precedes its account, so a concurrent invitation cannot replace the new, unverified account.
  const staffUser = await saveInvitee({ ...invitation, org_id, invitation_request_id: request_id }, account);
  if (account?.uid !== staffUser.id) await createInviteeAccount(staffUser, account);
  return { user_id: staffUser.id, needs_password: !account?.emailVerified };
});

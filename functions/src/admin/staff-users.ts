import { AppError } from '@/domain/app-error';
import type { StaffUser } from '@/domain/documents';
import { isPairedDisplay } from '@/domain/paired-display';

import { getDocumentRef, readOrgDocument } from '../shared/documents';
import { getAdminAuth, getDatabase } from '../shared/firebase';
import { readQueryInTransaction } from '../shared/transactions';
import { ignoreMissingAccount } from './auth-accounts';

/** Returns the StaffUser `userId` of `orgId`. Throws for the owner and for a paired display, whose roles are fixed. */
export async function readEditableStaffUser(userId: string, orgId: string): Promise<StaffUser> {
  const [staffUser, organisation] = await Promise.all([
    readOrgDocument('staffUsers', userId, orgId),
    readOrgDocument('organisations', orgId, orgId),
  ]);
  if (organisation.owner_id === userId) throw new AppError('owner_protected', `user_id=${userId} is the owner`);
  if (isPairedDisplay(staffUser)) {
    throw new AppError('invalid_input', `user_id=${userId} is a paired display`, { field: 'user_id' });
  }
  return staffUser;
}

/** A person keeps the account, but its sessions end, so that a later invitation does not restore a lost device's access. */
function endAccountSessions(staffUser: StaffUser): Promise<void> {
  const auth = getAdminAuth();
  return isPairedDisplay(staffUser) ? auth.deleteUser(staffUser.id) : auth.revokeRefreshTokens(staffUser.id);
}

/** Deletes `staffUsers` with their preferences and heartbeats in one transaction, then ends their sessions. */
export async function deleteStaffUsers(staffUsers: StaffUser[]): Promise<void> {
  await getDatabase().runTransaction(async (transaction) => {
    const heartbeatLists = await Promise.all(
      staffUsers.map(({ id, org_id }) =>
        readQueryInTransaction(transaction, {
          collection: 'displayHeartbeats',
          orgId: org_id,
          filters: [['user_id', '==', id]],
        }),
      ),
    );
    for (const { id } of staffUsers) {
      transaction.delete(getDocumentRef('staffUsers', id));
      transaction.delete(getDocumentRef('staffPreferences', id));
    }
    for (const { id } of heartbeatLists.flat()) transaction.delete(getDocumentRef('displayHeartbeats', id));
  });

  await Promise.all(staffUsers.map((staffUser) => ignoreMissingAccount(endAccountSessions(staffUser))));
}

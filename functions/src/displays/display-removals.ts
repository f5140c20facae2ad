import type { DocumentReference, Timestamp, Transaction } from 'firebase-admin/firestore';

import type { DisplayHeartbeat } from '@/domain/documents';

import type { StaffCaller } from '../shared/authorize';
import { getDocumentRef } from '../shared/documents';
import { getDatabase } from '../shared/firebase';
import { readInTransaction } from '../shared/transactions';

// A TV that is signed in with a password shares its account with other devices, so its access cannot be revoked
// alone. Its removal is recorded here, and the response to each later heartbeat tells it to sign out.

function getRemovalRef(deviceId: string, userId: string): DocumentReference {
  return getDatabase().collection('displayRemovals').doc(`${deviceId}_${userId}`);
}

export async function recordDisplayRemoval({ id, org_id, user_id }: DisplayHeartbeat): Promise<void> {
  await getDatabase()
    .batch()
    .delete(getDocumentRef('displayHeartbeats', id))
    .set(getRemovalRef(id, user_id), { org_id, created_at: new Date() })
    .commit();
}

/**
 * Returns whether the StaffUser of `caller` was deleted after the request was authorized, or `deviceId` was removed
 * after `caller` signed in on it. Only a later sign-in ends a removal, so a lost response does not.
 */
export async function isDisplayRemoved(
  transaction: Transaction,
  deviceId: string,
  caller: StaffCaller,
): Promise<boolean> {
  const [staffUser, removal] = await Promise.all([
    readInTransaction(transaction, 'staffUsers', caller.id),
    transaction.get(getRemovalRef(deviceId, caller.id)),
  ]);
  if (!staffUser) return true;
  const removedAt = removal.get('created_at') as Timestamp | undefined;
  return removedAt !== undefined && caller.signedInAtMs <= removedAt.toMillis();
}

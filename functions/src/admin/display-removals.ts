import type { DocumentReference } from 'firebase-admin/firestore';

import type { DisplayHeartbeat } from '@/domain/documents';

import { getDocumentRef } from '../shared/documents';
import { getDatabase } from '../shared/firebase';

// A TV that is signed in with a password shares its account with other devices, so its access cannot be revoked
// alone. Its removal is recorded here, and the response to its next heartbeat tells it to sign out.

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

/** Returns whether the device has a pending removal, and deletes it so that the device can sign in again. */
export async function consumeDisplayRemoval(deviceId: string, userId: string): Promise<boolean> {
  const removal = await getRemovalRef(deviceId, userId).get();
  if (removal.exists) await removal.ref.delete();
  return removal.exists;
}

import { encodeDocument, type DisplayHeartbeat } from '@/domain/documents';

import { defineCallable } from '../shared/define-callable';
import { getDocumentRef, readOrgDocument, requireOrgDocument } from '../shared/documents';
import { getDatabase } from '../shared/firebase';
import { readInTransaction } from '../shared/transactions';
import { isDisplayRemoved } from './display-removals';

export const recordDisplayHeartbeat = defineCallable('recordDisplayHeartbeat', async (input, caller) => {
  const { device_id: deviceId } = input;
  const unit = await readOrgDocument('units', input.unit_id, caller.org_id);

  // Without a transaction, the write could recreate a heartbeat that a concurrent removal has deleted.
  return getDatabase().runTransaction(async (transaction) => {
    const previous = await readInTransaction(transaction, 'displayHeartbeats', deviceId);
    if (previous) requireOrgDocument(previous, caller.org_id, `displayHeartbeats/${deviceId}`);
    // Every removal deletes the caller's heartbeat, so an existing one makes the check unnecessary.
    const hasHeartbeat = previous?.user_id === caller.id;
    if (!hasHeartbeat && (await isDisplayRemoved(transaction, deviceId, caller))) return { is_removed: true };

    const heartbeat: DisplayHeartbeat = {
      id: deviceId,
      org_id: caller.org_id,
      unit_id: unit.id,
      user_id: caller.id,
      last_seen_at: Date.now(),
      has_audio: input.has_audio,
    };
    transaction.set(getDocumentRef('displayHeartbeats', deviceId), encodeDocument(heartbeat));
    return { is_removed: false };
  });
});

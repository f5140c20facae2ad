import { encodeDocument, type DisplayHeartbeat } from '@/domain/documents';

import { isDisplayRemoved } from '../admin/display-removals';
import { defineCallable } from '../shared/define-callable';
import { getDocumentRef, readDocument, readOrgDocument, requireOrgDocument } from '../shared/documents';

export const recordDisplayHeartbeat = defineCallable('recordDisplayHeartbeat', async (input, caller) => {
  const [unit, previous] = await Promise.all([
    readOrgDocument('units', input.unit_id, caller.org_id),
    readDocument('displayHeartbeats', input.device_id),
  ]);
  if (previous) requireOrgDocument(previous, caller.org_id, `displayHeartbeats/${input.device_id}`);
  if (!previous && (await isDisplayRemoved(input.device_id, caller))) return { is_removed: true };

  const heartbeat: DisplayHeartbeat = {
    id: input.device_id,
    org_id: caller.org_id,
    unit_id: unit.id,
    user_id: caller.id,
    last_seen_at: Date.now(),
    has_audio: input.has_audio,
  };
  await getDocumentRef('displayHeartbeats', heartbeat.id).set(encodeDocument(heartbeat));
  return { is_removed: false };
});

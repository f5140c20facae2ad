import { isPairedDisplay } from '@/domain/paired-display';

import { recordDisplayRemoval } from '../displays/display-removals';
import { defineCallable } from '../shared/define-callable';
import { readDocument, requireOrgDocument } from '../shared/documents';
import { deleteStaffUsers } from './staff-users';

export const removeDisplay = defineCallable('removeDisplay', async ({ display_id }, caller) => {
  const heartbeat = await readDocument('displayHeartbeats', display_id);
  // A client chooses its `device_id`, so a StaffUser with this id takes precedence over a heartbeat with it.
  const staffUser =
    (await readDocument('staffUsers', display_id)) ??
    (heartbeat && (await readDocument('staffUsers', heartbeat.user_id)));

  if (staffUser && isPairedDisplay(staffUser)) {
    await deleteStaffUsers([requireOrgDocument(staffUser, caller.org_id, `display_id=${display_id}`)]);
  } else {
    await recordDisplayRemoval(requireOrgDocument(heartbeat, caller.org_id, `display_id=${display_id}`));
  }
  return {};
});

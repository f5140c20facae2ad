import { isPairedDisplay } from '@/domain/paired-display';

import { defineCallable } from '../shared/define-callable';
import { readQuery } from '../shared/documents';
import { deleteStaffUsers, readEditableStaffUser } from './staff-users';

export const removeStaffUser = defineCallable('removeStaffUser', async (input, caller) => {
  const staffUser = await readEditableStaffUser(input.user_id, caller.org_id);
  const approvedUsers = input.remove_paired_displays
    ? await readQuery({
        collection: 'staffUsers',
        orgId: caller.org_id,
        filters: [['approved_by', '==', staffUser.id]],
      })
    : [];
  await deleteStaffUsers([staffUser, ...approvedUsers.filter(isPairedDisplay)]);
  return {};
});

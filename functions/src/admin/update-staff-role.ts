import { defineCallable } from '../shared/define-callable';
import { getDocumentRef } from '../shared/documents';
import { readEditableStaffUser } from './staff-users';

export const updateStaffRole = defineCallable('updateStaffRole', async ({ user_id, role }, caller) => {
  await readEditableStaffUser(user_id, caller.org_id);
  await getDocumentRef('staffUsers', user_id).update({ role });
  return {};
});

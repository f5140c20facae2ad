import { defineCallable } from '../shared/define-callable';
import { getDocumentRef } from '../shared/documents';

export const saveOrganisation = defineCallable('saveOrganisation', async (changes, caller) => {
  if (Object.keys(changes).length > 0) await getDocumentRef('organisations', caller.org_id).update(changes);
  return {};
});

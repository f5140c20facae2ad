import { defineCallable } from '../shared/define-callable';
import { getDocumentRef, readOrgDocument } from '../shared/documents';

export const saveUnitSettings = defineCallable('saveUnitSettings', async ({ unit_id, ...changes }, caller) => {
  await readOrgDocument('unitSettings', unit_id, caller.org_id);
  if (Object.keys(changes).length > 0) await getDocumentRef('unitSettings', unit_id).update(changes);
  return {};
});

import { defineCallable } from '../shared/define-callable';
import { getDocumentRef, readOrgDocument } from '../shared/documents';

export const saveNotice = defineCallable('saveNotice', async (input, caller) => {
  const settings = await readOrgDocument('unitSettings', input.unit_id, caller.org_id);
  await getDocumentRef('unitSettings', settings.id).update({ notice_text: input.notice_text });
  return {};
});

import { defineCallable } from '../shared/define-callable';
import { getDocumentRef, requireOrgDocument } from '../shared/documents';
import { getDatabase } from '../shared/firebase';
import { createInTransaction, readInTransaction } from '../shared/transactions';

export const saveUnit = defineCallable('saveUnit', async (input, { org_id }) => {
  const { unit_id, name, city, timezone, code_prefix, priority_offset_minutes } = input;
  const unitFields = { name, city, timezone };
  const settingsFields = { code_prefix, priority_offset_minutes };

  await getDatabase().runTransaction(async (transaction) => {
    const unit = await readInTransaction(transaction, 'units', unit_id);
    if (unit) {
      requireOrgDocument(unit, org_id, `units/${unit_id}`);
      transaction.update(getDocumentRef('units', unit_id), unitFields);
      transaction.update(getDocumentRef('unitSettings', unit_id), settingsFields);
      return;
    }

    // The security rules refuse a read of a missing document, so all three exist from the start.
    const keys = { id: unit_id, org_id, unit_id };
    createInTransaction(transaction, 'units', { ...keys, ...unitFields });
    createInTransaction(transaction, 'unitSettings', { ...keys, ...settingsFields, language: input.initial_language });
    createInTransaction(transaction, 'queueStates', keys);
  });
  return {};
});

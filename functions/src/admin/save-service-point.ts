import { AppError } from '@/domain/app-error';
import { encodeDocument, type ServicePoint } from '@/domain/documents';
import { buildUnitQuery } from '@/domain/query';
import { foldText } from '@/domain/text';

import { defineCallable } from '../shared/define-callable';
import { buildFirestoreQuery, getDocumentRef, readOrgDocument } from '../shared/documents';
import { getDatabase } from '../shared/firebase';
import { readInTransaction } from './transactions';

/** "Call next" at other service points skips an assigned ticket, so a deactivation would leave it uncalled. */
async function requireNoWaitingTickets({ id, org_id }: ServicePoint): Promise<void> {
  const query = buildFirestoreQuery({
    collection: 'tickets',
    orgId: org_id,
    filters: [
      ['service_point_id', '==', id],
      ['status', '==', 'waiting'],
    ],
    limit: 1,
  });
  if (!(await query.get()).empty) {
    throw new AppError('service_point_has_waiting_tickets', `Waiting tickets are assigned to servicePoints/${id}`);
  }
}

export const saveServicePoint = defineCallable('saveServicePoint', async (input, { org_id }) => {
  const { service_point_id: id, ...fields } = input;
  const servicePoint: ServicePoint = { id, org_id, ...fields };
  const { unit_id, label } = servicePoint;
  await readOrgDocument('units', unit_id, org_id);

  await getDatabase().runTransaction(async (transaction) => {
    const [previous, siblings] = await Promise.all([
      readInTransaction(transaction, 'servicePoints', id),
      transaction.get(buildFirestoreQuery(buildUnitQuery('servicePoints', { orgId: org_id, unitId: unit_id }))),
    ]);
    if (previous && previous.unit_id !== unit_id) {
      throw new AppError('not_found', `servicePoints/${id} does not exist in unit_id=${unit_id}`);
    }
    const isDuplicate = siblings.docs.some(
      (sibling) => sibling.id !== id && foldText(String(sibling.get('label'))) === foldText(label),
    );
    if (isDuplicate) {
      throw new AppError('duplicate_service_point_label', `label="${label}" exists in unit_id=${unit_id}`, {
        field: 'label',
        label,
      });
    }
    if (previous?.active && !servicePoint.active) await requireNoWaitingTickets(servicePoint);

    transaction.set(getDocumentRef('servicePoints', id), encodeDocument(servicePoint));
  });
  return {};
});

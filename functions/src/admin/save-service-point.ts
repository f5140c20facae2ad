import type { Transaction } from 'firebase-admin/firestore';

import { AppError } from '@/domain/app-error';
import { encodeDocument, type ServicePoint } from '@/domain/documents';
import { buildFirstAssignedTicketQuery } from '@/domain/queries/tickets';
import { buildUnitQuery, type UnitScope } from '@/domain/query';
import { foldText } from '@/domain/text';

import { defineCallable } from '../shared/define-callable';
import { getDocumentRef, readOrgDocument, requireOrgDocument } from '../shared/documents';
import { getDatabase } from '../shared/firebase';
import { readInTransaction, readQueryInTransaction } from '../shared/transactions';

function requireUniqueLabel({ id, unit_id, label }: ServicePoint, unitServicePoints: ServicePoint[]): void {
  if (unitServicePoints.some((other) => other.id !== id && foldText(other.label) === foldText(label))) {
    throw new AppError('duplicate_service_point_label', `label="${label}" exists in unit_id=${unit_id}`, {
      field: 'label',
      label,
    });
  }
}

/**
 * Throws if a waiting ticket is assigned to `servicePointId`, because "Call next" at other service points skips it.
 * Increments `queueStates.revision`, so that a concurrent assignment fails its precondition and is checked again.
 */
async function prepareDeactivation(transaction: Transaction, scope: UnitScope, servicePointId: string): Promise<void> {
  const queueState = await readInTransaction(transaction, 'queueStates', scope.unitId);
  const { revision } = requireOrgDocument(queueState, scope.orgId, `queueStates/${scope.unitId}`);
  const tickets = await readQueryInTransaction(transaction, buildFirstAssignedTicketQuery(scope, servicePointId));
  if (tickets.length > 0) {
    throw new AppError('service_point_has_waiting_tickets', `Waiting tickets have service_point_id=${servicePointId}`);
  }
  transaction.update(getDocumentRef('queueStates', scope.unitId), { revision: revision + 1 });
}

export const saveServicePoint = defineCallable('saveServicePoint', async (input, { org_id }) => {
  const { service_point_id: id, ...fields } = input;
  const servicePoint: ServicePoint = { id, org_id, ...fields };
  const scope = { orgId: org_id, unitId: servicePoint.unit_id };
  await readOrgDocument('units', scope.unitId, org_id);

  await getDatabase().runTransaction(async (transaction) => {
    const [previous, unitServicePoints] = await Promise.all([
      readInTransaction(transaction, 'servicePoints', id),
      readQueryInTransaction(transaction, buildUnitQuery('servicePoints', scope)),
    ]);
    if (previous && previous.unit_id !== scope.unitId) {
      throw new AppError('not_found', `servicePoints/${id} does not exist in unit_id=${scope.unitId}`);
    }
    requireUniqueLabel(servicePoint, unitServicePoints);
    if (previous?.active && !servicePoint.active) await prepareDeactivation(transaction, scope, id);

    transaction.set(getDocumentRef('servicePoints', id), encodeDocument(servicePoint));
  });
  return {};
});

import { randomUUID } from 'node:crypto';

import { Timestamp, type Transaction } from 'firebase-admin/firestore';

import { AppError } from '@/domain/app-error';
import type { ParsedCallableInput } from '@/domain/callables';
import { encodeDocument, type StaffUser } from '@/domain/documents';

import { defineCallable } from '../shared/define-callable';
import { getDocumentRef, readOrgDocument } from '../shared/documents';
import { getDatabase } from '../shared/firebase';
import { consumeRateLimit, refundRateLimit } from '../shared/rate-limit';
import { getDeviceCodeRef, isExpired, type Approval } from './device-codes';
import { WRONG_CODE_LIMIT } from './pairing-limits';

/** A code approved in its last seconds stays valid this long, so that the display's next poll gets the token. */
const MIN_APPROVED_LIFETIME_MS = 60_000;

/** Creates the display's StaffUser. A repeated request by the same approver returns the first approval. */
async function commitApproval(
  transaction: Transaction,
  { code, name, unit_id }: ParsedCallableInput<'approveDeviceCode'>,
  approver: StaffUser,
): Promise<Approval> {
  const deviceCodeRef = getDeviceCodeRef(code);
  const deviceCode = (await transaction.get(deviceCodeRef)).data();
  if (!deviceCode || isExpired(deviceCode)) throw new AppError('device_code_expired', 'code is past expires_at');
  if (deviceCode.approval?.approved_by === approver.id) return deviceCode.approval;
  if (deviceCode.approval) throw new AppError('device_code_used', 'code was approved by another StaffUser');

  const display: StaffUser = {
    id: randomUUID(),
    org_id: approver.org_id,
    email: '',
    role: 'display',
    name,
    approved_by: approver.id,
  };
  const approval: Approval = { user_id: display.id, name, unit_id, approved_by: approver.id };
  const expiresAtMs = Math.max(deviceCode.expires_at.toMillis(), Date.now() + MIN_APPROVED_LIFETIME_MS);
  transaction.create(getDocumentRef('staffUsers', display.id), encodeDocument(display));
  transaction.update(deviceCodeRef, { approval, expires_at: Timestamp.fromMillis(expiresAtMs) });
  return approval;
}

/** Counts the attempt before the lookup, so that concurrent wrong codes cannot exceed the limit. */
async function requireKnownCode(code: string, approver: StaffUser): Promise<void> {
  await consumeRateLimit(WRONG_CODE_LIMIT, approver.id);
  const snapshot = await getDeviceCodeRef(code).get();
  if (!snapshot.exists) throw new AppError('device_code_not_found', 'code does not exist in deviceCodes');
  await refundRateLimit(WRONG_CODE_LIMIT, approver.id);
}

export const approveDeviceCode = defineCallable('approveDeviceCode', async (input, approver) => {
  if (input.unit_id) await readOrgDocument('units', input.unit_id, approver.org_id);
  await requireKnownCode(input.code, approver);
  const approval = await getDatabase().runTransaction((transaction) => commitApproval(transaction, input, approver));
  return { user_id: approval.user_id, name: approval.name };
});

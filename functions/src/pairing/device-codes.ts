import { createHash } from 'node:crypto';

import type { DocumentReference, Timestamp } from 'firebase-admin/firestore';

import { getDatabase } from '../shared/firebase';

export interface Approval {
  /** The display's StaffUser. */
  user_id: string;
  name: string;
  unit_id: string | null;
  approved_by: string;
}

/** `deviceCodes/{code}`. The TTL policy on `expires_at` deletes late, so every reader checks the time. */
export interface DeviceCodeDocument {
  secret_hash: string;
  expires_at: Timestamp;
  approval: Approval | null;
}

export function getDeviceCodeRef(code: string): DocumentReference<DeviceCodeDocument> {
  return getDatabase().collection('deviceCodes').doc(code) as DocumentReference<DeviceCodeDocument>;
}

export function hashDeviceSecret(deviceSecret: string): string {
  return createHash('sha256').update(deviceSecret).digest('hex');
}

export function isExpired(deviceCode: DeviceCodeDocument): boolean {
  return deviceCode.expires_at.toMillis() <= Date.now();
}

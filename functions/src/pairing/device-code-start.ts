import { randomBytes, randomInt } from 'node:crypto';

import { GrpcStatus, Timestamp } from 'firebase-admin/firestore';

import { DEVICE_CODE_ALPHABET, DEVICE_CODE_LENGTH } from '@/domain/device-code';

import { defineCallable } from '../shared/define-callable';
import { hasErrorCode } from '../shared/error-code';
import { consumeRateLimit } from '../shared/rate-limit';
import { getDeviceCodeRef, hashDeviceSecret, type DeviceCodeDocument } from './device-codes';
import { DEVICE_CODE_LIFETIME_MS, DEVICE_CODE_START_LIMIT } from './pairing-limits';

const SECRET_BYTE_COUNT = 32;

function generateCode(): string {
  const pickLetter = () => DEVICE_CODE_ALPHABET.charAt(randomInt(DEVICE_CODE_ALPHABET.length));
  return Array.from({ length: DEVICE_CODE_LENGTH }, pickLetter).join('');
}

/** Stores `deviceCode` under a code that is not in use, and returns that code. */
async function storeDeviceCode(deviceCode: DeviceCodeDocument): Promise<string> {
  const code = generateCode();
  try {
    await getDeviceCodeRef(code).create(deviceCode);
    return code;
  } catch (error) {
    if (hasErrorCode(error, GrpcStatus.ALREADY_EXISTS)) return storeDeviceCode(deviceCode);
    throw error;
  }
}

export const deviceCodeStart = defineCallable('deviceCodeStart', async (_input, { ipAddress }) => {
  await consumeRateLimit(DEVICE_CODE_START_LIMIT, ipAddress);
  const deviceSecret = randomBytes(SECRET_BYTE_COUNT).toString('base64url');
  const code = await storeDeviceCode({
    secret_hash: hashDeviceSecret(deviceSecret),
    expires_at: Timestamp.fromMillis(Date.now() + DEVICE_CODE_LIFETIME_MS),
    approval: null,
  });
  return { code, device_secret: deviceSecret, expires_in_ms: DEVICE_CODE_LIFETIME_MS };
});

import { MINUTE_MS } from '@/domain/unit-time';

import type { RateLimit } from '../shared/rate-limit';

export const DEVICE_CODE_LIFETIME_MS = 10 * MINUTE_MS;

/** Per IP address. A display on Sign-in takes one code per window, so a whole building stays below this. */
export const DEVICE_CODE_START_LIMIT: RateLimit = {
  name: 'device-code-start',
  maxCount: 200,
  windowMs: DEVICE_CODE_LIFETIME_MS,
};

/** Per approver. */
export const WRONG_CODE_LIMIT: RateLimit = { name: 'wrong-device-code', maxCount: 5, windowMs: 10 * MINUTE_MS };

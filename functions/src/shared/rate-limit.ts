import { createHash } from 'node:crypto';

import { FieldValue, type DocumentReference, type Timestamp } from 'firebase-admin/firestore';

import { AppError } from '@/domain/app-error';

import { getDatabase } from './firebase';

export interface RateLimit {
  name: string;
  maxCount: number;
  windowMs: number;
}

function getCounterRef(limit: RateLimit, subject: string): DocumentReference {
  const subjectHash = createHash('sha256').update(subject).digest('hex');
  return getDatabase().collection('rateLimits').doc(`${limit.name}-${subjectHash}`);
}

/**
 * Counts one attempt by `subject`, or throws `rate_limited` if `maxCount` is reached. The window starts at the
 * first attempt and restarts at the last allowed one, so a block lasts a full `windowMs`.
 */
export async function consumeRateLimit(limit: RateLimit, subject: string, nowMs = Date.now()): Promise<void> {
  const counterRef = getCounterRef(limit, subject);
  await getDatabase().runTransaction(async (transaction) => {
    const stored = (await transaction.get(counterRef)).data() as { count: number; expires_at: Timestamp } | undefined;
    const current = stored && stored.expires_at.toMillis() > nowMs ? stored : undefined;
    const count = (current?.count ?? 0) + 1;
    if (count > limit.maxCount) {
      throw new AppError('rate_limited', `${limit.name} allows ${limit.maxCount} attempts in ${limit.windowMs} ms`);
    }
    const expiresAt = current && count < limit.maxCount ? current.expires_at : new Date(nowMs + limit.windowMs);
    transaction.set(counterRef, { count, expires_at: expiresAt });
  });
}

/** Decrements the count of `subject`, for a limit that applies only to failures. */
export async function refundRateLimit(limit: RateLimit, subject: string): Promise<void> {
  await getCounterRef(limit, subject).update({ count: FieldValue.increment(-1) });
}

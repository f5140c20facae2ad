import { setTimeout as waitMs } from 'node:timers/promises';

import { GrpcStatus } from 'firebase-admin/firestore';

import { AppError } from '@/domain/app-error';
import type { StaffUser } from '@/domain/documents';
import type { UnitScope } from '@/domain/query';

import { hasErrorCode } from '../shared/error-code';
import { QueueChange, type Prefetch } from './queue-change';

/** Each conflict means that another request succeeded, so this many concurrent requests all finish. */
const MAX_ATTEMPT_COUNT = 40;
const INITIAL_RETRY_DELAY_MS = 10;
const MAX_RETRY_DELAY_MS = 320;

const CONFLICT_CODES = [GrpcStatus.ALREADY_EXISTS, GrpcStatus.FAILED_PRECONDITION, GrpcStatus.ABORTED];

export function getUnitScope(input: { unit_id: string }, caller: StaffUser): UnitScope {
  return { orgId: caller.org_id, unitId: input.unit_id };
}

/** Returns null if the attempt conflicted with another change. */
async function runAttempt<Result>(change: QueueChange, applyChange: (change: QueueChange) => Promise<Result>) {
  let result: Result;
  try {
    result = await applyChange(change);
  } catch (error) {
    // A refusal may be caused by a concurrent copy of the same request, whose result the next attempt finds.
    if (error instanceof AppError && (await change.isOutdated())) return null;
    throw error;
  }
  try {
    await change.commitWrites();
  } catch (error) {
    if (hasErrorCode(error, ...CONFLICT_CODES)) return null;
    throw error;
  }
  return { result };
}

/**
 * Runs `applyChange` and commits its writes atomically, retrying conflicts with jitter. A Firestore transaction
 * would lock `queueStates`, and concurrent callers would wait for each other's locks for seconds.
 */
export async function commitQueueChange<Result>(
  scope: UnitScope,
  prefetch: Prefetch,
  applyChange: (change: QueueChange) => Promise<Result>,
): Promise<Result> {
  for (let attemptIndex = 0; attemptIndex < MAX_ATTEMPT_COUNT; attemptIndex += 1) {
    const attempt = await runAttempt(await QueueChange.startAttempt(scope, prefetch), applyChange);
    if (attempt) return attempt.result;
    await waitMs(Math.random() * Math.min(INITIAL_RETRY_DELAY_MS * 2 ** attemptIndex, MAX_RETRY_DELAY_MS));
  }
  throw new AppError('queue_busy', `unit_id=${scope.unitId} conflicted in ${MAX_ATTEMPT_COUNT} attempts`);
}

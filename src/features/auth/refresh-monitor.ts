import { z } from 'zod';

import { getErrorReason, type ErrorReason } from '@/domain/app-error';
import { readStoredValue, writeStoredValue } from '@/services/key-value-storage';
import type { Services } from '@/services/services';

const GRACE_PERIOD_MS = 60 * 60_000;
const RETRY_DELAY_MS = 30_000;
const STORAGE_KEY = 'refresh-failure-ms';

interface RefreshListener {
  onRefresh(): void;
  /** Called after each failed refresh once the grace period is over. */
  onGracePeriodEnd(reason: ErrorReason): void;
}

/**
 * Measures for how long token refresh has been failing, and retries until one succeeds. It sends no request
 * otherwise. The duration comes from the monotonic clock, so changing the device's time has no effect on it,
 * and it is saved, so a restart does not renew the grace period.
 */
export function createRefreshMonitor({ auth, storage, device }: Services, listener: RefreshListener) {
  /** Null unless the last refresh failed. */
  let failureDurationMs = readStoredValue(storage, STORAGE_KEY, z.number());
  let lastFailureAtMs: number | null = null;
  let pendingRefresh: Promise<void> | null = null;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  const isFailing = () => failureDurationMs !== null;
  const isGracePeriodOver = () => (failureDurationMs ?? 0) >= GRACE_PERIOD_MS;

  /** Clears the failure duration and ignores the result of a pending refresh. */
  function resetFailures(): void {
    if (isFailing()) storage.removeItem(STORAGE_KEY);
    clearTimeout(retryTimer);
    failureDurationMs = null;
    lastFailureAtMs = null;
    pendingRefresh = null;
  }

  function handleSuccess(): void {
    resetFailures();
    listener.onRefresh();
  }

  function handleFailure(error: unknown): void {
    const nowMs = performance.now();
    failureDurationMs = (failureDurationMs ?? 0) + nowMs - (lastFailureAtMs ?? nowMs);
    lastFailureAtMs = nowMs;
    pendingRefresh = null;
    retryTimer = setTimeout(refreshToken, RETRY_DELAY_MS);
    writeStoredValue(storage, STORAGE_KEY, failureDurationMs);
    if (isGracePeriodOver()) listener.onGracePeriodEnd(getErrorReason(error));
  }

  /** Forces a refresh, because a cached token says nothing about the network or the account. */
  function refreshToken(): void {
    if (pendingRefresh) return;
    clearTimeout(retryTimer);
    const refresh = auth.refreshIdToken();
    pendingRefresh = refresh;
    refresh.then(
      () => pendingRefresh === refresh && handleSuccess(),
      (error: unknown) => pendingRefresh === refresh && handleFailure(error),
    );
  }

  function retryIfFailing(): void {
    if (isFailing()) refreshToken();
  }

  device.subscribeToResume(retryIfFailing);
  retryIfFailing();

  return { refreshToken, resetFailures, isGracePeriodOver };
}

import { getErrorReason } from '@/domain/app-error';
import type { QueueState } from '@/domain/documents';
import { getSessionStore } from '@/features/auth/session-store';
import type { Services } from '@/services/services';

import { createListenerGroup, type ListenerGroup } from './listener-group';
import { getServerClock } from './server-clock';

export type ConnectionStatus = 'live' | 'reconnecting' | 'offline';

interface ConnectionHandlers {
  onStatusChange(status: ConnectionStatus): void;
  /** Adds the caller's listeners. Runs once server time is known, and again at each restart. */
  startListeners?(listeners: ListenerGroup): void;
  onQueueState?(queueState: QueueState): void;
  /** Runs after each health check, passed or failed. */
  onHealthCheck?(): void;
  /** The listeners have everything that the server had at the last health check. */
  onDataConfirmed?(): void;
  onPermissionDenied?(): void;
}

const CHECK_INTERVAL_MS = 15_000;
const RECONNECTING_DELAYS_MS = [2_000, 4_000, 8_000, 16_000, 32_000];
const OFFLINE_DELAY_MS = 60_000;
const STALE_REVISION_TIMEOUT_MS = 2_000;
const FIRST_SNAPSHOT_TIMEOUT_MS = 10_000;

/** Runs the health check of `unitId`, and keeps a group of listeners connected. See docs/reliability.md. */
export function startConnectionMonitor(services: Services, unitId: string, handlers: ConnectionHandlers) {
  const { database, device } = services;
  const listeners = createListenerGroup({ onSnapshot: confirmListeners, onError: handleListenerError });

  let status: ConnectionStatus | null = null;
  let failureCount = 0;
  let hasStartedListeners = false;
  let needsRestart = true;
  /** Null until a health check passes, and after one fails. */
  let serverRevision: number | null = null;
  let listenerRevision = 0;
  /** The check in flight. The result of any other is obsolete. */
  let activeCheck: Promise<unknown> | null = null;
  let checkTimer: ReturnType<typeof setTimeout> | undefined;
  let stallTimer: ReturnType<typeof setTimeout> | undefined;

  function setStatus(nextStatus: ConnectionStatus): void {
    if (nextStatus === status) return;
    status = nextStatus;
    handlers.onStatusChange(nextStatus);
  }

  function scheduleCheck(delayMs: number): void {
    clearTimeout(checkTimer);
    checkTimer = setTimeout(runCheck, delayMs);
  }

  function clearStallTimer(): void {
    clearTimeout(stallTimer);
    stallTimer = undefined;
  }

  function confirmListeners(): void {
    if (serverRevision === null || listenerRevision < serverRevision || !listeners.hasEverySnapshot()) return;
    clearStallTimer();
    failureCount = 0;
    needsRestart = false;
    handlers.onDataConfirmed?.();
    setStatus('live');
  }

  function handleFailure(error?: unknown): void {
    const retryDelayMs = RECONNECTING_DELAYS_MS[failureCount];
    failureCount += 1;
    needsRestart = true;
    clearStallTimer();
    scheduleCheck(retryDelayMs ?? OFFLINE_DELAY_MS);
    setStatus(retryDelayMs === undefined || !hasStartedListeners || status === 'offline' ? 'offline' : 'reconnecting');
    getSessionStore(services).verifySession();

    if (getErrorReason(error) === 'permission_denied') {
      // The server is reachable, so a stalled session listener can now learn that its StaffUser is gone.
      database.resetConnection().catch(console.warn);
      handlers.onPermissionDenied?.();
    }
  }

  function handleListenerError(error: unknown): void {
    // Listeners that fail together count as one failure.
    if (!needsRestart) handleFailure(error);
  }

  function restartListeners(): void {
    listeners.removeListeners();
    if (hasStartedListeners || failureCount > 0) database.resetConnection().catch(console.warn);
    hasStartedListeners = true;
    needsRestart = false;
    clearStallTimer();
    stallTimer = setTimeout(() => handleFailure(), FIRST_SNAPSHOT_TIMEOUT_MS);

    listeners.setListener<QueueState | null>(
      'queueState',
      (observer) => database.watchDocument('queueStates', unitId, observer),
      (queueState) => {
        if (!queueState) return;
        listenerRevision = queueState.revision;
        handlers.onQueueState?.(queueState);
      },
    );
    handlers.startListeners?.(listeners);
  }

  function handleStall(): void {
    setStatus('reconnecting');
    restartListeners();
  }

  function handlePassedCheck(revision: number): void {
    serverRevision = revision;
    scheduleCheck(CHECK_INTERVAL_MS);
    if (needsRestart) return restartListeners();
    stallTimer ??= setTimeout(handleStall, STALE_REVISION_TIMEOUT_MS);
    confirmListeners();
  }

  async function runCheck(): Promise<void> {
    clearTimeout(checkTimer);
    const check = database.checkHealth(unitId).catch((error: unknown) => ({ error }));
    activeCheck = check;
    const result = await check;
    if (activeCheck !== check) return;
    activeCheck = null;

    if ('error' in result) {
      serverRevision = null;
      handleFailure(result.error);
    } else {
      getServerClock(services).synchronizeClock(result.serverTimeMs);
      handlePassedCheck(result.revision);
    }
    handlers.onHealthCheck?.();
  }

  // Standby and a change of network leave a half-open socket that raises no error.
  const unsubscribeResume = device.subscribeToResume(() => {
    needsRestart = true;
    void runCheck();
  });
  void runCheck();

  return {
    /** Runs a health check now, unless one is in flight. */
    requestCheck(): void {
      if (!activeCheck) void runCheck();
    },
    stopMonitor(): void {
      activeCheck = null;
      serverRevision = null;
      clearTimeout(checkTimer);
      clearStallTimer();
      unsubscribeResume();
      listeners.removeListeners();
    },
  };
}

import { SAMPLE_CALLS } from '@/domain/announcement';
import { buildDocument, type CallEvent, type UnitSettings } from '@/domain/documents';
import type { UnitScope } from '@/domain/query';
import { createAnnouncementQueue } from '@/features/announcements/announcement-queue';
import { createCallTracker } from '@/features/announcements/call-tracker';
import { startConnectionMonitor, type ConnectionStatus } from '@/features/connection/connection-monitor';
import { getServerClock } from '@/features/connection/server-clock';
import { getDeviceConfigStore } from '@/features/display-settings/device-config-store';
import type { Services } from '@/services/services';

import type { DisplayCache, SavedDisplay } from '../cache/display-cache';
import { selectDisplayUnit } from '../cache/select-display-unit';
import type { DisplayStore } from './display-store';
import { createHeartbeat } from './heartbeat';
import type { UnitData } from './unit-data';
import { startUnitListeners, type UnitListeners } from './unit-listeners';
import { createUnitView } from './unit-view';

interface DisplaySessionOptions {
  scope: UnitScope;
  isPreview: boolean;
  store: DisplayStore;
  cache: DisplayCache;
  saved: SavedDisplay;
}

const TEST_CALL_ID = 'test-call';

/** One run of Display, from its saved state until `stopSession`: connects the listeners to the view and the announcements. */
export function startDisplaySession(services: Services, options: DisplaySessionOptions) {
  const { scope, isPreview, store, cache, saved } = options;
  const { database } = services;
  const clock = getServerClock(services);
  const configStore = getDeviceConfigStore(services);

  let isStopped = false;
  let unitListeners: UnitListeners | undefined;
  /** The last snapshot of calls, until the clock can be trusted to tell their age. */
  let unprocessedCalls: { events: CallEvent[]; isTruncated: boolean } | null = null;

  const view = createUnitView(services, { store, cache, savedData: saved.data, onDayChange: followClock });
  const queue = createAnnouncementQueue(services, {
    getSettings,
    getConfig: configStore.getState,
    onChange: store.setState,
  });
  const tracker = createCallTracker({ queue, savedCursor: saved.cursor, saveCursor: cache.saveCursor });
  const heartbeat = createHeartbeat(services, scope, () => !store.getState().isAudioUnavailable);

  function getSettings(): UnitSettings {
    const keys = { id: scope.unitId, org_id: scope.orgId, unit_id: scope.unitId };
    return view.getSettings() ?? buildDocument('unitSettings', keys);
  }

  function processCalls(): void {
    if (!unprocessedCalls) return;
    const { events, isTruncated } = unprocessedCalls;
    const nowMs = clock.getNowMs();
    unprocessedCalls = null;
    if (isTruncated && tracker.mayLackFreshCalls(events, nowMs)) unitListeners?.increaseCallLimit();
    else tracker.receiveCalls(events, nowMs);
  }

  function handleCalls(events: CallEvent[], isTruncated: boolean): void {
    unprocessedCalls = { events, isTruncated };
    if (clock.isSynchronized()) processCalls();
    else monitor.requestCheck();
    view.updateData({ recentCalls: [...events].reverse() });
  }

  function handleData(changes: Partial<UnitData>): void {
    view.updateData(changes);
    if (changes.settings) queue.applySettings();
  }

  function followClock(): void {
    if (!clock.isSynchronized()) return;
    processCalls();
    unitListeners?.updateListeners();
  }

  function handleStatusChange(connection: ConnectionStatus): void {
    store.setState({ connection });
    if (connection !== 'live') view.saveData();
    else if (!isPreview) void heartbeat.sendHeartbeat();
  }

  /** The rules refuse a missing document like a forbidden one. The list of units tells them apart. */
  async function forgetDeletedUnit(): Promise<void> {
    if (isPreview) return;
    const units = await database.readQuery({ collection: 'units', orgId: scope.orgId }).catch(() => null);
    if (units && !isStopped && !units.some((unit) => unit.id === scope.unitId)) selectDisplayUnit(services, null);
  }

  const monitor = startConnectionMonitor(services, scope.unitId, {
    startListeners(listeners) {
      const { getDayStartMs } = view;
      const handlers = { onData: handleData, onCalls: handleCalls };
      unitListeners = startUnitListeners({ database, listeners, scope, getDayStartMs, ...handlers });
    },
    onQueueState: (queueState) => view.updateData({ waitingCount: queueState.waiting_count }),
    onHealthCheck() {
      view.updateDay();
      followClock();
    },
    onDataConfirmed: view.confirmData,
    onStatusChange: handleStatusChange,
    onPermissionDenied: () => void forgetDeletedUnit(),
  });

  const unsubscribeConfig = configStore.subscribe((config, previousConfig) => {
    if (config.privacy === previousConfig.privacy) return;
    view.publishData();
    queue.applySettings();
  });

  return {
    playTestCall(): void {
      if (queue.hasCall(TEST_CALL_ID)) return;
      queue.enqueueCall({ id: TEST_CALL_ID, ...SAMPLE_CALLS[getSettings().language] });
    },
    stopSession(): void {
      isStopped = true;
      unsubscribeConfig();
      monitor.stopMonitor();
      heartbeat.stopHeartbeat();
      queue.stopQueue();
      view.stopView();
    },
  };
}

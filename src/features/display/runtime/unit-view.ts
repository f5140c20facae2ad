import { getStartOfDayMs, getStartOfOffsetDayMs } from '@/domain/unit-time';
import { getServerClock } from '@/features/connection/server-clock';
import { getDeviceConfigStore } from '@/features/display-settings/device-config-store';
import type { Services } from '@/services/services';

import type { DisplayCache } from '../cache/display-cache';
import type { DisplayStore } from './display-store';
import { MAX_WAITING_ROWS, maskUnitData, reuseUnchangedRows, unitDataSchema, type UnitData } from './unit-data';

interface UnitViewOptions {
  store: DisplayStore;
  cache: DisplayCache;
  savedData: UnitData | null;
  onDayChange(): void;
}

const DATA_FIELDS = unitDataSchema.keyof().options;

function isComplete(data: Partial<UnitData>): data is UnitData {
  return DATA_FIELDS.every((field) => data[field] !== undefined);
}

/** Holds the unit's unmasked data in memory, and publishes its masked form to the store and the cache. */
export function createUnitView(services: Services, { store, cache, savedData, onDayChange }: UnitViewOptions) {
  const clock = getServerClock(services);
  const data: Partial<UnitData> = { ...savedData };
  let dayStartMs = 0;
  let maskedData: UnitData | null = null;
  let midnightTimer: ReturnType<typeof setTimeout> | undefined;
  let saveTimer: ReturnType<typeof setTimeout> | undefined;

  function saveData(): void {
    clearTimeout(saveTimer);
    saveTimer = undefined;
    const { lastUpdatedAtMs } = data;
    if (maskedData && lastUpdatedAtMs !== undefined) cache.saveData({ ...maskedData, lastUpdatedAtMs });
  }

  function publishData(): void {
    if (!isComplete(data)) return;
    maskedData = maskUnitData(data, getDeviceConfigStore(services).getState().privacy, dayStartMs);
    const previous = store.getState();
    // The list and the count come from two listeners. A list that is not full is its own count, and never lags.
    const rowCount = data.waitingTickets.length;
    maskedData.waitingCount = rowCount < MAX_WAITING_ROWS ? rowCount : Math.max(rowCount, data.waitingCount);
    store.setState({
      ...maskedData,
      hasData: true,
      waitingTickets: reuseUnchangedRows(previous.waitingTickets, maskedData.waitingTickets),
      recentCalls: reuseUnchangedRows(previous.recentCalls, maskedData.recentCalls),
    });
    // One queue change arrives as several snapshots. They are saved once, after the screen has them.
    saveTimer ??= setTimeout(saveData, 0);
  }

  /** Follows the unit's local day. Call it again whenever the clock may have been corrected. */
  function updateDay(): void {
    if (!data.unit) return;
    const nowMs = clock.getNowMs();
    const { timezone } = data.unit;
    clearTimeout(midnightTimer);
    midnightTimer = setTimeout(
      () => {
        updateDay();
        onDayChange();
      },
      getStartOfOffsetDayMs(nowMs, timezone, 1) - nowMs,
    );

    const previousStartMs = dayStartMs;
    dayStartMs = getStartOfDayMs(nowMs, timezone);
    if (dayStartMs !== previousStartMs) publishData();
  }

  function updateData(changes: Partial<UnitData>): void {
    Object.assign(data, changes, { lastUpdatedAtMs: clock.getNowMs() });
    if (changes.unit) updateDay();
    publishData();
  }

  /** Records that the data is current, without a write to the cache. */
  function confirmData(): void {
    data.lastUpdatedAtMs = clock.getNowMs();
    store.setState({ lastUpdatedAtMs: data.lastUpdatedAtMs });
  }

  function stopView(): void {
    clearTimeout(midnightTimer);
    saveData();
  }

  updateDay();
  return {
    updateData,
    updateDay,
    publishData,
    confirmData,
    saveData,
    stopView,
    getDayStartMs: () => dayStartMs,
    getSettings: () => data.settings,
  };
}

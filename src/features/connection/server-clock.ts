import { useCallback, useEffect, useState, useSyncExternalStore } from 'react';
import { z } from 'zod';
import { createStore } from 'zustand/vanilla';

import { readStoredValue, writeStoredValue } from '@/services/key-value-storage';
import type { Services } from '@/services/services';
import { memoizeByServices, useServices } from '@/services/services-context';
import type { Unsubscribe } from '@/services/unsubscribe';

const STORAGE_KEY = 'server-clock-offset';
/** A smaller correction is network jitter, and would only make the clock step back and forth. */
const MIN_CORRECTION_MS = 750;
const MAX_CLOCK_DRIFT_MS = 5_000;

/** Constant while the device clock runs normally. It changes when that clock is set, and across standby. */
function getMonotonicOriginMs(): number {
  return Date.now() - performance.now();
}

/** Server time: the device clock plus the offset that the last health check measured, in this run or an earlier one. */
export const getServerClock = memoizeByServices(({ storage }) => {
  const offsetStore = createStore<number>(() => readStoredValue(storage, STORAGE_KEY, z.number()) ?? 0);
  let synchronizedOriginMs: number | null = null;

  function synchronizeClock(serverTimeMs: number): void {
    synchronizedOriginMs = getMonotonicOriginMs();
    const offsetMs = serverTimeMs - Date.now();
    if (Math.abs(offsetMs - offsetStore.getState()) < MIN_CORRECTION_MS) return;
    offsetStore.setState(offsetMs, true);
    try {
      writeStoredValue(storage, STORAGE_KEY, offsetMs);
    } catch (error) {
      console.warn(error);
    }
  }

  return {
    getNowMs: () => Date.now() + offsetStore.getState(),
    /** False before the first health check, and from a jump of the device clock until the next one. */
    isSynchronized: () =>
      synchronizedOriginMs !== null && Math.abs(getMonotonicOriginMs() - synchronizedOriginMs) <= MAX_CLOCK_DRIFT_MS,
    synchronizeClock,
    subscribeToCorrection: offsetStore.subscribe,
  };
});

/** Calls `onTick` at each multiple of `intervalMs` in server time, on a correction and on resume. */
function subscribeToTicks(services: Services, intervalMs: number, onTick: (nowMs: number) => void): Unsubscribe {
  const clock = getServerClock(services);
  let timer: ReturnType<typeof setTimeout> | undefined;
  function emitTick(): void {
    const nowMs = clock.getNowMs();
    onTick(nowMs);
    clearTimeout(timer);
    timer = setTimeout(emitTick, intervalMs - (nowMs % intervalMs));
  }
  emitTick();
  const subscriptions = [clock.subscribeToCorrection(emitTick), services.device.subscribeToResume(emitTick)];
  return () => {
    clearTimeout(timer);
    subscriptions.forEach((unsubscribe) => unsubscribe());
  };
}

/** Returns server time, and renders the calling component again every `intervalMs`. */
export function useServerNow(intervalMs: number): number {
  const services = useServices();
  const [nowMs, setNowMs] = useState(getServerClock(services).getNowMs);
  useEffect(() => subscribeToTicks(services, intervalMs, setNowMs), [intervalMs, services]);
  return nowMs;
}

/** Evaluates `selectValue` every `intervalMs`, and renders the calling component again only when its result changes. */
export function useServerTimeSelector<Value extends boolean | number>(
  intervalMs: number,
  selectValue: (nowMs: number) => Value,
): Value {
  const services = useServices();
  const subscribeToClock = useCallback(
    (onTick: () => void) => subscribeToTicks(services, intervalMs, onTick),
    [intervalMs, services],
  );
  return useSyncExternalStore(subscribeToClock, () => selectValue(getServerClock(services).getNowMs()));
}

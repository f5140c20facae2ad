import { useEffect, useState } from 'react';
import { z } from 'zod';
import { createStore } from 'zustand/vanilla';

import { readStoredValue, writeStoredValue } from '@/services/key-value-storage';
import { memoizeByServices, useServices } from '@/services/services-context';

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

/** Returns server time, updated at each multiple of `intervalMs`, on a correction and on resume. */
export function useServerNow(intervalMs: number): number {
  const services = useServices();
  const clock = getServerClock(services);
  const [nowMs, setNowMs] = useState(clock.getNowMs);

  useEffect(() => {
    let timer: ReturnType<typeof setTimeout> | undefined;
    function updateNow(): void {
      const currentMs = clock.getNowMs();
      setNowMs(currentMs);
      clearTimeout(timer);
      timer = setTimeout(updateNow, intervalMs - (currentMs % intervalMs));
    }
    updateNow();
    const subscriptions = [clock.subscribeToCorrection(updateNow), services.device.subscribeToResume(updateNow)];
    return () => {
      clearTimeout(timer);
      subscriptions.forEach((unsubscribe) => unsubscribe());
    };
  }, [clock, intervalMs, services]);

  return nowMs;
}

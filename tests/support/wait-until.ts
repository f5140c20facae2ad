import { setTimeout as waitMs } from 'node:timers/promises';

const POLL_INTERVAL_MS = 25;

/** Polls `getValue` until it returns a truthy value, and returns that value. */
export async function waitUntil(getValue, { timeoutMs = 30_000 } = {}) {
  const deadlineMs = Date.now() + timeoutMs;
  while (Date.now() < deadlineMs) {
    const value = await getValue();
    if (value) return value;
    await waitMs(POLL_INTERVAL_MS);
  }
  throw new Error(`Condition was not met within timeoutMs=${timeoutMs}: ${getValue}`);
}

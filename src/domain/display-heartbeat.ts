import type { DisplayHeartbeat } from './documents';

export const HEARTBEAT_INTERVAL_MS = 60_000;

/** Tolerates one missed heartbeat and the latency of the next. */
const ONLINE_WINDOW_MS = 2.5 * HEARTBEAT_INTERVAL_MS;

export function isDisplayOnline(heartbeat: DisplayHeartbeat, nowMs: number): boolean {
  return nowMs - heartbeat.last_seen_at <= ONLINE_WINDOW_MS;
}

import { isDisplayOnline } from '@/domain/display-heartbeat';
import type { DisplayHeartbeat } from '@/domain/documents';
import { DAY_MS } from '@/domain/unit-time';

/** While another display is online, one that has been silent for longer counts as replaced. */
const REPLACED_AFTER_MS = 3 * DAY_MS;

/** Returns the most serious problem of a unit's displays, or null. A unit that never had a display has none. */
export function getDisplayProblem(heartbeats: readonly DisplayHeartbeat[], nowMs: number) {
  if (heartbeats.length === 0) return null;
  const onlineHeartbeats = heartbeats.filter((heartbeat) => isDisplayOnline(heartbeat, nowMs));
  if (onlineHeartbeats.length === 0) return 'offline';
  if (onlineHeartbeats.some((heartbeat) => !heartbeat.has_audio)) return 'no_audio';
  const recentHeartbeats = heartbeats.filter((heartbeat) => nowMs - heartbeat.last_seen_at <= REPLACED_AFTER_MS);
  return recentHeartbeats.length > onlineHeartbeats.length ? 'some_offline' : null;
}

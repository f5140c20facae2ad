import { z } from 'zod';

import type { CallEvent } from '@/domain/documents';
import { MINUTE_MS } from '@/domain/unit-time';

/** A call that is at least this old when it arrives is listed and not announced. */
export const MAX_CALL_AGE_MS = 2 * MINUTE_MS;

export const callCursorSchema = z.object({
  last_event_sequence: z.int(),
  last_event_id: z.string().nullable().default(null),
  last_event_at: z.number().default(0),
});

/** The last call that a display has dealt with. */
export type CallCursor = z.output<typeof callCursorSchema>;

/** Returns the cursor at `event`, or before the first call if there is none. */
export function buildCursor(event: CallEvent | undefined): CallCursor {
  return {
    last_event_sequence: event?.sequence ?? 0,
    last_event_id: event?.id ?? null,
    last_event_at: event?.created_at ?? 0,
  };
}

export function isCallFresh(event: CallEvent, nowMs: number): boolean {
  return nowMs - event.created_at < MAX_CALL_AGE_MS;
}

/** Returns the calls of `events` that follow `cursor`. Both lists are in ascending `sequence`. */
export function findCallsAfter(cursor: CallCursor, events: CallEvent[]): CallEvent[] {
  const newest = events.at(-1);
  if (!newest || newest.id === cursor.last_event_id) return [];
  if (newest.sequence > cursor.last_event_sequence) {
    return events.filter((event) => event.sequence > cursor.last_event_sequence);
  }
  // A database restored from a backup reuses sequence numbers, which would mute the display until they catch up.
  return events.filter((event) => event.created_at > cursor.last_event_at);
}

import type { CallEvent } from '@/domain/documents';

import type { AnnouncementQueue } from './announcement-queue';
import { buildCursor, findCallsAfter, isCallFresh, type CallCursor } from './call-cursor';

interface CallTrackerOptions {
  queue: AnnouncementQueue;
  savedCursor: CallCursor | null;
  saveCursor(cursor: CallCursor): void;
}

/**
 * Turns snapshots of call events, in ascending `sequence`, into one announcement per call. The saved cursor trails
 * the received one by the pending calls, so a restart plays those that had not started.
 */
export function createCallTracker({ queue, savedCursor, saveCursor }: CallTrackerOptions) {
  let receivedCursor = savedCursor;

  function receiveCalls(events: CallEvent[], nowMs: number): void {
    if (!receivedCursor) {
      receivedCursor = buildCursor(events.at(-1));
      return saveCursor(receivedCursor);
    }

    let skippedCursor: CallCursor | null = null;
    for (const event of findCallsAfter(receivedCursor, events)) {
      const cursor = buildCursor(event);
      receivedCursor = cursor;
      const isFresh = isCallFresh(event, nowMs);
      if (isFresh) queue.enqueueCall(event, () => saveCursor(cursor));
      skippedCursor = isFresh ? null : cursor;
    }
    if (skippedCursor && !queue.hasPendingCalls()) saveCursor(skippedCursor);
  }

  /** Whether a call that is due an announcement may precede `events`, a snapshot cut off by its limit. */
  function mayLackFreshCalls([oldest]: CallEvent[], nowMs: number): boolean {
    if (!oldest || !receivedCursor) return false;
    return oldest.sequence > receivedCursor.last_event_sequence + 1 && isCallFresh(oldest, nowMs);
  }

  return { receiveCalls, mayLackFreshCalls };
}

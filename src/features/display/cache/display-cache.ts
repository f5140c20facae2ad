import { runWithTimeout } from '@/domain/timeout';
import { callCursorSchema, type CallCursor } from '@/features/announcements/call-cursor';
import type { Services } from '@/services/services';

import { unitDataSchema, type UnitData } from '../runtime/unit-data';
import { readCacheEntry, writeCacheEntry } from './cache-entries';

export interface SavedDisplay {
  data: UnitData | null;
  cursor: CallCursor | null;
}

/** No method throws or rejects. */
export interface DisplayCache {
  readDisplay(): Promise<SavedDisplay>;
  /** `data` must have masked names. */
  saveData(data: UnitData): void;
  saveCursor(cursor: CallCursor): void;
}

/** Calls wait for the saved cursor, so a database that never answers is treated as empty after this long. */
const READ_TIMEOUT_MS = 10_000;
const EMPTY_DISPLAY: SavedDisplay = { data: null, cursor: null };

/** The cache of a staff preview. */
export const absentDisplayCache: DisplayCache = {
  readDisplay: async () => EMPTY_DISPLAY,
  saveData() {},
  saveCursor() {},
};

/** The returned cache stops writing once the database is deleted, so a late snapshot cannot restore erased names. */
export function openDisplayCache({ sqlite }: Services, unitId: string): DisplayCache {
  const dataKey = `data/${unitId}`;
  const cursorKey = `cursor/${unitId}`;
  const initialDeletionCount = sqlite.getDeletionCount();

  function saveEntry(key: string, value: unknown): void {
    if (sqlite.getDeletionCount() === initialDeletionCount) void writeCacheEntry(sqlite, key, value);
  }

  async function readEntries(): Promise<SavedDisplay> {
    const [data, cursor] = await Promise.all([
      readCacheEntry(sqlite, dataKey, unitDataSchema),
      readCacheEntry(sqlite, cursorKey, callCursorSchema),
    ]);
    return { data, cursor };
  }

  return {
    readDisplay: () => runWithTimeout(READ_TIMEOUT_MS, readEntries).catch(() => EMPTY_DISPLAY),
    saveData: (data) => saveEntry(dataKey, data),
    saveCursor: (cursor) => saveEntry(cursorKey, cursor),
  };
}

import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Unit, UnitSettings } from '@/domain/documents';
import type { AnnouncementState } from '@/features/announcements/announcement-queue';
import type { ConnectionStatus } from '@/features/connection/connection-monitor';

import type { RecentCall, WaitingRow } from './unit-data';

/** Every name in it is already masked. */
export interface DisplayState extends AnnouncementState {
  /** False until the cache or the server has supplied the unit, its settings and both lists. */
  hasData: boolean;
  unit: Unit | null;
  settings: UnitSettings | null;
  waitingTickets: WaitingRow[];
  /** Includes the tickets that `waitingTickets` has no room for. */
  waitingCount: number;
  /** Newest first. */
  recentCalls: RecentCall[];
  connection: ConnectionStatus;
  lastUpdatedAtMs: number | null;
}

export type DisplayStore = StoreApi<DisplayState>;

export function createDisplayStore(): DisplayStore {
  return createStore<DisplayState>(() => ({
    hasData: false,
    unit: null,
    settings: null,
    waitingTickets: [],
    waitingCount: 0,
    recentCalls: [],
    connection: 'reconnecting',
    lastUpdatedAtMs: null,
    currentAnnouncement: null,
    pendingAnnouncements: [],
    isAudioUnavailable: false,
  }));
}

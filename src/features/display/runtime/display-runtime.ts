import type { UnitScope } from '@/domain/query';
import type { Services } from '@/services/services';

import { absentDisplayCache, openDisplayCache } from '../cache/display-cache';
import { startDisplaySession } from './display-session';
import { createDisplayStore, type DisplayStore } from './display-store';

export interface DisplayRuntimeOptions extends UnitScope {
  /** A staff preview sends no heartbeat, and neither reads nor writes the cache. */
  isPreview: boolean;
}

export interface DisplayRuntime {
  store: DisplayStore;
  /** Announces a sample call on this device only. */
  playTestCall(): void;
  /** Reads the cache, then connects. Returns the function that stops it. */
  startRuntime(): () => void;
}

export function createDisplayRuntime(services: Services, options: DisplayRuntimeOptions): DisplayRuntime {
  const { isPreview, ...scope } = options;
  const store = createDisplayStore();
  let session: ReturnType<typeof startDisplaySession> | null = null;

  function startRuntime(): () => void {
    const cache = isPreview ? absentDisplayCache : openDisplayCache(services, scope.unitId);
    let isStopped = false;
    void cache.readDisplay().then((saved) => {
      if (!isStopped) session = startDisplaySession(services, { scope, isPreview, store, cache, saved });
    });
    return () => {
      isStopped = true;
      session?.stopSession();
      session = null;
    };
  }

  return { store, startRuntime, playTestCall: () => session?.playTestCall() };
}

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
  start(): () => void;
}

export function createDisplayRuntime(services: Services, options: DisplayRuntimeOptions): DisplayRuntime {
  const { isPreview, ...scope } = options;
  const store = createDisplayStore();
  let session: ReturnType<typeof startDisplaySession> | null = null;

  function start(): () => void {
    const cache = isPreview ? absentDisplayCache : openDisplayCache(services, scope.unitId);
    let isStopped = false;
    void cache.readDisplay().then((saved) => {
      if (!isStopped) session = startDisplaySession(services, { scope, isPreview, store, cache, saved });
    });
    return () => {
      isStopped = true;
      session?.stop();
      session = null;
    };
  }

  return { store, start, playTestCall: () => session?.playTestCall() };
}

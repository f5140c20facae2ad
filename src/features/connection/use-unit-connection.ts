import { useSyncExternalStore } from 'react';

import type { Services } from '@/services/services';
import { memoizeByServices, useServices } from '@/services/services-context';
import type { Unsubscribe } from '@/services/unsubscribe';

import { startConnectionMonitor, type ConnectionStatus } from './connection-monitor';

interface SharedConnection {
  subscribe(listener: () => void): Unsubscribe;
  getStatus(): ConnectionStatus;
}

const ABSENT_CONNECTION: SharedConnection = { subscribe: () => () => {}, getStatus: () => 'live' };

/** Runs one monitor while it has a subscriber. */
function createSharedConnection(services: Services, unitId: string): SharedConnection {
  const listeners = new Set<() => void>();
  let status: ConnectionStatus = 'live';
  let monitor: { stopMonitor(): void } | null = null;

  function onStatusChange(nextStatus: ConnectionStatus): void {
    status = nextStatus;
    listeners.forEach((listener) => listener());
  }

  return {
    getStatus: () => status,
    subscribe(listener) {
      listeners.add(listener);
      monitor ??= startConnectionMonitor(services, unitId, { onStatusChange });
      return () => {
        listeners.delete(listener);
        if (listeners.size > 0) return;
        monitor?.stopMonitor();
        monitor = null;
        status = 'live';
      };
    },
  };
}

const getConnectionsByUnitId = memoizeByServices(() => new Map<string, SharedConnection>());

function getSharedConnection(services: Services, unitId: string): SharedConnection {
  const connections = getConnectionsByUnitId(services);
  const connection = connections.get(unitId) ?? createSharedConnection(services, unitId);
  connections.set(unitId, connection);
  return connection;
}

/**
 * Returns a staff screen's connection status, which is `live` until a failure shows otherwise. While it is in use,
 * the server clock stays synchronized and the app's stalled listeners recover.
 */
export function useUnitConnection(unitId: string | null): ConnectionStatus {
  const services = useServices();
  const { subscribe, getStatus } = unitId === null ? ABSENT_CONNECTION : getSharedConnection(services, unitId);
  return useSyncExternalStore(subscribe, getStatus);
}

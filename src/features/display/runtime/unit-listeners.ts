import type { CallEvent, Ticket, Unit, UnitSettings } from '@/domain/documents';
import { buildDisplayCallsQuery } from '@/domain/queries/display';
import { buildWaitingTicketsQuery, type UnitScope } from '@/domain/query';
import { MAX_CALL_AGE_MS } from '@/features/announcements/call-cursor';
import type { ListenerGroup } from '@/features/connection/listener-group';
import type { DatabaseService } from '@/services/firebase/database-service';

import { MAX_WAITING_ROWS, type UnitData } from './unit-data';

interface UnitListenerOptions {
  database: DatabaseService;
  listeners: ListenerGroup;
  scope: UnitScope;
  getDayStartMs(): number;
  onData(changes: Partial<UnitData>): void;
  /** `events` is in ascending `sequence`. `isTruncated` means that the limit may have cut off earlier calls. */
  onCalls(events: CallEvent[], isTruncated: boolean): void;
}

const INITIAL_CALL_LIMIT = 50;

export type UnitListeners = ReturnType<typeof startUnitListeners>;

/** Listens to the unit and its settings, then to its tickets and calls, so that no name precedes the privacy policy. */
export function startUnitListeners(options: UnitListenerOptions) {
  const { database, listeners, scope, getDayStartMs, onData, onCalls } = options;
  let hasUnit = false;
  let hasSettings = false;
  let callLimit = INITIAL_CALL_LIMIT;
  /** The day that the call listener covers, or null before it starts. */
  let watchedDayStartMs: number | null = null;

  function watchCalls(): void {
    watchedDayStartMs = getDayStartMs();
    // Starts before midnight, so that a call made at 23:59:59 is still announced.
    const query = buildDisplayCallsQuery(scope, watchedDayStartMs - MAX_CALL_AGE_MS, callLimit);
    listeners.setListener<CallEvent[]>(
      'calls',
      (observer) => database.watchQuery(query, observer),
      (events) => {
        const sortedEvents = [...events].sort((first, second) => first.sequence - second.sequence);
        onCalls(sortedEvents, events.length >= callLimit);
      },
    );
  }

  function watchTickets(): void {
    listeners.setListener<Ticket[]>(
      'tickets',
      (observer) => database.watchQuery(buildWaitingTicketsQuery(scope, MAX_WAITING_ROWS + 1), observer),
      (waitingTickets) => onData({ waitingTickets }),
    );
  }

  /** Starts the list listeners once they can, and moves the call listener to the current day. */
  function updateListeners(): void {
    if (!hasUnit || !hasSettings || watchedDayStartMs === getDayStartMs()) return;
    if (watchedDayStartMs === null) watchTickets();
    callLimit = INITIAL_CALL_LIMIT;
    watchCalls();
  }

  function increaseCallLimit(): void {
    callLimit *= 2;
    watchCalls();
  }

  listeners.setListener<Unit | null>(
    'unit',
    (observer) => database.watchDocument('units', scope.unitId, observer),
    (unit) => {
      if (!unit) return;
      hasUnit = true;
      onData({ unit });
      updateListeners();
    },
  );
  listeners.setListener<UnitSettings | null>(
    'settings',
    (observer) => database.watchDocument('unitSettings', scope.unitId, observer),
    (settings) => {
      if (!settings) return;
      hasSettings = true;
      onData({ settings });
      updateListeners();
    },
  );

  return { updateListeners, increaseCallLimit };
}

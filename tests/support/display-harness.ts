import { createDisplayRuntime } from '@/features/display/runtime/display-runtime';
import { getDeviceConfigStore } from '@/features/display-settings/device-config-store';

import { createFakeServices, ORG_ID, UNIT_ID, UNIT_KEYS, USER_ID } from './fake-services';
import { waitForSqlite } from './fake-sqlite';

export const advanceTime = (durationMs) => jest.advanceTimersByTimeAsync(durationMs);

/** The server side of a unit: it writes tickets and calls as the queue functions do. */
function createFakeServer(database, getNowMs) {
  const getQueueState = () => database.getDocument('queueStates', UNIT_ID);
  const saveQueueState = (changes) =>
    database.saveDocument('queueStates', { id: UNIT_ID, revision: getQueueState().revision + 1, ...changes });

  function addTicket(code, customerName = null) {
    const position = getQueueState().revision;
    const fields = { code, customer_name: customerName, status: 'waiting', position, created_at: getNowMs() };
    database.saveDocument('tickets', { id: `ticket-${code}`, ...UNIT_KEYS, ...fields });
    saveQueueState({ waiting_count: getQueueState().waiting_count + 1 });
  }

  function makeCall(code, customerName = null) {
    const sequence = getQueueState().call_sequence + 1;
    database.saveDocument('callEvents', {
      id: `call-${code}`,
      ...UNIT_KEYS,
      sequence,
      created_at: getNowMs(),
      ticket_id: `ticket-${code}`,
      ticket_code: code,
      customer_name: customerName,
      service_point_id: 'room-1',
      service_point_label: 'Room 01',
      announced_by: USER_ID,
    });
    saveQueueState({ call_sequence: sequence });
  }

  const saveSettings = (changes) => database.saveDocument('unitSettings', { id: UNIT_ID, ...changes });
  return { addTicket, makeCall, saveSettings };
}

/**
 * Turns on fake timers and returns a display that is not started yet, with its server. The server's clock starts at
 * `serverTime` and is independent of `jest.setSystemTime`, which sets the device's.
 */
export async function createDisplayHarness({ serverTime = '2027-01-12T10:00:00Z', deviceConfig = {} } = {}) {
  await waitForSqlite();
  jest.useFakeTimers({ now: new Date(serverTime) });
  const serverOriginMs = Date.now() - performance.now();
  const getServerNowMs = () => serverOriginMs + performance.now();

  const baseServices = createFakeServices({
    role: 'display',
    formFactor: 'tv',
    deviceConfig: { unit_id: UNIT_ID, ...deviceConfig },
    handlers: { recordDisplayHeartbeat: () => ({ is_removed: false }) },
  });
  baseServices.database.setServerClock(getServerNowMs);

  let runtime;
  let stopRuntime;
  const display = {
    ...baseServices,
    ...createFakeServer(baseServices.database, getServerNowMs),
    getServerNowMs,
    /** The Services object of the current run of the app. */
    services: baseServices,
    /** The ticket code of each overlay so far, across restarts. */
    announcedCodes: [],
    getState: () => runtime.store.getState(),
    getRecentCodes: () => display.getState().recentCalls.map((call) => call.ticket_code),
    getSpokenTexts: () => baseServices.speech.speakText.mock.calls.map(([text]) => text),
    playTestCall: () => runtime.playTestCall(),
    updateConfig: (changes) => getDeviceConfigStore(display.services).updateConfig(changes),
    stopRuntime: () => stopRuntime?.(),

    /** Starts or restarts the app, with only what it has saved, and lets the first snapshots arrive. */
    async startRuntime({ isPreview = false } = {}) {
      display.stopRuntime();
      display.services = { ...baseServices };
      runtime = createDisplayRuntime(display.services, { orgId: ORG_ID, unitId: UNIT_ID, isPreview });
      runtime.store.subscribe(({ currentAnnouncement: current }, { currentAnnouncement: previous }) => {
        if (current && current.id !== previous?.id) display.announcedCodes.push(current.ticketCode);
      });
      stopRuntime = runtime.startRuntime();
      await advanceTime(0);
    },
  };
  jest.clearAllTimers();
  return display;
}

export async function startDisplay(options) {
  const display = await createDisplayHarness(options);
  await display.startRuntime();
  return display;
}

/** Returns the codes C1 to C`count`. */
export function buildCodes(count) {
  return Array.from({ length: count }, (_value, index) => `C${index + 1}`);
}

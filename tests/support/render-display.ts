import { act, screen } from 'expo-router/testing-library';

import { createFakeServices, UNIT_ID, UNIT_KEYS } from './fake-services';
import { waitForSqlite } from './fake-sqlite';
import { renderApp } from './render-app';

beforeAll(waitForSqlite);

export async function advanceTime(durationMs) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Returns the services of a signed-in TV whose saved unit has `unitSettings`. */
export function createDisplayServices({ deviceConfig, unitSettings, ...options } = {}) {
  const services = createFakeServices({
    role: 'display',
    formFactor: 'tv',
    deviceConfig: { unit_id: UNIT_ID, ...deviceConfig },
    ...options,
  });
  services.database.saveDocument('unitSettings', { id: UNIT_ID, ...unitSettings });
  return services;
}

/** Renders the app and waits until Display has the server's data and its focus. */
export async function renderDisplay(services = createDisplayServices(), initialUrl = '/') {
  await renderApp(services, initialUrl);
  await screen.findByText(/Riverside Clinic/);
  await advanceTime(100);
  return services;
}

/** Stores the waiting tickets A01, A02 and so on, each with `fields`. */
export function saveWaitingTickets({ database }, ticketCount, fields = {}) {
  for (let number = 1; number <= ticketCount; number += 1) {
    const code = `A${String(number).padStart(2, '0')}`;
    const ticket = { id: code, code, status: 'waiting', position: number, created_at: Date.now() };
    database.saveDocument('tickets', { ...ticket, ...UNIT_KEYS, ...fields });
  }
  database.saveDocument('queueStates', { id: UNIT_ID, waiting_count: ticketCount });
}

/** Stores a call of ticket B<sequence> to Room 02. */
export async function saveCallEvent({ database }, sequence, fields = {}) {
  await act(async () => {
    database.saveDocument('callEvents', {
      ...UNIT_KEYS,
      id: `call-${sequence}`,
      sequence,
      ticket_id: `ticket-${sequence}`,
      ticket_code: `B${sequence}`,
      service_point_id: 'room-2',
      service_point_label: 'Room 02',
      announced_by: 'operator',
      created_at: Date.now(),
      ...fields,
    });
  });
  await advanceTime(50);
}

export function buildNewsHandler(titles) {
  const buildItem = (title, index) => ({
    id: title,
    title,
    source: 'Harbour Wire',
    published_at: Date.now() - (index + 5) * 60_000,
  });
  return () => ({ items: titles.map(buildItem), fetched_at: Date.now() });
}

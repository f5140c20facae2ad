import { createFakeServices, UNIT_KEYS } from './fake-services';
import { renderApp } from './render-app';

export const TICKET_RESULT = { ticket_id: 'A01', code: 'A01' };

/** Saves a ticket whose id is its code. By default it is waiting and has just arrived. */
export function saveTicket(services, { code, ...fields }) {
  const defaults = { ...UNIT_KEYS, status: 'waiting', position: 0, created_at: Date.now() };
  return services.database.saveDocument('tickets', { ...defaults, id: code, code, ...fields });
}

/** Renders the Queue tab with `tickets` in queue order. `prepare(services)` runs before the first render. */
export async function renderQueue({ tickets = [], prepare, ...options } = {}) {
  const services = createFakeServices(options);
  tickets.forEach((fields, index) => saveTicket(services, { position: index, ...fields }));
  prepare?.(services);
  await renderApp(services, '/queue');
  return services;
}

import { randomUUID } from 'node:crypto';

import { FieldValue } from 'firebase-admin/firestore';

import { emulatorAdmin } from './test-organisation';

/** Calls the queue function `name` as the organisation's operator, in its unit, with a new `request_id`. */
export function runQueueAction(organisation, name, fields = {}) {
  return organisation.operator.callFunction(name, {
    request_id: randomUUID(),
    unit_id: organisation.unit.id,
    ...fields,
  });
}

/** Creates a waiting ticket and returns `{ ticket_id, code }`. */
export function addTicket(organisation, fields = {}) {
  return runQueueAction(organisation, 'createTicket', fields);
}

export function callTicket(organisation, ticketId, room = organisation.room1) {
  return runQueueAction(organisation, 'callTicket', { ticket_id: ticketId, service_point_id: room.id });
}

/** Creates a ticket, calls it to `room` and returns `{ ticket_id, code }`. */
export async function callNewTicket(organisation, fields = {}, room = organisation.room1) {
  const { ticket_id: ticketId } = await addTicket(organisation, fields);
  return callTicket(organisation, ticketId, room);
}

export function callNextTicket(organisation, room = organisation.room1, fields = {}) {
  return runQueueAction(organisation, 'callNextTicket', { service_point_id: room.id, ...fields });
}

export function updateTicketStatus(organisation, ticketId, status, fields = {}) {
  return runQueueAction(organisation, 'updateTicketStatus', { ticket_id: ticketId, status, ...fields });
}

/**
 * Writes tickets without the functions, and keeps `waiting_count` correct. By default they are waiting, with the codes
 * S1, S2, … and arrivals 1 ms apart in that order.
 */
export async function seedTickets(organisation, fieldsList) {
  const firstArrivalMs = Date.now() - fieldsList.length;
  const tickets = await emulatorAdmin.writeDocuments(
    'tickets',
    fieldsList.map(({ created_at: arrivalMs, ...fields }, index) => ({
      ...organisation.unitKeys,
      code: `S${index + 1}`,
      status: 'waiting',
      created_at: arrivalMs ?? firstArrivalMs + index,
      position: arrivalMs ?? firstArrivalMs + index,
      ...fields,
    })),
  );
  const waitingCount = tickets.filter((ticket) => ticket.status === 'waiting').length;
  await emulatorAdmin.firestore
    .doc(`queueStates/${organisation.unit.id}`)
    .update({ waiting_count: FieldValue.increment(waitingCount) });
  return tickets;
}

/** Writes one ticket with `status`. Unless it is waiting or cancelled, Room 01 has called it once. */
export async function seedTicket(organisation, status = 'waiting', fields = {}) {
  const wasCalled = !['waiting', 'cancelled'].includes(status);
  const callFields = wasCalled && { service_point_id: organisation.room1.id, call_count: 1, called_at: Date.now() };
  const [ticket] = await seedTickets(organisation, [{ status, ...callFields, ...fields }]);
  return ticket;
}

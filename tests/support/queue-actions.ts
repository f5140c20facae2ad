import { randomUUID } from 'node:crypto';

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

import { MINUTE_MS } from '@/domain/unit-time';

import { seedTickets } from './queue-actions';
import { emulatorAdmin } from './test-organisation';

/** Stores one waiting ticket for each entry of `tickets`, which may set `waitedMinutes` and any ticket field. */
export function seedWaitingTickets(organisation, tickets) {
  const fieldsList = tickets.map(({ waitedMinutes, ...fields }, index) => ({
    code: `A${43 + index}`,
    created_at: Date.now() - (waitedMinutes ?? 2 * (tickets.length - index)) * MINUTE_MS,
    ...fields,
  }));
  return seedTickets(organisation, fieldsList);
}

/** Stores one CallEvent for each entry of `calls`, which sets `sequence` and any other field. */
export function seedCalls({ unitKeys, room1, operator }, calls) {
  const documents = calls.map((fields) => ({
    ...unitKeys,
    ticket_id: `ticket-${fields.sequence}`,
    ticket_code: `A${34 + fields.sequence}`,
    service_point_id: room1.id,
    service_point_label: room1.label,
    announced_by: operator.id,
    created_at: Date.now(),
    ...fields,
  }));
  return emulatorAdmin.writeDocuments('callEvents', documents);
}

import { DAY_MS } from '@/domain/unit-time';

import { PROJECT_ID } from '../../dev/emulators/addresses';
import { eraseExpiredNames } from '../../functions/src/admin/erase-expired-names';
import { emulatorAdmin } from './test-organisation';

/** Calls the scheduled handler in this process, because the emulators do not run schedules. */
export async function runNameErasure() {
  process.env.GCLOUD_PROJECT = PROJECT_ID;
  await eraseExpiredNames.run({ scheduleTime: new Date().toISOString() });
}

/** Writes `count` named tickets from `ageDays` ago, each with one call. They are closed unless `status` is `called`. */
export async function writeCalledTickets({ unitKeys, room1, operator }, { count = 1, ageDays, status = 'done' }) {
  const created_at = Date.now() - ageDays * DAY_MS;
  const closed_at = status === 'called' ? null : created_at;
  const sharedFields = { ...unitKeys, created_at, customer_name: 'Maria Santos', service_point_id: room1.id };
  const tickets = await emulatorAdmin.writeDocuments(
    'tickets',
    Array.from({ length: count }, (_, index) => ({
      ...sharedFields,
      code: `A${index}`,
      position: index,
      status,
      closed_at,
    })),
  );
  await emulatorAdmin.writeDocuments(
    'callEvents',
    tickets.map((ticket, index) => ({
      ...sharedFields,
      ticket_id: ticket.id,
      ticket_code: ticket.code,
      sequence: index,
      announced_by: operator.id,
      service_point_label: room1.label,
    })),
  );
  return tickets;
}

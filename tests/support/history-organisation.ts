import { buildTicketHistory } from '../../dev/seed/ticket-history';
import { getTimezoneAtHour } from './timezone-at-hour';
import { createTestOrganisation, emulatorAdmin } from './test-organisation';

/**
 * Creates an organisation with three service points and generated history, in a time zone where it is evening, so
 * that today is a full day. Call events are written for today only.
 */
export async function createOrganisationWithHistory({ dayCount, ticketsPerDay }) {
  const unit = { name: 'Riverside Clinic', timezone: getTimezoneAtHour(21) };
  const organisation = await createTestOrganisation({ unit });
  const [counter] = await emulatorAdmin.writeDocuments('servicePoints', [
    { ...organisation.unitKeys, label: 'Counter 1', kind: 'counter', active: true },
  ]);
  const options = {
    unit: organisation.unit,
    servicePoints: [counter, organisation.room1, organisation.room2],
    operatorId: organisation.operator.id,
    nowMs: Date.now(),
    ticketsPerDay,
  };
  const today = buildTicketHistory({ ...options, dayCount: 1 });
  const [tickets] = await Promise.all([
    emulatorAdmin.writeDocuments('tickets', buildTicketHistory({ ...options, dayCount }).tickets),
    emulatorAdmin.writeDocuments('callEvents', today.callEvents),
  ]);
  return { ...organisation, counter, tickets, todayTickets: today.tickets };
}

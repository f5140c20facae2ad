import type { ServicePoint, StaffUser, Unit } from '@/domain/documents';
import { formatAutomaticCode } from '@/domain/ticket-code';
import { getLocalDate, getStartOfDayMs, MINUTE_MS } from '@/domain/unit-time';

import type { EmulatorAdmin } from './emulator-admin';
import { CLINIC_ORG_ID, EMPTY_ORG_ID, MAIN_UNIT_NAME, SAMPLE_LOGINS, SAMPLE_PASSWORD } from './sample-logins';
import { buildTicketHistory } from './ticket-history';

const HISTORY_DAY_COUNT = 30;
const ARRIVAL_INTERVAL_MS = 1.6 * MINUTE_MS;

// prettier-ignore
const WAITING_NAMES = [
  'Daniel Okafor', 'Priya Nair', 'Tomás Ribeiro', null, 'Grace Walker', 'Yusuf Kaya', 'Chloé Martin', 'Wei Lin',
  'Amara Eze', 'Jonas Becker', 'Sofia Conti', 'Noah Thompson', 'Lucía Fernández', 'Emma Olsen', 'Kenji Sato',
];

interface UnitSeed {
  name: string;
  city: string;
  servicePoints: Pick<ServicePoint, 'label' | 'kind'>[];
  ticketsPerDay: number;
  waitingCount: number;
}

const MAIN_UNIT: UnitSeed = {
  name: MAIN_UNIT_NAME,
  city: 'Northbridge',
  servicePoints: [
    { label: 'Room 01', kind: 'room' },
    { label: 'Room 02', kind: 'room' },
    { label: 'Room 03', kind: 'room' },
    { label: 'Counter 1', kind: 'counter' },
  ],
  ticketsPerDay: 60,
  waitingCount: WAITING_NAMES.length,
};

const SECOND_UNIT: UnitSeed = {
  name: 'Westgate Laboratory',
  city: 'Eastfield',
  servicePoints: [
    { label: 'Counter 1', kind: 'counter' },
    { label: 'Counter 2', kind: 'counter' },
  ],
  ticketsPerDay: 20,
  waitingCount: 3,
};

/** Writes the unit's history and its waiting queue, and the queue state that follows from them. */
async function seedTickets(
  admin: EmulatorAdmin,
  seed: UnitSeed,
  unit: Unit,
  servicePoints: ServicePoint[],
  operator: StaffUser,
) {
  const nowMs = Date.now();
  const unitKeys = { org_id: unit.org_id, unit_id: unit.id };
  const { tickets, callEvents } = buildTicketHistory({
    unit,
    servicePoints,
    operatorId: operator.id,
    nowMs,
    dayCount: HISTORY_DAY_COUNT,
    ticketsPerDay: seed.ticketsPerDay,
  });
  const localDate = getLocalDate(nowMs, unit.timezone);
  const startOfDayMs = getStartOfDayMs(nowMs, unit.timezone);
  const closedTodayCount = tickets.filter((ticket) => ticket.created_at >= startOfDayMs).length;
  const waitingTickets = WAITING_NAMES.slice(0, seed.waitingCount).map((name, index) => {
    const createdAtMs = Math.max(startOfDayMs + index, nowMs - (seed.waitingCount - index) * ARRIVAL_INTERVAL_MS);
    return {
      ...unitKeys,
      code: formatAutomaticCode('A', closedTodayCount + index + 1),
      customer_name: name,
      status: 'waiting' as const,
      position: createdAtMs,
      created_at: createdAtMs,
    };
  });
  await Promise.all([
    admin.writeDocuments('tickets', [...tickets, ...waitingTickets]),
    admin.writeDocuments('callEvents', callEvents),
    admin.writeDocuments('queueStates', [
      {
        id: unit.id,
        ...unitKeys,
        waiting_count: waitingTickets.length,
        call_sequence: callEvents.length,
        code_counter: closedTodayCount + waitingTickets.length,
        code_counter_date: localDate,
      },
    ]),
  ]);
}

async function seedUnit(admin: EmulatorAdmin, seed: UnitSeed, operator: StaffUser) {
  // The id is random, so that no display applies a cursor that it saved during an earlier run.
  const unit = await admin.createUnit({
    org_id: CLINIC_ORG_ID,
    name: seed.name,
    city: seed.city,
    timezone: Intl.DateTimeFormat().resolvedOptions().timeZone,
  });
  const servicePoints = await admin.writeDocuments(
    'servicePoints',
    seed.servicePoints.map((fields) => ({ org_id: unit.org_id, unit_id: unit.id, active: true, ...fields })),
  );
  await seedTickets(admin, seed, unit, servicePoints, operator);
  return { unit, servicePoints };
}

/** Seeds a clinic with two units and a login for each role, and an organisation with no units. */
export async function seedSampleClinic(admin: EmulatorAdmin): Promise<void> {
  const createUser = (login: keyof typeof SAMPLE_LOGINS) =>
    admin.createStaffUser({ ...SAMPLE_LOGINS[login], password: SAMPLE_PASSWORD });
  const [clinicOwner, operator, emptyOwner] = await Promise.all([
    createUser('admin'),
    createUser('operator'),
    createUser('empty'),
    createUser('display'),
  ]);
  await admin.writeDocuments('organisations', [
    {
      id: CLINIC_ORG_ID,
      org_id: CLINIC_ORG_ID,
      name: 'Riverside Health',
      owner_id: clinicOwner.id,
      created_at: Date.now(),
    },
    { id: EMPTY_ORG_ID, org_id: EMPTY_ORG_ID, name: 'New Practice', owner_id: emptyOwner.id, created_at: Date.now() },
  ]);

  const [{ unit, servicePoints }] = await Promise.all([
    seedUnit(admin, MAIN_UNIT, operator),
    seedUnit(admin, SECOND_UNIT, operator),
  ]);
  await admin.writeDocuments(
    'staffPreferences',
    [operator, clinicOwner].map(({ id }, index) => ({
      id,
      org_id: CLINIC_ORG_ID,
      unit_id: unit.id,
      service_point_id: servicePoints[index]?.id,
    })),
  );
}

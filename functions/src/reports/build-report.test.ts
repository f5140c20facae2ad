import { HOUR_MS, MINUTE_MS } from '@/domain/unit-time';

import { buildReport, listReportDays, reportTicketSchema } from './build-report';

const SERVICE_POINTS = [
  { id: 'room-10', label: 'Room 10' },
  { id: 'room-2', label: 'Room 2' },
  { id: 'unused', label: 'Room 3' },
];

/** `called`, `started` and `closed` are offsets in minutes from `createdAt`. */
function buildTicket(createdAt, status, { called, started, closed, ...fields } = {}) {
  const createdAtMs = Date.parse(createdAt);
  const getTimeMs = (minutes) => (minutes === undefined ? null : createdAtMs + minutes * MINUTE_MS);
  return reportTicketSchema.parse({
    status,
    created_at: createdAtMs,
    called_at: getTimeMs(called),
    started_at: getTimeMs(started),
    closed_at: getTimeMs(closed),
    ...fields,
  });
}

function buildTestReport(tickets, { now = '2026-06-10T20:00Z', timezone = 'America/New_York', dayCount = 1 } = {}) {
  const days = listReportDays(Date.parse(now), timezone, dayCount);
  return buildReport({ days, timezone, tickets, servicePoints: SERVICE_POINTS });
}

function getArrivalsByHour(report) {
  const nonEmptyHours = report.hours.filter((figures) => figures.arrival_count > 0);
  return Object.fromEntries(nonEmptyHours.map((figures) => [figures.hour, figures.arrival_count]));
}

describe('a day in New York', () => {
  const inRoom2 = { service_point_id: 'room-2' };
  const inRoom10 = { service_point_id: 'room-10' };
  const report = buildTestReport([
    buildTicket('2026-06-10T09:00-04:00', 'done', { called: 10, started: 12, closed: 20, ...inRoom2 }),
    buildTicket('2026-06-10T09:59-04:00', 'done', { called: 20, started: 21, closed: 25, ...inRoom2 }),
    buildTicket('2026-06-10T10:00-04:00', 'no_show', { called: 45, closed: 50, ...inRoom10 }),
    buildTicket('2026-06-10T10:30-04:00', 'cancelled', { closed: 90, service_point_id: 'unused' }),
    buildTicket('2026-06-10T11:00-04:00', 'done', {
      called: 5,
      started: 6,
      closed: 21,
      previous_ticket_id: 'the-no-show',
      ...inRoom10,
    }),
    buildTicket('2026-06-10T15:00-04:00', 'in_service', { called: 15, started: 16, ...inRoom2 }),
    buildTicket('2026-06-10T15:30-04:00', 'waiting'),
  ]);

  test('counts tickets by outcome', () => {
    expect(report.total).toMatchObject({ served_count: 3, no_show_count: 1, cancelled_count: 1 });
  });

  test('does not count a requeued ticket as an arrival', () => {
    expect(report.total.arrival_count).toBe(6);
  });

  test('measures the wait of every called ticket', () => {
    // (10 + 20 + 45 + 5 + 15) / 5
    expect(report.total).toMatchObject({ average_wait_ms: 19 * MINUTE_MS, longest_wait_ms: 45 * MINUTE_MS });
  });

  test('measures the service of finished tickets only', () => {
    // (8 + 4 + 15) / 3
    expect(report.total.average_service_ms).toBe(9 * MINUTE_MS);
  });

  test('groups arrivals by local hour', () => {
    expect(getArrivalsByHour(report)).toEqual({ 9: 2, 10: 2, 15: 2 });
  });

  test('lists the service points that called a ticket, in natural order', () => {
    expect(report.service_points).toMatchObject([
      { label: 'Room 2', served_count: 2, no_show_count: 0, average_service_ms: 6 * MINUTE_MS },
      { label: 'Room 10', served_count: 1, no_show_count: 1, average_service_ms: 15 * MINUTE_MS },
    ]);
  });
});

test('a period without tickets has zero counts and no durations', () => {
  expect(buildTestReport([]).total).toEqual({
    arrival_count: 0,
    served_count: 0,
    no_show_count: 0,
    cancelled_count: 0,
    average_wait_ms: null,
    longest_wait_ms: null,
    average_service_ms: null,
  });
});

test('a ticket served after midnight counts on the local day it was created', () => {
  const tickets = [buildTicket('2026-06-09T23:55-04:00', 'done', { called: 10, started: 11, closed: 20 })];

  expect(buildTestReport(tickets, { dayCount: 2 }).days).toMatchObject([
    { date: '2026-06-09', served_count: 1 },
    { date: '2026-06-10', served_count: 0 },
  ]);
});

test('groups by local hour in a time zone with a 30-minute offset', () => {
  const tickets = [buildTicket('2026-06-10T03:29Z', 'waiting'), buildTicket('2026-06-10T03:30Z', 'waiting')];

  const report = buildTestReport(tickets, { now: '2026-06-10T12:00Z', timezone: 'Asia/Kolkata' });

  expect(getArrivalsByHour(report)).toEqual({ 8: 1, 9: 1 });
});

describe('daylight saving in New York', () => {
  test.each([
    ['2026-03-08', 23],
    ['2026-11-01', 25],
  ])('%s lasts %d hours', (date, expectedHours) => {
    const [day] = listReportDays(Date.parse(`${date}T18:00Z`), 'America/New_York', 1);

    expect(day.endMs - day.startMs).toBe(expectedHours * HOUR_MS);
  });

  test('7 days that span the change start at local midnight', () => {
    const [firstDay] = listReportDays(Date.parse('2026-03-10T18:00Z'), 'America/New_York', 7);

    expect(firstDay).toMatchObject({ date: '2026-03-04', startMs: Date.parse('2026-03-04T05:00Z') });
  });

  test('both occurrences of the repeated hour count in that hour', () => {
    const tickets = ['01:30-04:00', '01:30-05:00', '23:30-05:00'].map((time) =>
      buildTicket(`2026-11-01T${time}`, 'waiting'),
    );

    expect(getArrivalsByHour(buildTestReport(tickets, { now: '2026-11-02T04:45Z' }))).toEqual({ 1: 2, 23: 1 });
  });

  test('a wait across the skipped hour is the elapsed time', () => {
    const ticket = buildTicket('2026-03-08T01:50-05:00', 'called', { called_at: Date.parse('2026-03-08T03:10-04:00') });

    expect(buildTestReport([ticket], { now: '2026-03-08T18:00Z' }).total.average_wait_ms).toBe(20 * MINUTE_MS);
  });
});

import { createHash } from 'node:crypto';

import moment from 'moment-timezone';

import { buildDocument, type CallEvent, type ServicePoint, type Ticket, type Unit } from '@/domain/documents';
import { formatAutomaticCode } from '@/domain/ticket-code';
import { getLocalDate, getStartOfOffsetDayMs, HOUR_MS, MINUTE_MS } from '@/domain/unit-time';

interface TicketHistoryOptions {
  unit: Unit;
  servicePoints: ServicePoint[];
  operatorId: string;
  nowMs: number;
  /** Includes today. */
  dayCount: number;
  /** The weekly average: weekdays have more and weekends fewer. */
  ticketsPerDay: number;
}

/** One simulated ticket. A cancelled one has no calls, and a no-show has no service. */
interface Visit {
  status: 'done' | 'no_show' | 'cancelled';
  servicePoint: ServicePoint | null;
  arrivalMs: number;
  callTimesMs: number[];
  startMs: number | null;
  closeMs: number;
}

const OPENING_HOUR = 8;
/** Hours after opening, each repeated in proportion to its arrivals. */
const ARRIVAL_HOUR_OFFSETS = [2, 4, 5, 4, 2, 2, 3, 3, 2, 1].flatMap((weight, hour) => Array<number>(weight).fill(hour));
/** From Sunday to Saturday. The mean is 1. */
const WEEKDAY_FACTORS = [0.6, 1.25, 1.1, 1, 1.1, 1.15, 0.8];
const MIN_TODAY_TICKET_COUNT = 8;

const FIRST_NAMES = ['Ana', 'Bruno', 'Chloé', 'David', 'Elena', 'Farid', 'Hana', 'Inês', 'João', 'Kofi', 'Mei', 'Omar'];
const LAST_NAMES = ['Almeida', 'Bianchi', 'Costa', 'Dubois', 'García', 'Haddad', 'Mensah', 'Novak', 'Patel', 'Tanaka'];

type Random = () => number;

/** Returns a generator of numbers in [0, 1) that depends only on `seed`. */
function createRandom(seed: string): Random {
  let drawCount = 0;
  return () => createHash('sha256').update(`${seed}:${drawCount++}`).digest().readUInt32BE() / 2 ** 32;
}

function pickItem<Item>(items: Item[], random: Random): Item {
  return items[Math.floor(random() * items.length)] as Item;
}

/** Simulates a whole day, in which the service point that is free first takes the next arrival. */
function simulateDay(dayStartMs: number, options: TicketHistoryOptions, random: Random): Visit[] {
  const openingTime = moment.tz(dayStartMs, options.unit.timezone).hour(OPENING_HOUR);
  const ticketCount = Math.round(options.ticketsPerDay * (WEEKDAY_FACTORS[openingTime.day()] ?? 1));
  const arrivalTimesMs = Array.from(
    { length: ticketCount },
    () => openingTime.valueOf() + (pickItem(ARRIVAL_HOUR_OFFSETS, random) + random()) * HOUR_MS,
  ).sort((first, second) => first - second);
  const servers = options.servicePoints.map((servicePoint) => ({ servicePoint, freeAtMs: 0 }));
  // A busy day has shorter services, so that the queue is empty by the evening.
  const timeUnitMs = Math.min(MINUTE_MS, (40 * MINUTE_MS * servers.length) / ticketCount);

  return arrivalTimesMs.map((arrivalMs): Visit => {
    const outcomeDraw = random();
    const earliestCallMs = arrivalMs + (2 + 12 * random()) * MINUTE_MS;
    const [server] = servers.sort((first, second) => first.freeAtMs - second.freeAtMs);
    if (outcomeDraw < 0.03 || !server) {
      const closeMs = earliestCallMs;
      return { status: 'cancelled', servicePoint: null, arrivalMs, callTimesMs: [], startMs: null, closeMs };
    }

    const { servicePoint } = server;
    const isNoShow = outcomeDraw < 0.08;
    const recallCount = isNoShow ? 2 : Number(outcomeDraw < 0.2);
    const firstCallMs = Math.max(earliestCallMs, server.freeAtMs + timeUnitMs);
    const callTimesMs = Array.from({ length: recallCount + 1 }, (_unused, index) => firstCallMs + index * timeUnitMs);
    const answerMs = firstCallMs + callTimesMs.length * timeUnitMs;
    const serviceMs = (servicePoint.kind === 'counter' ? 5 : 12) * (0.5 + random()) * timeUnitMs;
    server.freeAtMs = isNoShow ? answerMs : answerMs + serviceMs;
    const visit = { servicePoint, arrivalMs, callTimesMs, closeMs: server.freeAtMs };
    return isNoShow ? { ...visit, status: 'no_show', startMs: null } : { ...visit, status: 'done', startMs: answerMs };
  });
}

function mapVisitTimes(visit: Visit, mapTime: (timeMs: number) => number): Visit {
  return {
    ...visit,
    arrivalMs: mapTime(visit.arrivalMs),
    callTimesMs: visit.callTimesMs.map(mapTime),
    startMs: visit.startMs === null ? null : mapTime(visit.startMs),
    closeMs: mapTime(visit.closeMs),
  };
}

/** Returns the visits closed an hour before `nowMs`. Early in the day, it moves the first few to before that time. */
function selectTodayVisits(visits: Visit[], dayStartMs: number, nowMs: number): Visit[] {
  const cutoffMs = Math.max(nowMs - HOUR_MS, (dayStartMs + nowMs) / 2);
  const firstOpenIndex = visits.findIndex((visit) => visit.closeMs > cutoffMs);
  if (firstOpenIndex === -1) return visits;
  if (firstOpenIndex >= MIN_TODAY_TICKET_COUNT) return visits.slice(0, firstOpenIndex);

  const firstVisits = visits.slice(0, MIN_TODAY_TICKET_COUNT);
  const startMs = Math.min(...firstVisits.map((visit) => visit.arrivalMs));
  const endMs = Math.max(...firstVisits.map((visit) => visit.closeMs));
  const scale = Math.min(1, (cutoffMs - dayStartMs) / (endMs - startMs));
  return firstVisits.map((visit) => mapVisitTimes(visit, (timeMs) => cutoffMs - (endMs - timeMs) * scale));
}

function buildDayDocuments(dayIndex: number, options: TicketHistoryOptions) {
  const { unit, nowMs, dayCount, operatorId } = options;
  const dayOffset = dayIndex + 1 - dayCount;
  const dayStartMs = getStartOfOffsetDayMs(nowMs, unit.timezone, dayOffset);
  const date = getLocalDate(dayStartMs, unit.timezone);
  const random = createRandom(date);
  const dayVisits = simulateDay(dayStartMs, options, random);
  const visits = dayOffset === 0 ? selectTodayVisits(dayVisits, dayStartMs, nowMs) : dayVisits;
  const unitKeys = { org_id: unit.org_id, unit_id: unit.id };

  return visits.map((fractionalVisit, index) => {
    const { servicePoint, ...visit } = mapVisitTimes(fractionalVisit, Math.round);
    const code = formatAutomaticCode('A', index + 1);
    const ticket = buildDocument('tickets', {
      ...unitKeys,
      id: `${unit.id}-${date}-${code}`,
      code,
      customer_name: random() < 0.1 ? null : `${pickItem(FIRST_NAMES, random)} ${pickItem(LAST_NAMES, random)}`,
      status: visit.status,
      position: visit.arrivalMs,
      created_at: visit.arrivalMs,
      called_at: visit.callTimesMs.at(0),
      last_called_at: visit.callTimesMs.at(-1),
      started_at: visit.startMs,
      closed_at: visit.closeMs,
      service_point_id: servicePoint?.id,
      call_count: visit.callTimesMs.length,
    });
    const calls = visit.callTimesMs.map((timeMs, callIndex) => ({
      ...unitKeys,
      id: `${ticket.id}-call-${callIndex + 1}`,
      ticket_id: ticket.id,
      ticket_code: code,
      customer_name: ticket.customer_name,
      service_point_id: servicePoint?.id,
      service_point_label: servicePoint?.label,
      created_at: timeMs,
      announced_by: operatorId,
      call_count: callIndex + 1,
    }));
    return { ticket, calls };
  });
}

/**
 * Returns closed tickets and their calls for the last `dayCount` days, the same for the same options. Codes start at
 * A01 each day, and `sequence` runs from 1 to `callEvents.length` in time order.
 */
export function buildTicketHistory(options: TicketHistoryOptions): { tickets: Ticket[]; callEvents: CallEvent[] } {
  const documents = Array.from({ length: options.dayCount }, (_unused, dayIndex) =>
    buildDayDocuments(dayIndex, options),
  ).flat();
  return {
    tickets: documents.map(({ ticket }) => ticket),
    callEvents: documents
      .flatMap(({ calls }) => calls)
      .sort((first, second) => first.created_at - second.created_at)
      .map((call, index) => buildDocument('callEvents', { ...call, sequence: index + 1 })),
  };
}

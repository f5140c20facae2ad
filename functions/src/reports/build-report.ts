import moment from 'moment-timezone';
import type { z } from 'zod';

import type { Figures, Report } from '@/domain/callables/reports';
import { documentSchemas, type ServicePoint } from '@/domain/documents';
import { compareLabels } from '@/domain/text';
import { getLocalDate, getStartOfOffsetDayMs } from '@/domain/unit-time';

/** The ticket fields that a report reads. The customer's name is not one of them. */
export const reportTicketSchema = documentSchemas.tickets.pick({
  status: true,
  created_at: true,
  called_at: true,
  started_at: true,
  closed_at: true,
  service_point_id: true,
  previous_ticket_id: true,
});
type ReportTicket = z.output<typeof reportTicketSchema>;

interface ReportDay {
  date: string;
  startMs: number;
  /** Exclusive. */
  endMs: number;
}

interface ReportInput {
  days: ReportDay[];
  timezone: string;
  /** The tickets created during `days`. */
  tickets: ReportTicket[];
  servicePoints: Pick<ServicePoint, 'id' | 'label'>[];
}

const HOURS = Array.from({ length: 24 }, (_unused, hour) => hour);

/** Returns the `dayCount` local days that end with the one containing `nowMs`, oldest first. */
export function listReportDays(nowMs: number, timezone: string, dayCount: number): ReportDay[] {
  return Array.from({ length: dayCount }, (_unused, dayIndex) => {
    const dayOffset = dayIndex + 1 - dayCount;
    const startMs = getStartOfOffsetDayMs(nowMs, timezone, dayOffset);
    const endMs = getStartOfOffsetDayMs(nowMs, timezone, dayOffset + 1);
    return { date: getLocalDate(startMs, timezone), startMs, endMs };
  });
}

function listDurationsMs(
  tickets: ReportTicket[],
  startField: 'created_at' | 'started_at',
  endField: 'called_at' | 'closed_at',
) {
  return tickets.flatMap(({ [startField]: startMs, [endField]: endMs }) =>
    startMs === null || endMs === null ? [] : endMs - startMs,
  );
}

function getAverage(values: number[]): number | null {
  return values.length === 0 ? null : Math.round(values.reduce((sum, value) => sum + value) / values.length);
}

function getMaximum(values: number[]): number | null {
  return values.length === 0 ? null : values.reduce((maximum, value) => Math.max(maximum, value));
}

function computeFigures(tickets: ReportTicket[]): Figures {
  const servedTickets = tickets.filter((ticket) => ticket.status === 'done');
  const waitsMs = listDurationsMs(tickets, 'created_at', 'called_at');
  return {
    arrival_count: tickets.filter((ticket) => ticket.previous_ticket_id === null).length,
    served_count: servedTickets.length,
    no_show_count: tickets.filter((ticket) => ticket.status === 'no_show').length,
    cancelled_count: tickets.filter((ticket) => ticket.status === 'cancelled').length,
    average_wait_ms: getAverage(waitsMs),
    longest_wait_ms: getMaximum(waitsMs),
    average_service_ms: getAverage(listDurationsMs(servedTickets, 'started_at', 'closed_at')),
  };
}

/** Returns the figures of `tickets`. A ticket counts in the local day and hour of its `created_at`. */
export function buildReport({ days, timezone, tickets, servicePoints }: ReportInput): Report {
  const localHours = tickets.map((ticket) => moment.tz(ticket.created_at, timezone).hour());
  // The `service_point_id` of a ticket that was never called is only an assignment.
  const calledTickets = tickets.filter((ticket) => ticket.called_at !== null);
  const callingServicePointIds = new Set(calledTickets.map((ticket) => ticket.service_point_id));
  return {
    total: computeFigures(tickets),
    days: days.map(({ date, startMs, endMs }) => ({
      date,
      ...computeFigures(tickets.filter((ticket) => ticket.created_at >= startMs && ticket.created_at < endMs)),
    })),
    hours: HOURS.map((hour) => ({
      hour,
      ...computeFigures(tickets.filter((_ticket, index) => localHours[index] === hour)),
    })),
    service_points: servicePoints
      .filter(({ id }) => callingServicePointIds.has(id))
      .sort((first, second) => compareLabels(first.label, second.label))
      .map(({ id, label }) => ({
        id,
        label,
        ...computeFigures(calledTickets.filter((ticket) => ticket.service_point_id === id)),
      })),
  };
}

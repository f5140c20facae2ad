import type { CallEvent, Ticket, TicketStatus } from '@/domain/documents';
import type { Translate } from '@/i18n';
import type { ColorName } from '@/theme';

export const STATUS_COLORS: Record<TicketStatus, ColorName> = {
  waiting: 'link',
  called: 'accent',
  in_service: 'accent',
  done: 'success',
  no_show: 'warning',
  cancelled: 'textSecondary',
};

export interface TimelineEntry {
  timeMs: number;
  text: string;
  color: ColorName;
}

interface TimelineInput {
  ticket: Ticket;
  /** The ticket's calls, in any order. */
  callEvents: CallEvent[];
  /** The tickets that were created by requeueing `ticket`. */
  requeuedTickets: Ticket[];
}

/** Returns what happened to the ticket, oldest first. */
export function buildTimeline({ ticket, callEvents, requeuedTickets }: TimelineInput, t: Translate): TimelineEntry[] {
  const buildEntry = (timeMs: number | null, text: string, color: ColorName = 'textSecondary'): TimelineEntry[] =>
    timeMs === null ? [] : [{ timeMs, text, color }];
  const entries = [
    buildEntry(
      ticket.created_at,
      t(ticket.previous_ticket_id ? 'history.timeline.requeued' : 'history.timeline.arrived'),
    ),
    ...callEvents.map(({ created_at, call_count, service_point_label: room }) => {
      const key = call_count > 1 ? 'history.timeline.recalled' : 'history.timeline.called';
      return buildEntry(created_at, t(key, { room }), STATUS_COLORS.called);
    }),
    buildEntry(ticket.started_at, t('history.timeline.started')),
    buildEntry(ticket.closed_at, t(`history.status.${ticket.status}`), STATUS_COLORS[ticket.status]),
    ...requeuedTickets.map(({ created_at }) =>
      buildEntry(created_at, t('history.timeline.requeued'), STATUS_COLORS.waiting),
    ),
  ];
  return entries.flat().sort((first, second) => first.timeMs - second.timeMs);
}

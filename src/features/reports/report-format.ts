import type { Report } from '@/domain/callables/reports';
import { formatWaitMinutes } from '@/features/queue/format-wait-minutes';
import type { Translate } from '@/i18n';

const MIN_CHART_HOUR_COUNT = 8;

/** Formats as "45 s", "14 min" or "1 h 5 min", and null as a dash. */
export function formatDuration(durationMs: number | null, t: Translate): string {
  if (durationMs === null) return '–';
  const seconds = Math.round(durationMs / 1000);
  if (seconds < 60) return t('common.seconds', { value: seconds });
  return formatWaitMinutes(Math.round(seconds / 60), t);
}

/** Formats as "09:00". */
export function formatHour(hour: number): string {
  return `${String(hour).padStart(2, '0')}:00`;
}

/** Returns `hours` from the first arrival to the last, extended to at least 8 hours. */
export function selectChartHours(hours: Report['hours']): Report['hours'] {
  const arrivalHours = hours.filter((figures) => figures.arrival_count > 0).map((figures) => figures.hour);
  if (arrivalHours.length === 0) return [];
  const startIndex = Math.min(...arrivalHours, hours.length - MIN_CHART_HOUR_COUNT);
  return hours.slice(startIndex, Math.max(Math.max(...arrivalHours) + 1, startIndex + MIN_CHART_HOUR_COUNT));
}

/** A ticket that is requeued and still waiting appears in no figure. */
export function isReportEmpty({ total }: Report): boolean {
  return total.arrival_count === 0 && total.cancelled_count === 0 && total.average_wait_ms === null;
}

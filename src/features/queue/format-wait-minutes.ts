import type { Translate } from '@/i18n';

/** Formats as "24 min" or "2 h 5 min". */
export function formatWaitMinutes(minutes: number, t: Translate): string {
  if (minutes < 60) return t('common.minutes', { value: minutes });
  return t('queue.duration.hours', { hours: Math.floor(minutes / 60), minutes: minutes % 60 });
}

import moment from 'moment-timezone';
// ar-ly is standard Arabic with Western digits, which match the digits of ticket codes.
import 'moment/locale/ar-ly';
import 'moment/locale/es';
import 'moment/locale/fr';
import 'moment/locale/it';
import 'moment/locale/pt-br';

import type { Language } from '@/domain/languages';

const MOMENT_LOCALES: Record<Language, string> = {
  en: 'en',
  es: 'es',
  'pt-BR': 'pt-br',
  fr: 'fr',
  it: 'it',
  ar: 'ar-ly',
};

// Importing a locale makes it moment's default.
moment.locale('en');

export function getLocalMoment(timeMs: number, timezone: string, language: Language): moment.Moment {
  return moment.tz(timeMs, timezone).locale(MOMENT_LOCALES[language]);
}

/** Formats as "10:42". */
export function formatClockTime(timeMs: number, timezone: string): string {
  return moment.tz(timeMs, timezone).format('HH:mm');
}

/** Formats as "Tue 12 Jan". */
export function formatShortDate(timeMs: number, timezone: string, language: Language): string {
  return getLocalMoment(timeMs, timezone, language).format('ddd D MMM');
}

/** Formats as "3 hours ago". A time after `nowMs` counts as `nowMs`. */
export function formatTimeAgo(timeMs: number, nowMs: number, language: Language): string {
  return moment(Math.min(timeMs, nowMs)).locale(MOMENT_LOCALES[language]).from(nowMs);
}

/** Formats as "9:41". */
export function formatMinutesAndSeconds(durationMs: number): string {
  const totalSeconds = Math.max(0, Math.floor(durationMs / 1000));
  return `${Math.floor(totalSeconds / 60)}:${String(totalSeconds % 60).padStart(2, '0')}`;
}

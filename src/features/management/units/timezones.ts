import moment from 'moment-timezone';

import { foldText } from '@/domain/text';

/** Formats "America/Sao_Paulo" as "America / Sao Paulo". */
export function formatTimezone(timezone: string): string {
  return timezone.replace(/_/g, ' ').replace(/\//g, ' / ');
}

/** Formats the offset at `nowMs` as "UTC+01:00". */
export function formatUtcOffset(timezone: string, nowMs: number): string {
  return `UTC${moment.tz(nowMs, timezone).format('Z')}`;
}

/** The zones that belong to a country. The full list also has obsolete aliases and sign-inverted `Etc` zones. */
function listCountryTimezones(): string[] {
  return moment.tz
    .countries()
    .flatMap((country) => moment.tz.zonesForCountry(country))
    .sort();
}

/** Returns the zones that contain every word of `searchText`, with `pinnedTimezones` first. */
export function searchTimezones(searchText: string, pinnedTimezones: string[]): string[] {
  const words = foldText(searchText).split(/[\s/_]+/);
  return [...new Set([...pinnedTimezones, ...listCountryTimezones(), 'UTC'])].filter((timezone) =>
    words.every((word) => timezone.toLowerCase().includes(word)),
  );
}

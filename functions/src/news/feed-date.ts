import moment from 'moment';

import type { Language } from '@/domain/languages';
import { foldText, normalizeText } from '@/domain/text';

/** The part of an RFC 822 date after the weekday: day, month name, then year, time and zone. */
const RFC_822_PATTERN = /(\d{1,2}) (\p{L}{3,})\.? (\d{2,4} \d{1,2}:\d{2}.*)/u;

function listMonthNames(language: Language): string[] {
  const { format } = new Intl.DateTimeFormat(language, { month: 'long', timeZone: 'UTC' });
  return Array.from({ length: 12 }, (_unused, monthIndex) => foldText(format(Date.UTC(2000, monthIndex))));
}

/**
 * Returns a parser of ISO 8601 and RFC 822 dates to epoch milliseconds, or NaN. Some publishers translate the month
 * of an RFC 822 date, so it may be in English or in `language`.
 */
export function createFeedDateParser(language: Language): (text: string) => number {
  const englishMonthNames = listMonthNames('en');
  const monthNames = [...englishMonthNames, ...listMonthNames(language)];

  return function parseFeedDate(text) {
    const [, day, month, yearAndTime] = RFC_822_PATTERN.exec(normalizeText(text)) ?? [];
    if (!month) return moment.utc(text, moment.ISO_8601).valueOf();
    const monthPrefix = foldText(month);
    const nameIndex = monthNames.findIndex((name) => name.startsWith(monthPrefix));
    return nameIndex === -1 ? NaN : Date.parse(`${day} ${englishMonthNames[nameIndex % 12]} ${yearAndTime}`);
  };
}

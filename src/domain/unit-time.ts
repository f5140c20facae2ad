import moment from 'moment-timezone';

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

export function isValidTimezone(timezone: string): boolean {
  return moment.tz.zone(timezone) !== null;
}

/** Returns the first instant of the local day that contains `nowMs`. */
export function getStartOfDayMs(nowMs: number, timezone: string): number {
  return getStartOfOffsetDayMs(nowMs, timezone, 0);
}

/** Returns the first instant of the local day `dayOffset` calendar days from the one that contains `nowMs`. */
export function getStartOfOffsetDayMs(nowMs: number, timezone: string, dayOffset: number): number {
  // Adds to the date alone: with a time of day, the result can fall in a skipped or repeated hour at midnight.
  const date = moment.utc(getLocalDate(nowMs, timezone), moment.ISO_8601, 'en').add(dayOffset, 'days');
  return moment.tz([date.year(), date.month(), date.date()], timezone).valueOf();
}

/** Returns the local date as YYYY-MM-DD. */
export function getLocalDate(nowMs: number, timezone: string): string {
  return moment.tz(nowMs, timezone).locale('en').format('YYYY-MM-DD');
}

/** Returns the whole minutes from `startMs` to `nowMs`, and 0 if `startMs` is later. */
export function getElapsedMinutes(startMs: number, nowMs: number): number {
  return Math.max(0, moment(nowMs).diff(startMs, 'minutes'));
}

import { getElapsedMinutes, getLocalDate, getStartOfDayMs, getStartOfOffsetDayMs, HOUR_MS } from './unit-time';

test('starts the day at midnight in the given time zone', () => {
  const startMs = getStartOfDayMs(Date.parse('2027-01-12T01:00:00Z'), 'America/Sao_Paulo');
  expect(startMs).toBe(Date.parse('2027-01-11T03:00:00Z'));
});

test('starts the day at 01:00 where daylight saving skips midnight', () => {
  const startMs = getStartOfDayMs(Date.parse('2018-11-04T15:00:00Z'), 'America/Sao_Paulo');
  expect(startMs).toBe(Date.parse('2018-11-04T03:00:00Z'));
});

test('starts the day at the first midnight where daylight saving repeats it', () => {
  const startMs = getStartOfDayMs(Date.parse('2026-10-26T00:30:00Z'), 'Atlantic/Azores');
  expect(startMs).toBe(Date.parse('2026-10-25T00:00:00Z'));
});

test('finds the previous day when daylight saving skipped the current time of day on it', () => {
  const startMs = getStartOfOffsetDayMs(Date.parse('2026-03-30T00:30:00Z'), 'America/Nuuk', -1);
  expect(startMs).toBe(Date.parse('2026-03-28T02:00:00Z'));
});

test('gives a daylight-saving day 23 hours', () => {
  const nowMs = Date.parse('2027-03-28T12:00:00Z');
  const durationMs = getStartOfOffsetDayMs(nowMs, 'Europe/Lisbon', 1) - getStartOfDayMs(nowMs, 'Europe/Lisbon');
  expect(durationMs).toBe(23 * HOUR_MS);
});

test('formats the local date', () => {
  expect(getLocalDate(Date.parse('2027-01-11T20:00:00Z'), 'Asia/Tokyo')).toBe('2027-01-12');
});

test('rounds elapsed minutes down', () => {
  expect(getElapsedMinutes(0, 119_999)).toBe(1);
});

test('clamps elapsed minutes at zero', () => {
  expect(getElapsedMinutes(120_000, 0)).toBe(0);
});

import { getLocale } from '@/i18n';

import { formatDuration, selectChartHours } from './report-format';

test.each([
  [null, '–'],
  [45_000, '45 s'],
  [59_600, '1 min'],
  [870_000, '15 min'],
  [3_590_000, '1 h 0 min'],
  [7_500_000, '2 h 5 min'],
])('formats %s ms as "%s"', (durationMs, expected) => {
  expect(formatDuration(durationMs, getLocale('en').t)).toBe(expected);
});

test.each([
  [[8, 17], 8, 17],
  [[9], 9, 16],
  [[22], 16, 23],
  [[0, 23], 0, 23],
])('arrivals in the hours %j chart the hours %d to %d', (arrivalHours, expectedFirstHour, expectedLastHour) => {
  const hours = Array.from({ length: 24 }, (_unused, hour) => ({
    hour,
    arrival_count: Number(arrivalHours.includes(hour)),
  }));

  const chartHours = selectChartHours(hours).map((figures) => figures.hour);

  expect([chartHours.at(0), chartHours.at(-1)]).toEqual([expectedFirstHour, expectedLastHour]);
});

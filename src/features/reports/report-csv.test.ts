import Papa from 'papaparse';

import { getLocale } from '@/i18n';

import { buildReportCsv } from './report-csv';

const FIGURES = {
  arrival_count: 12,
  served_count: 9,
  no_show_count: 2,
  cancelled_count: 1,
  average_wait_ms: 450_000,
  longest_wait_ms: 1_200_000,
  average_service_ms: null,
};

function buildFile({ label = 'Room 01', unitName = 'Riverside', dates = ['2026-06-10'], languageTag = 'en-GB' } = {}) {
  const report = {
    total: FIGURES,
    days: dates.map((date) => ({ ...FIGURES, date })),
    hours: [{ ...FIGURES, hour: 9 }],
    service_points: [{ ...FIGURES, id: 'room-1', label }],
  };
  return buildReportCsv(report, { unitName, t: getLocale('en').t, languageTag });
}

const readServicePointLabel = (file) => Papa.parse(file.content).data[2][1];

test('writes one row for the total and for each service point, day and hour', () => {
  expect(buildFile().content.slice(1).split('\r\n')).toEqual([
    'Group,Label,Arrivals,Served,No-shows,Cancelled,Average wait (min),Longest wait (min),Average service (min)',
    'Total,Riverside,12,9,2,1,7.5,20.0,',
    'Room or counter,Room 01,12,9,2,1,7.5,20.0,',
    'Day,2026-06-10,12,9,2,1,7.5,20.0,',
    'Hour,09:00,12,9,2,1,7.5,20.0,',
  ]);
});

test('starts with a byte order mark', () => {
  expect(buildFile().content[0]).toBe('\uFEFF');
});

test('uses semicolons and decimal commas in a region with a decimal comma', () => {
  expect(buildFile({ languageTag: 'fr-FR' }).content).toContain('Total;Riverside;12;9;2;1;7,5;20,0;');
});

test.each(['=1+1', '+1', '-1', '@SUM(A1)'])('keeps the label %s as text', (label) => {
  expect(readServicePointLabel(buildFile({ label }))).toBe(`'${label}`);
});

test('keeps a label with separators and quotes in one cell', () => {
  expect(readServicePointLabel(buildFile({ label: 'Sala "São João", 2; piso' }))).toBe('Sala "São João", 2; piso');
});

test.each([
  ['Clínica São João / Norte', ['2026-06-10'], 'beckon-clinica-sao-joao-norte-2026-06-10.csv'],
  ['../', ['2026-06-09', '2026-06-10'], 'beckon-2026-06-09-2026-06-10.csv'],
])('names the file for the unit %j and the dates %j', (unitName, dates, expectedName) => {
  expect(buildFile({ unitName, dates }).name).toBe(expectedName);
});

import { searchTickets } from './ticket-search';

const TICKETS = [
  { code: 'A05', customer_name: 'João Ávila' },
  { code: 'A06', customer_name: 'Siobhán O’Brien' },
  { code: '047', customer_name: null },
  { code: 'B1', customer_name: 'Łukasz Søndergård' },
  { code: 'B2', customer_name: 'أَحمد علي' },
];

test.each([
  ['JOAO', ['A05']],
  ['avila jo', ['A05']],
  ['joao-avila', ['A05']],
  ["o'brien", ['A06']],
  ['lukasz sondergard', ['B1']],
  ['احمد', ['B2']],
  ['a-05', ['A05']],
  ['a0', ['A05', 'A06']],
  ['٤٧', ['047']],
  ['joao brien', []],
  ['null', []],
])('%j finds %j', (query, expectedCodes) => {
  expect(searchTickets(TICKETS, query).map(({ code }) => code)).toEqual(expectedCodes);
});

test('a blank query returns every ticket', () => {
  expect(searchTickets(TICKETS, '  ')).toBe(TICKETS);
});

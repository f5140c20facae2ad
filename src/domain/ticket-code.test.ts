import { ticketCodeSchema } from './callables/tickets';
import { getNextAutomaticCode } from './ticket-code';

test.each([
  [' xpto-1 ', 'XPTO1'],
  ['047', '047'],
  ['a – 05', 'A05'],
  ['Ａ１', 'A1'],
  ['٠٤٧', '047'],
  ['۴۷', '47'],
  ['ab-cd-ef-gh', 'ABCDEFGH'],
  ['  ', ''],
])('parses the typed code %j as %j', (text, expectedCode) => {
  expect(ticketCodeSchema.parse(text)).toBe(expectedCode);
});

test.each(['ABCDEFGH9', 'A#1', 'A.1', '🎫'])('rejects the typed code %j', (text) => {
  expect(ticketCodeSchema.safeParse(text).success).toBe(false);
});

function getNextCode(counter, { counterDate = '2027-01-10', openCodes = [] } = {}) {
  const state = { code_counter: counter, code_counter_date: counterDate };
  return getNextAutomaticCode({ prefix: 'A', state, localDate: '2027-01-10', openCodes: new Set(openCodes) }).code;
}

test.each([
  [0, 'A01'],
  [98, 'A99'],
  [99, 'A100'],
])('follows counter %i with %s', (counter, expectedCode) => {
  expect(getNextCode(counter)).toBe(expectedCode);
});

test('restarts the counter on another date', () => {
  expect(getNextCode(57, { counterDate: '2027-01-09' })).toBe('A01');
});

test('skips open codes', () => {
  expect(getNextCode(4, { openCodes: ['A05', 'A06', 'A08'] })).toBe('A07');
});

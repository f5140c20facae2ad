import { KEYBOARD_ROWS } from './keyboard-layouts';

test('has a key for every visible ASCII character', () => {
  const expectedCharacters = Array.from({ length: 94 }, (_value, index) => String.fromCharCode(33 + index));

  expect(new Set(Object.values(KEYBOARD_ROWS).flat().join(''))).toEqual(new Set(expectedCharacters));
});

test.each(Object.entries(KEYBOARD_ROWS))('%s has four rows of ten keys', (_layout, rows) => {
  expect(rows.map((row) => row.length)).toEqual([10, 10, 10, 10]);
});

import { suggestNextLabel } from './suggest-label';

test.each([
  [['Room 01', 'Room 02'], 'Room 03'],
  [['Room 10', 'Room 9'], 'Room 11'],
  [['Room 09', 'X-ray'], 'Room 10'],
  [['X-ray'], ''],
])('continues %j with "%s"', (labels, expected) => {
  expect(suggestNextLabel(labels)).toBe(expected);
});

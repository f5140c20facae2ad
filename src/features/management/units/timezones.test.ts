import { searchTimezones } from './timezones';

test.each([
  [' são  paulo', 'America/Sao_Paulo'],
  ['america/new_york', 'America/New_York'],
  ['utc', 'UTC'],
])('finds "%s"', (searchText, expected) => {
  expect(searchTimezones(searchText, [])).toEqual([expected]);
});

test('lists a pinned zone first and once', () => {
  const timezones = searchTimezones('', ['Europe/Lisbon']);

  expect(timezones.lastIndexOf('Europe/Lisbon')).toBe(0);
});

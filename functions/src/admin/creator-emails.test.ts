import { isListedCreator } from './creator-emails';

test.each([
  ['an empty list', '', false],
  ['a wildcard', '*', true],
  ['a list with spaces and capitals', 'lee@clinic.org , Sam@Clinic.org', true],
  ['a list of other addresses', 'lee@clinic.org,', false],
  ['a longer address that contains it', 'isam@clinic.org', false],
  ['a partial wildcard', '*@clinic.org', false],
])('matches sam@clinic.org against %s', (_description, creatorEmails, expected) => {
  expect(isListedCreator('sam@clinic.org', creatorEmails)).toBe(expected);
});

import { resolveLanguage } from './languages';

test.each([
  [['pt-PT'], 'pt-BR'],
  [['AR_eg'], 'ar'],
  [['de-DE', 'fr-CA', 'en'], 'fr'],
  [['ja'], 'en'],
])('resolves %j to %s', (languageTags, expected) => {
  expect(resolveLanguage(languageTags)).toBe(expected);
});

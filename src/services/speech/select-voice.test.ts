import { selectVoice } from './select-voice';

function selectIdentifier(languagesByIdentifier, language, deviceLanguageTags = []) {
  const voices = Object.entries(languagesByIdentifier).map(([identifier, tag]) => ({ identifier, language: tag }));
  return selectVoice(voices, language, deviceLanguageTags)?.identifier;
}

test("prefers the language's own region to the device's", () => {
  expect(selectIdentifier({ joana: 'pt-PT', luciana: 'pt_BR' }, 'pt-BR', ['pt-PT'])).toBe('luciana');
});

test("prefers the device's region for a language without one", () => {
  expect(selectIdentifier({ monica: 'es-ES', paulina: 'es-MX' }, 'es', ['en-US', 'es-MX'])).toBe('paulina');
});

test('uses the default region on a device in another language', () => {
  expect(selectIdentifier({ amelie: 'fr-CA', thomas: 'fr-FR' }, 'fr', ['en-US'])).toBe('thomas');
});

test('uses any region when no preferred one is installed', () => {
  expect(selectIdentifier({ samantha: 'en-US', majed: 'ar-001' }, 'ar')).toBe('majed');
});

test("prefers the engine's default voice of a locale", () => {
  expect(selectIdentifier({ 'it-it-x-itb-local': 'it-IT', 'it-IT-language': 'it-IT' }, 'it')).toBe('it-IT-language');
});

test('never selects a network voice', () => {
  expect(selectIdentifier({ 'it-it-x-itb-network': 'it-IT' }, 'it')).toBeUndefined();
});

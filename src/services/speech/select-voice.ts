import { getPrimarySubtag, type Language } from '@/domain/languages';

interface DeviceVoice {
  identifier: string;
  language: string;
}

/** The accent to use when the device's own locales name none for the language. */
const DEFAULT_LOCALES: Record<Language, string> = {
  en: 'en-US',
  es: 'es-ES',
  'pt-BR': 'pt-BR',
  fr: 'fr-FR',
  it: 'it-IT',
  ar: 'ar-SA',
};

function normalizeTag(languageTag: string): string {
  return languageTag.replace(/_/g, '-').toLowerCase();
}

/** Google's engine lists a `-network` variant of each voice, which sends the text to a server and fails offline. */
function isLocalVoice(voice: DeviceVoice): boolean {
  return !voice.identifier.endsWith('-network');
}

/** Google's engine lists the default voice of each locale as `<locale>-language`. */
function isLocaleDefault(voice: DeviceVoice): boolean {
  return voice.identifier.endsWith('-language');
}

/**
 * Returns a voice of `language`, or undefined if the device has none. The region is that of `language` itself,
 * else of `deviceLanguageTags`, else of DEFAULT_LOCALES, else any.
 */
export function selectVoice(
  voices: DeviceVoice[],
  language: Language,
  deviceLanguageTags: string[],
): DeviceVoice | undefined {
  const candidates = voices.filter(
    (voice) => getPrimarySubtag(voice.language) === getPrimarySubtag(language) && isLocalVoice(voice),
  );
  for (const tag of [language, ...deviceLanguageTags, DEFAULT_LOCALES[language]]) {
    const matches = candidates.filter((voice) => normalizeTag(voice.language) === normalizeTag(tag));
    if (matches.length > 0) return matches.find(isLocaleDefault) ?? matches[0];
  }
  return candidates[0];
}

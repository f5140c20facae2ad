export const LANGUAGES = ['en', 'es', 'pt-BR', 'fr', 'it', 'ar'] as const;
export type Language = (typeof LANGUAGES)[number];

export const DEFAULT_LANGUAGE: Language = 'en';

/** Each language's name in that language. */
export const LANGUAGE_NAMES: Record<Language, string> = {
  en: 'English',
  es: 'Español',
  'pt-BR': 'Português (Brasil)',
  fr: 'Français',
  it: 'Italiano',
  ar: 'العربية',
};

/** Returns the lowercase primary subtag of a BCP 47 or POSIX tag: `pt` for `pt-BR` and `pt_BR`. */
export function getPrimarySubtag(languageTag: string): string {
  return languageTag.replace(/[-_].*/, '').toLowerCase();
}

/** Returns the first supported language in `languageTags`, matched by primary subtag. */
export function resolveLanguage(languageTags: readonly string[]): Language {
  for (const tag of languageTags) {
    const match = LANGUAGES.find((language) => getPrimarySubtag(language) === getPrimarySubtag(tag));
    if (match) return match;
  }
  return DEFAULT_LANGUAGE;
}

export function getTextDirection(language: Language): 'ltr' | 'rtl' {
  return language === 'ar' ? 'rtl' : 'ltr';
}

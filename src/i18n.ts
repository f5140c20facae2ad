import { I18n, useMakePlural as buildPluralizer } from 'i18n-js';
import { ar, en, es, fr, it, pt } from 'make-plural';
import { createContext, use } from 'react';

import { AppError } from '@/domain/app-error';
import { DEFAULT_LANGUAGE, getTextDirection, type Language } from '@/domain/languages';
import { messagesByLanguage, type TranslationKey } from '@/locales';

/** `count` selects the plural form. */
type TranslationParams = Record<string, string | number>;
export type Translate = (key: TranslationKey, params?: TranslationParams) => string;

export interface Locale {
  language: Language;
  direction: 'ltr' | 'rtl';
  t: Translate;
}

const PLURAL_RULES = { en, es, 'pt-BR': pt, fr, it, ar } satisfies Record<Language, unknown>;

/** Wraps `text` in Unicode isolates, so that a code or a Latin name keeps its order inside right-to-left text. */
export function isolateText(text: string): string {
  return `\u2068${text}\u2069`;
}

function createLocale(language: Language): Locale {
  const direction = getTextDirection(language);
  const i18n = new I18n(messagesByLanguage, {
    locale: language,
    defaultLocale: DEFAULT_LANGUAGE,
    enableFallback: true,
  });
  i18n.pluralization.register(language, buildPluralizer({ pluralizer: PLURAL_RULES[language] }));
  // One pass: the library's default would also expand a placeholder that appears inside a substituted name.
  i18n.interpolate = (_i18n, message, params) =>
    message.replace(/%\{(\w+)\}/g, (_placeholder, name: string) => {
      const value = String(params[name] ?? '');
      return direction === 'rtl' ? isolateText(value) : value;
    });
  return { language, direction, t: (key, params) => i18n.t(key, params) };
}

const locales = new Map<Language, Locale>();

export function getLocale(language: Language): Locale {
  const locale = locales.get(language) ?? createLocale(language);
  locales.set(language, locale);
  return locale;
}

/** Provided by `LocaleProvider`. Display overrides it with the unit's language. */
export const LocaleContext = createContext(getLocale(DEFAULT_LANGUAGE));

export function useLocale(): Locale {
  return use(LocaleContext);
}

export function getErrorMessage(error: unknown, t: Translate): string {
  const isTranslated = error instanceof AppError && error.reason in messagesByLanguage.en.errors;
  return isTranslated ? t(`errors.${error.reason}`, error.params) : t('errors.unknown');
}

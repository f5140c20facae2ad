import { getLocale } from '@/i18n';

/** English, the longest translation, and the right-to-left one. */
export const DISPLAY_LOCALES = ['en', 'fr', 'ar'].map(getLocale);

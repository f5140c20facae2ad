import { z } from 'zod';
import { useStore } from 'zustand';
import { createStore } from 'zustand/vanilla';

import { LANGUAGES, resolveLanguage, type Language } from '@/domain/languages';
import { readStoredValue, writeStoredValue } from '@/services/key-value-storage';
import { memoizeByServices, useServices } from '@/services/services-context';

const STORAGE_KEY = 'language';

/** The language chosen in Account. Null follows the device. */
export const getLanguageStore = memoizeByServices(({ storage }) => {
  const store = createStore<Language | null>(() => readStoredValue(storage, STORAGE_KEY, z.enum(LANGUAGES)));

  function chooseLanguage(language: Language | null): void {
    store.setState(language, true);
    writeStoredValue(storage, STORAGE_KEY, language);
  }

  return { ...store, chooseLanguage };
});

/** Returns the language of every screen but Display, which follows its unit. */
export function useAppLanguage(): Language {
  const services = useServices();
  return useStore(getLanguageStore(services)) ?? resolveLanguage(services.device.getLanguageTags());
}

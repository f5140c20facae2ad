import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';
import { hideAsync } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, type ReactNode } from 'react';

import { LocaleProvider } from '@/components/locale-provider';
import type { Language } from '@/domain/languages';
import { colors, fontFamilies } from '@/theme';

import { SplashScreen } from './splash-screen';

const FONT_SOURCES = {
  [fontFamilies.regular]: require('@/assets/fonts/AtkinsonHyperlegibleNext-Regular.ttf'),
  [fontFamilies.semibold]: require('@/assets/fonts/AtkinsonHyperlegibleNext-SemiBold.ttf'),
  [fontFamilies.extrabold]: require('@/assets/fonts/AtkinsonHyperlegibleNext-ExtraBold.ttf'),
  ...Ionicons.font,
};

/** Applies the fonts, the system UI and the language. Shows the splash until the fonts have loaded or failed. */
export function AppFrame({ language, children }: { language: Language; children: ReactNode }) {
  const [areFontsLoaded, fontError] = useFonts(FONT_SOURCES);

  useEffect(() => {
    void setBackgroundColorAsync(colors.background);
    void hideAsync();
  }, []);

  return (
    <LocaleProvider language={language}>
      <StatusBar style="light" />
      {areFontsLoaded || fontError ? children : <SplashScreen />}
    </LocaleProvider>
  );
}

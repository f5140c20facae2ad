import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { resolveLanguage } from '@/domain/languages';
import { AppFrame } from '@/features/shell/app-frame';
import { MissingSettingsScreen } from '@/features/shell/missing-settings-screen';
import type { PlatformServices, Services } from '@/services/services';
import { ServicesContext } from '@/services/services-context';

/** Starts the app on `services`. Each entry point calls this once. */
export function registerApp(services: Services): void {
  void preventAutoHideAsync();
  const routes = require.context('./app');
  registerRootComponent(() => (
    <ServicesContext value={services}>
      <ExpoRoot context={routes} />
    </ServicesContext>
  ));
}

/** Starts a single screen that names the build settings in `missingNames`. */
export function registerMissingSettingsApp({ device }: PlatformServices, missingNames: string[]): void {
  registerRootComponent(() => (
    <SafeAreaProvider>
      <AppFrame language={resolveLanguage(device.getLanguageTags())}>
        <MissingSettingsScreen missingNames={missingNames} />
      </AppFrame>
    </SafeAreaProvider>
  ));
}

import Constants from 'expo-constants';
import { Platform } from 'react-native';

import { registerApp, registerMissingSettingsApp } from '@/register-app';
import { createBrowserPlatform } from '@/services/browser/browser-platform';
import { createFirebaseServices } from '@/services/firebase/firebase-services';
import { parseFirebaseSettings } from '@/services/firebase/firebase-settings';
import { createNativePlatform } from '@/services/native/native-platform';

const platform = Platform.OS === 'web' ? createBrowserPlatform() : createNativePlatform();
const firebase = parseFirebaseSettings(Constants.expoConfig?.extra?.firebase);

if ('settings' in firebase) {
  registerApp({ ...platform.services, ...createFirebaseServices(firebase.settings, platform.authPersistence) });
} else {
  registerMissingSettingsApp(platform.services, firebase.missingNames);
}

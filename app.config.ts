import type { ExpoConfig } from 'expo/config';
import { AndroidConfig, withAndroidManifest } from 'expo/config-plugins';

const isTv = process.env.EXPO_TV === '1';
const BACKGROUND_COLOR = '#000000';

/** A Bluetooth remote changes the `navigation` configuration when it sleeps or wakes, which would restart the activity. */
function withNavigationConfigChange(config: ExpoConfig): ExpoConfig {
  return withAndroidManifest(config, (manifestConfig) => {
    const attributes = AndroidConfig.Manifest.getMainActivityOrThrow(manifestConfig.modResults).$;
    const configChanges = new Set(attributes['android:configChanges']?.split('|')).add('navigation');
    attributes['android:configChanges'] = [...configChanges].join('|');
    return manifestConfig;
  });
}

function buildAppConfig(): ExpoConfig {
  const images = './assets/images';
  const applicationId = process.env.APPLICATION_ID ?? 'app.beckon';
  return {
    name: 'Beckon',
    slug: 'beckon',
    version: '1.0.0',
    scheme: 'beckon',
    orientation: isTv ? 'landscape' : 'default',
    userInterfaceStyle: 'dark',
    backgroundColor: BACKGROUND_COLOR,
    icon: `${images}/icon.png`,
    ios: { bundleIdentifier: applicationId, supportsTablet: true, config: { usesNonExemptEncryption: false } },
    android: {
      package: applicationId,
      // The cache holds customer names, and SecureStore values cannot be decrypted after a restore.
      allowBackup: false,
      adaptiveIcon: { foregroundImage: `${images}/adaptive-icon.png`, backgroundColor: BACKGROUND_COLOR },
      blockedPermissions: [
        'android.permission.SYSTEM_ALERT_WINDOW',
        'android.permission.READ_EXTERNAL_STORAGE',
        'android.permission.WRITE_EXTERNAL_STORAGE',
      ],
    },
    web: { output: 'single', favicon: `${images}/favicon.png` },
    plugins: [
      'expo-router',
      'expo-localization',
      'expo-sqlite',
      ['expo-secure-store', { faceIDPermission: false, configureAndroidBackup: false }],
      ['expo-audio', { microphonePermission: false, recordAudioAndroid: false, enableBackgroundPlayback: false }],
      ['expo-splash-screen', { image: `${images}/logo-mark.png`, imageWidth: 96, backgroundColor: BACKGROUND_COLOR }],
      [
        '@react-native-tvos/config-tv',
        {
          androidTVBanner: `${images}/android-tv-banner.png`,
          appleTVImages: {
            icon: `${images}/apple-tv-icon.png`,
            iconSmall: `${images}/apple-tv-icon-small.png`,
            iconSmall2x: `${images}/apple-tv-icon-small-2x.png`,
            topShelf: `${images}/apple-tv-top-shelf.png`,
            topShelf2x: `${images}/apple-tv-top-shelf-2x.png`,
            topShelfWide: `${images}/apple-tv-top-shelf-wide.png`,
            topShelfWide2x: `${images}/apple-tv-top-shelf-wide-2x.png`,
          },
        },
      ],
    ],
    experiments: { typedRoutes: true, reactCompiler: true },
    extra: {
      firebase: {
        FIREBASE_API_KEY: process.env.FIREBASE_API_KEY,
        FIREBASE_PROJECT_ID: process.env.FIREBASE_PROJECT_ID,
        FUNCTIONS_REGION: process.env.FUNCTIONS_REGION ?? 'us-central1',
      },
    },
  };
}

export default withNavigationConfigChange(buildAppConfig());

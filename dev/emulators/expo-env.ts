/** Keeps the Expo CLI from contacting Expo's servers or opening a window. */
export const EXPO_ENV = { EXPO_OFFLINE: '1', EXPO_UNSTABLE_HEADLESS: '1', EXPO_NO_TELEMETRY: '1', BROWSER: 'none' };

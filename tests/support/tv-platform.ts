import { Platform } from 'react-native';

/*
 * Turns the Android preset into Android TV and the iOS preset into tvOS, for the whole test file. Make it the file's
 * first import: on tvOS, BackHandler and TVEventHandler read both facts when they load, and expo-router loads them.
 */

// The presets lack this native module, which only tvOS has.
jest.mock('react-native/src/private/specs_DEPRECATED/modules/NativeTVNavigationEventEmitter', () => ({
  __esModule: true,
  default: { addListener() {}, removeListeners() {}, enableTVMenuKey() {}, disableTVMenuKey() {} },
}));

Object.defineProperty(Platform, 'isTV', { get: () => true });

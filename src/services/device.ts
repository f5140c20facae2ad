import NetInfo from '@react-native-community/netinfo';
import { randomUUID } from 'expo-crypto';
import * as Haptics from 'expo-haptics';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { getCalendars, getLocales } from 'expo-localization';
import { AppState } from 'react-native';

import type { Unsubscribe } from './unsubscribe';

type HapticFeedback = 'success' | 'error' | 'selection';

export interface DeviceService {
  createUuid(): string;
  getLanguageTags(): string[];
  getTimezone(): string;
  playHaptic(feedback: HapticFeedback): void;
  /** Keeps the screen on until the returned function is called. */
  keepScreenAwake(): () => void;
  /** Reports that the network came back or that the app returned to the foreground. */
  subscribeToResume(listener: () => void): Unsubscribe;
  /**
   * Until the returned function is called, a browser asks before it reloads or closes the page, and its Back and
   * Forward wait for `confirmLeave` to call `leave`.
   */
  guardPageExit(confirmLeave: (leave: () => void) => void): Unsubscribe;
}

// By default NetInfo polls a Google endpoint for reachability. Only the link state is used here.
NetInfo.configure({ reachabilityShouldRun: () => false });

// Haptics reject on tvOS and the wake lock rejects in a hidden browser tab. Neither is a failure of the caller.
function ignoreUnsupported(): void {}

function startHaptic(feedback: HapticFeedback): Promise<void> {
  if (feedback === 'selection') return Haptics.selectionAsync();
  const { Success, Error: Failure } = Haptics.NotificationFeedbackType;
  return Haptics.notificationAsync(feedback === 'success' ? Success : Failure);
}

function keepScreenAwake(): () => void {
  const tag = randomUUID();
  const activation = activateKeepAwakeAsync(tag);
  activation.catch(ignoreUnsupported);
  return () => void activation.then(() => deactivateKeepAwake(tag)).catch(ignoreUnsupported);
}

function subscribeToResume(listener: () => void): Unsubscribe {
  let wasDisconnected = false;
  const unsubscribeNetwork = NetInfo.addEventListener(({ isConnected }) => {
    if (isConnected && wasDisconnected) listener();
    wasDisconnected = isConnected === false;
  });
  const appStateSubscription = AppState.addEventListener('change', (state) => {
    if (state === 'active') listener();
  });
  return () => {
    unsubscribeNetwork();
    appStateSubscription.remove();
  };
}

export const deviceService: DeviceService = {
  createUuid: randomUUID,
  getLanguageTags: () => getLocales().map((locale) => locale.languageTag),
  getTimezone: () => getCalendars()[0].timeZone ?? 'UTC',
  playHaptic: (feedback) => void startHaptic(feedback).catch(ignoreUnsupported),
  keepScreenAwake,
  subscribeToResume,
  guardPageExit: () => () => {},
};

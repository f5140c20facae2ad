import { BackHandler, Platform, TVEventControl, TVEventHandler, type HWEvent } from 'react-native';

import type { RemoteControlService, RemoteKey } from '../remote-control';

const KEY_ACTION_DOWN = 0;

/** Sent on release. A swipe is the Siri Remote's form of an arrow key. */
const SHORT_PRESS_KEYS: Partial<Record<string, RemoteKey>> = {
  up: 'up',
  down: 'down',
  left: 'left',
  right: 'right',
  swipeUp: 'up',
  swipeDown: 'down',
  swipeLeft: 'left',
  swipeRight: 'right',
  select: 'select',
};

/** Sent when the hold is recognized and again on release, in place of the short press. */
const LONG_PRESS_KEYS: Partial<Record<string, RemoteKey>> = {
  longUp: 'up',
  longDown: 'down',
  longLeft: 'left',
  longRight: 'right',
  longSelect: 'long_select',
};

function getRemoteKey({ eventType, eventKeyAction }: HWEvent): RemoteKey | undefined {
  if (eventKeyAction === KEY_ACTION_DOWN) return LONG_PRESS_KEYS[eventType];
  // On tvOS, `menu` is the Back button and goes to BackHandler.
  if (eventType === 'menu') return Platform.OS === 'android' ? 'menu' : undefined;
  return SHORT_PRESS_KEYS[eventType];
}

export function createNativeRemoteControl(): RemoteControlService {
  const isAppleTv = Platform.OS === 'ios' && Platform.isTV;
  let backHandlerCount = 0;

  return {
    subscribeToKeys(listener) {
      const subscription = TVEventHandler.addListener((event) => {
        const key = getRemoteKey(event);
        if (key) listener(key);
      });
      return () => subscription?.remove();
    },

    addBackHandler(handler) {
      // tvOS sends Menu to the app only while this is enabled; otherwise Menu leaves the app.
      if (isAppleTv && backHandlerCount === 0) TVEventControl.enableTVMenuKey();
      backHandlerCount += 1;
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        handler();
        return true;
      });
      return () => {
        subscription.remove();
        backHandlerCount -= 1;
        if (isAppleTv && backHandlerCount === 0) TVEventControl.disableTVMenuKey();
      };
    },

    requestFocus(view) {
      // A view command can reach the UI thread before the commit that makes `view` focusable.
      if (Platform.isTV) requestAnimationFrame(() => view.requestTVFocus());
    },
  };
}

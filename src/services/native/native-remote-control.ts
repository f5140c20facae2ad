import { BackHandler, Platform, TVEventControl, TVEventHandler, type HWEvent } from 'react-native';

import type { RemoteControlService, RemoteKey } from '../remote-control';

const KEY_ACTION_DOWN = 0;
const SHORT_PRESS_KEYS: RemoteKey[] = ['up', 'down', 'left', 'right', 'select'];

function getRemoteKey({ eventType, eventKeyAction }: HWEvent): RemoteKey | undefined {
  // `longSelect` is sent when the hold is recognized and again on release.
  if (eventType === 'longSelect') return eventKeyAction === KEY_ACTION_DOWN ? 'long_select' : undefined;
  if (eventKeyAction === KEY_ACTION_DOWN) return undefined;
  // On tvOS, `menu` is the Back button and goes to BackHandler.
  if (eventType === 'menu') return Platform.OS === 'android' ? 'menu' : undefined;
  return SHORT_PRESS_KEYS.find((key) => key === eventType);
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
      if (Platform.isTV) view.requestTVFocus();
    },
  };
}

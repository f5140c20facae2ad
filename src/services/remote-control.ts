import type { View } from 'react-native';

import type { Unsubscribe } from './unsubscribe';

export type RemoteKey = 'up' | 'down' | 'left' | 'right' | 'select' | 'long_select' | 'menu';

export interface RemoteControlService {
  /** Reports each key once per press. Focus movement and `onPress` are the platform's. */
  subscribeToKeys(listener: (key: RemoteKey) => void): Unsubscribe;
  /** The most recently added handler receives Back. With no handler, the platform's default applies. */
  addBackHandler(handler: () => void): Unsubscribe;
  requestFocus(view: View): void;
}

/** For the management web app, which has no remote control. */
export const absentRemoteControl: RemoteControlService = {
  subscribeToKeys: () => () => {},
  addBackHandler: () => () => {},
  requestFocus: () => {},
};

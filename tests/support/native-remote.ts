import './tv-platform';

import { act } from '@testing-library/react-native';
import { DeviceEventEmitter, Platform, View } from 'react-native';

/* The functions here emit the events that the native side of react-native-tvos sends. */

const KEY_ACTION_DOWN = 0;
const KEY_ACTION_UP = 1;
const FRAME_MS = 17;

let focusedView = null;

View.prototype.requestTVFocus = function requestTVFocus() {
  if (focusedView !== this) focusedView?.props.onBlur?.({});
  focusedView = this;
  this.props.onFocus?.({});
};

afterEach(() => {
  focusedView = null;
});

/** Runs the pending focus requests. Requires fake timers, which `renderApp` turns on. */
export async function flushFocus() {
  await act(async () => {});
  await act(async () => jest.advanceTimersByTime(FRAME_MS));
}

/** Returns the accessibility label of the view that took focus last. */
export function getFocusedLabel() {
  return focusedView?.props.accessibilityLabel ?? null;
}

export async function emitKeyEvent(eventType, eventKeyAction = KEY_ACTION_UP) {
  await act(async () => DeviceEventEmitter.emit('onHWKeyEvent', { eventType, eventKeyAction }));
  await flushFocus();
}

/** Moves focus to `element`, as the platform's focus engine does for an arrow key. */
export async function focusControl(element) {
  if (element.props.focusable === false) throw new Error(`${element.props.accessibilityLabel} is not focusable`);
  await act(async () => element.parent.instance.requestTVFocus());
}

/** Presses and releases OK on the focused view. Android TV follows the release with a click. */
export async function pressOk() {
  const view = focusedView;
  await act(async () => view.props.onPressIn({}));
  await act(async () => view.props.onPressOut({}));
  if (Platform.OS === 'android') await act(async () => view.props.onClick({ nativeEvent: {} }));
  await emitKeyEvent('select');
}

export async function selectControl(element) {
  await focusControl(element);
  await pressOk();
}

export async function holdOk() {
  await act(async () => focusedView.props.onPressIn({}));
  await emitKeyEvent('longSelect', KEY_ACTION_DOWN);
  await act(async () => focusedView.props.onPressOut({}));
  await emitKeyEvent('longSelect', KEY_ACTION_UP);
}

/** Presses Back on Android TV, and Menu on tvOS. */
export async function pressBack() {
  if (Platform.OS === 'ios') return emitKeyEvent('menu');
  await act(async () => DeviceEventEmitter.emit('hardwareBackPress'));
  await flushFocus();
}

import '../../../tests/support/tv-platform';

import { screen } from 'expo-router/testing-library';
import { router } from 'expo-router';
import { AccessibilityInfo, StyleSheet } from 'react-native';

import { getLocale } from '@/i18n';
import * as timeFormat from '@/time-format';

import { emitKeyEvent, getFocusedLabel, holdOk, pressBack, selectControl } from '../../../tests/support/native-remote';
import {
  advanceTime,
  createDisplayServices,
  renderDisplay,
  saveCallEvent,
} from '../../../tests/support/render-display';

const BOARD_LABEL = 'Queue display. Hold OK for Settings.';

function getFrameStyle() {
  return StyleSheet.flatten(screen.getByTestId('overlay-frame').props.style);
}

test('keeps the screen awake only while Display is open', async () => {
  const { device } = await renderDisplay();
  const releaseWakeLock = device.keepScreenAwake.mock.results[0].value;
  expect(releaseWakeLock).not.toHaveBeenCalled();

  await pressBack();
  await selectControl(screen.getByLabelText('Leave'));

  expect(releaseWakeLock).toHaveBeenCalledTimes(1);
});

test('is the only screen on the stack', async () => {
  await renderDisplay();

  expect(router.canGoBack()).toBe(false);
});

test('opens Settings on a long OK press', async () => {
  await renderDisplay();

  await holdOk();

  expect(getFocusedLabel()).toBe('Voice volume');
});

test('returns focus to the board when Back closes "Leave display?"', async () => {
  await renderDisplay();
  await pressBack();
  expect(screen.getByText('Leave display?')).toBeOnTheScreen();

  await pressBack();

  expect(screen.queryByText('Leave display?')).toBeNull();
  expect(getFocusedLabel()).toBe(BOARD_LABEL);
});

test('leaves to the Unit picker', async () => {
  await renderDisplay();
  await pressBack();

  await selectControl(screen.getByLabelText('Leave'));

  expect(screen).toHavePathname('/units');
});

test.each([
  ['Settings', holdOk],
  ['Leave display?', pressBack],
])('closes "%s" 60 seconds after the last key', async (title, openPanel) => {
  await renderDisplay();
  await openPanel();
  await advanceTime(50_000);
  await emitKeyEvent('down');

  await advanceTime(59_000);
  expect(screen.getByText(title)).toBeOnTheScreen();
  await advanceTime(1_000);

  expect(screen.queryByText(title)).toBeNull();
});

test('shows the name and the room of a call in capitals', async () => {
  await saveCallEvent(await renderDisplay(), 1, { customer_name: 'Maria Santos' });

  expect(screen.getByTestId('overlay-title')).toHaveTextContent('MARIA S.');
  expect(screen.getByTestId('overlay-room')).toHaveTextContent('ROOM 02');
});

test('lists a pending call at the foot of the overlay', async () => {
  const services = await renderDisplay();

  await saveCallEvent(services, 1);
  await saveCallEvent(services, 2, { customer_name: 'Daniel Okafor' });

  expect(screen.getByTestId('pending-calls')).toHaveTextContent(/B2DANIEL O\..*ROOM 02/);
});

test('announces a call to the screen reader', async () => {
  await saveCallEvent(await renderDisplay(), 1);

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith('Now calling: B1, ROOM 02');
});

test('flashes in two steps of 500 ms', async () => {
  await saveCallEvent(await renderDisplay(), 1);

  expect(getFrameStyle()).toMatchObject({ animationDuration: 1000, animationTimingFunction: 'step-end' });
});

test('does not flash with reduced motion', async () => {
  AccessibilityInfo.isReduceMotionEnabled.mockResolvedValueOnce(true);

  await saveCallEvent(await renderDisplay(), 1);

  expect(getFrameStyle()).not.toHaveProperty('animationName');
});

test('ignores Back during a call', async () => {
  await saveCallEvent(await renderDisplay(), 1);

  await pressBack();
  await advanceTime(11_000);

  expect(screen.queryByText('Leave display?')).toBeNull();
});

test('plays a call over a dialog and then returns focus to it', async () => {
  const services = await renderDisplay();
  await pressBack();

  await saveCallEvent(services, 1);
  expect(getFocusedLabel()).toBe(BOARD_LABEL);
  await advanceTime(10_000);
  await advanceTime(100);

  expect(getFocusedLabel()).toBe('Stay');
});

describe('after a render error', () => {
  /** Makes the clock throw at its next render. Returns the function that removes the error. */
  async function injectRenderError() {
    jest.spyOn(console, 'error').mockImplementation(() => {});
    const formatClockTime = jest.spyOn(timeFormat, 'formatClockTime').mockImplementation(() => {
      throw new Error('Simulated render error');
    });
    await advanceTime(60_000);
    return () => formatClockTime.mockRestore();
  }

  afterEach(() => [console.error, timeFormat.formatClockTime].forEach((spy) => spy.mockRestore?.()));

  test('restarts by itself', async () => {
    await renderDisplay();
    const removeRenderError = await injectRenderError();
    expect(screen.getByText('Back in a moment')).toBeOnTheScreen();

    removeRenderError();
    await advanceTime(5_000);

    expect(await screen.findByText('Riverside Clinic')).toBeOnTheScreen();
  });

  test("shows the notice in the unit's language", async () => {
    await renderDisplay(createDisplayServices({ unitSettings: { language: 'fr' } }));

    await injectRenderError();

    expect(screen.getByText(getLocale('fr').t('display.restart.title'))).toBeOnTheScreen();
  });
});

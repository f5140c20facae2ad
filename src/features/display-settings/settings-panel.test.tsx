import '../../../tests/support/tv-platform';

import { fireEvent, screen } from 'expo-router/testing-library';

import {
  emitKeyEvent,
  focusControl,
  getFocusedLabel,
  holdOk,
  pressBack,
  selectControl,
} from '../../../tests/support/native-remote';
import { advanceTime, createDisplayServices, renderDisplay } from '../../../tests/support/render-display';

async function openSettings(options = {}) {
  const services = await renderDisplay(createDisplayServices(options));
  await holdOk();
  return services;
}

function readSavedConfig({ storage }) {
  return JSON.parse(storage.getItem('device-config'));
}

test.each([
  ['Voice volume', 'left', { volume: 75 }],
  ['Repeat spoken call', 'right', { repeat: 1 }],
  ['Overlay duration', 'right', { overlay_seconds: 5, volume: 80 }],
  ['Name privacy', 'right', { privacy: 'code' }],
])('saves "%s" after the %s key', async (label, key, expectedConfig) => {
  const services = await openSettings();
  await focusControl(screen.getByLabelText(label));

  await emitKeyEvent(key);

  expect(readSavedConfig(services)).toMatchObject(expectedConfig);
});

test.each([
  ['News', { news_enabled: false }],
  ['Large text', { large_text: true }],
  ['Name privacy', { privacy: 'code' }],
])('saves "%s" after OK', async (label, expectedConfig) => {
  const services = await openSettings();

  await selectControl(screen.getByLabelText(label));

  expect(readSavedConfig(services)).toMatchObject(expectedConfig);
});

test('stops the volume at 100', async () => {
  const services = await openSettings({ deviceConfig: { volume: 100 } });

  await emitKeyEvent('right');

  expect(readSavedConfig(services).volume).toBe(100);
});

test('raises the volume with the left key in Arabic', async () => {
  const services = await openSettings({ unitSettings: { language: 'ar' } });

  await emitKeyEvent('left');

  expect(readSavedConfig(services).volume).toBe(85);
});

test('lets a screen reader adjust a value', async () => {
  const services = await openSettings();

  fireEvent(screen.getByLabelText('Voice volume'), 'accessibilityAction', { nativeEvent: { actionName: 'decrement' } });

  expect(readSavedConfig(services).volume).toBe(75);
});

test('shows the unit value of a setting that has no override', async () => {
  await openSettings({ unitSettings: { overlay_seconds: 12 } });

  expect(screen.getByLabelText('Overlay duration')).toHaveTextContent(/Unit default \(12 s\)/);
});

test('offers no more of a name than the unit allows', async () => {
  await openSettings({ unitSettings: { max_name_visibility: 'initial' } });
  await focusControl(screen.getByLabelText('Name privacy'));

  await emitKeyEvent('left');

  expect(screen.getByLabelText('Name privacy')).toHaveTextContent(/First name \+ initial/);
});

test('shows the voice engine and the template of the unit', async () => {
  await openSettings({ unitSettings: { tts_engine: 'neural', phrase_template: '{code} to {room}' } });

  expect(screen.getByText('Neural voice · English')).toBeOnTheScreen();
  expect(screen.getByText('{code} to {room}')).toBeOnTheScreen();
});

test('returns focus to "Test call" after its overlay', async () => {
  await openSettings();
  await selectControl(screen.getByLabelText('Test call'));
  expect(screen.getByTestId('call-overlay')).toBeOnTheScreen();

  await advanceTime(10_000);
  await advanceTime(100);

  expect(getFocusedLabel()).toBe('Test call');
});

test('keeps the session when Back closes the sign-out dialog', async () => {
  const services = await openSettings();
  await selectControl(screen.getByLabelText('Sign out'));

  await pressBack();

  expect(services.auth.signOut).not.toHaveBeenCalled();
  expect(getFocusedLabel()).toBe('Sign out');
});

test('signs out after confirmation', async () => {
  await openSettings();
  await selectControl(screen.getByLabelText('Sign out'));

  await selectControl(screen.getAllByLabelText('Sign out').at(-1));

  expect(screen).toHavePathname('/sign-in');
});

test('renders only the two controls of a D-pad move', async () => {
  await openSettings();
  const listHostElements = () => screen.root.findAll((element) => typeof element.type === 'string');
  // A host element gets a new props object each time its component renders.
  const previousProps = new Set(listHostElements().map((element) => element.props));

  await focusControl(screen.getByLabelText('Repeat spoken call'));
  await emitKeyEvent('down');

  const movedControls = ['Voice volume', 'Repeat spoken call'].map((label) => screen.getByLabelText(label));
  const allowedElements = new Set(movedControls.flatMap((control) => control.findAll(() => true)));
  const renderedElements = listHostElements().filter((element) => !previousProps.has(element.props));
  expect(renderedElements).not.toHaveLength(0);
  expect(renderedElements.filter((element) => !allowedElements.has(element))).toHaveLength(0);
});

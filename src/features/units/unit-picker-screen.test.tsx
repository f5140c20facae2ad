import '../../../tests/support/tv-platform';

import { screen } from 'expo-router/testing-library';

import { ORG_ID, UNIT_ID } from '../../../tests/support/fake-services';
import { getFocusedLabel, pressOk } from '../../../tests/support/native-remote';
import { renderApp } from '../../../tests/support/render-app';
import { advanceTime, createDisplayServices } from '../../../tests/support/render-display';

async function renderPicker({ savedUnitId = null, isOnline = true } = {}) {
  const services = createDisplayServices({ deviceConfig: { unit_id: savedUnitId } });
  services.database.saveDocument('units', { id: 'unit-2', org_id: ORG_ID, name: 'Harbour Lab', city: 'Porto' });
  services.database.setOnline(isOnline);
  await renderApp(services, '/units');
  await advanceTime(100);
  return services;
}

test('focuses the first unit by name', async () => {
  await renderPicker();

  expect(getFocusedLabel()).toBe('Harbour Lab, Porto');
});

test('focuses the saved unit', async () => {
  await renderPicker({ savedUnitId: UNIT_ID });

  expect(getFocusedLabel()).toBe('Riverside Clinic, Lisbon');
});

test('saves the selected unit and opens Display', async () => {
  const { storage } = await renderPicker();

  await pressOk();

  expect(JSON.parse(storage.getItem('device-config')).unit_id).toBe('unit-2');
  expect(screen).toHavePathname('/display');
});

test('returns to Display after 60 seconds with a saved unit', async () => {
  await renderPicker({ savedUnitId: UNIT_ID });

  await advanceTime(60_000);

  expect(screen).toHavePathname('/display');
});

test('stays open without a saved unit', async () => {
  await renderPicker();

  await advanceTime(61_000);

  expect(screen).toHavePathname('/units');
});

test('focuses a retry when the units cannot be loaded', async () => {
  await renderPicker({ isOnline: false });

  await advanceTime(10_000);
  await advanceTime(100);

  expect(screen.getByText('No connection – retry')).toBeOnTheScreen();
  expect(getFocusedLabel()).toBe('Try again');
});

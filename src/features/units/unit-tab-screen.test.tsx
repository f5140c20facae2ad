import { act, screen } from 'expo-router/testing-library';

import { ORG_ID, UNIT_KEYS, USER_ID } from '../../../tests/support/fake-services';
import { renderQueue } from '../../../tests/support/render-queue';
import { pressButton, pressControl } from '../../../tests/support/screen-actions';

function saveSecondUnit({ database }) {
  database.saveDocument('units', { id: 'unit-2', org_id: ORG_ID, name: 'West Clinic', timezone: 'UTC' });
  database.saveDocument('unitSettings', { id: 'unit-2', org_id: ORG_ID, unit_id: 'unit-2' });
}

function savePreferredRoom({ database }, servicePointId) {
  database.saveDocument('staffPreferences', { ...UNIT_KEYS, id: USER_ID, service_point_id: servicePointId });
}

test.each([
  ['operator', 'Ask your admin to add a unit.'],
  ['admin', 'Open Manage'],
])('gives an %s the next step when there is no unit', async (role, expectedText) => {
  await renderQueue({ role, hasUnit: false });

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test('shows and saves the chosen unit', async () => {
  const services = await renderQueue({ prepare: saveSecondUnit });
  await pressButton(/Change unit$/);

  await pressControl('radio', 'West Clinic');

  expect(await screen.findByText('West Clinic')).toBeOnTheScreen();
  expect(services.database.getDocument('staffPreferences', USER_ID).unit_id).toBe('unit-2');
});

test("starts in the room of the user's preferences", async () => {
  await renderQueue({ prepare: (services) => savePreferredRoom(services, 'room-2') });

  expect(await screen.findByLabelText('Room 02. Change room')).toBeOnTheScreen();
});

test('keeps its room when the same account chooses another on a second device', async () => {
  const services = await renderQueue();
  await screen.findByLabelText('Room 01. Change room');

  await act(async () => savePreferredRoom(services, 'room-2'));

  expect(screen.getByLabelText('Room 01. Change room')).toBeOnTheScreen();
});

test('keeps the default room when one that sorts earlier is added', async () => {
  const { database } = await renderQueue();
  await screen.findByLabelText('Room 01. Change room');

  const counter = { ...UNIT_KEYS, id: 'counter-1', label: 'Counter 1', kind: 'counter', active: true };
  await act(async () => database.saveDocument('servicePoints', counter));

  expect(screen.getByLabelText('Room 01. Change room')).toBeOnTheScreen();
});

test('asks for a room when the chosen one is deactivated', async () => {
  const { database } = await renderQueue({ tickets: [{ code: 'A01' }] });
  await screen.findByLabelText('Room 01. Change room');

  await act(async () => database.saveDocument('servicePoints', { id: 'room-1', active: false }));

  expect(screen.getAllByRole('button', { name: 'Choose a room' })).toHaveLength(2);
});

test('says that it is offline and keeps the last queue', async () => {
  const { database } = await renderQueue({ tickets: [{ code: 'A01', customer_name: 'Maria Santos' }] });
  await screen.findByText('Maria Santos');

  database.setOnline(false);
  await act(() => jest.advanceTimersByTimeAsync(90_000));

  expect(screen.getByText('Offline – showing last data')).toBeOnTheScreen();
  expect(screen.getByText('Maria Santos')).toBeOnTheScreen();
});

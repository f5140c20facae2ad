import { act, screen } from 'expo-router/testing-library';

import { ORG_ID, UNIT_ID } from '../../../../tests/support/fake-services';
import { changeText, getCallInputs, pressControl, renderManage } from '../../../../tests/support/render-manage';

function seedPairedDisplay(database) {
  database.saveDocument('staffUsers', { id: 'tv-1', org_id: ORG_ID, email: '', role: 'display', name: 'Lobby' });
}

test.each([
  ['Add a unit', { hasUnit: false }, '/manage/units/new'],
  [
    'Add rooms',
    { seedData: (database) => ['room-1', 'room-2'].map((id) => database.deleteDocument('servicePoints', id)) },
    `/manage/units/${UNIT_ID}/rooms`,
  ],
  ['Pair a TV', {}, '/pair'],
  ['Open the queue', { seedData: seedPairedDisplay }, '/queue'],
])('the checklist leads to "%s" when that step is next', async (action, options, expectedPathname) => {
  await renderManage('/manage', options);

  await pressControl('button', action);

  expect(screen).toHavePathname(expectedPathname);
});

test('the checklist disappears after the first call', async () => {
  const { database } = await renderManage('/manage', { seedData: seedPairedDisplay });
  await screen.findByText('3 of 4 done');

  await act(async () => database.saveDocument('queueStates', { id: UNIT_ID, call_sequence: 1 }));

  expect(screen.queryByText('Getting started')).toBeNull();
});

test('offers a retry when the data does not load', async () => {
  await renderManage('/manage', { seedData: (database) => database.setOnline(false) });

  await act(async () => jest.advanceTimersByTime(10_000));

  expect(screen.getByRole('button', { name: 'Try again' })).toBeOnTheScreen();
});

test('renames the organisation', async () => {
  const services = await renderManage('/manage', { handlers: { saveOrganisation: () => ({}) } });

  await pressControl('button', /Organisation name/);
  await changeText('Organisation name', ' Harbour  Health ');
  await pressControl('button', 'Save');

  expect(getCallInputs(services, 'saveOrganisation')).toEqual([{ name: 'Harbour Health' }]);
});

test('erases names only after a confirmation', async () => {
  const services = await renderManage('/manage/privacy', { handlers: { saveOrganisation: () => ({}) } });
  await pressControl('radio', 'Erase names after 30 days');
  expect(getCallInputs(services, 'saveOrganisation')).toEqual([]);

  await pressControl('button', 'Erase names');

  expect(getCallInputs(services, 'saveOrganisation')).toEqual([{ name_retention_days: 30 }]);
});

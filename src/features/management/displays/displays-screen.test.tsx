import { screen } from 'expo-router/testing-library';

import { HOUR_MS } from '@/domain/unit-time';

import { ORG_ID, UNIT_KEYS, USER_ID } from '../../../../tests/support/fake-services';
import { getCallInputs, pressControl, renderManage } from '../../../../tests/support/render-manage';
import { TEST_START_MS } from '../../../../tests/support/test-clock';

function renderWithHeartbeats(heartbeats) {
  return renderManage('/manage/tvs', {
    seedData(database) {
      database.saveDocument('staffUsers', { id: 'tv-1', org_id: ORG_ID, email: '', role: 'display', name: 'Lobby' });
      heartbeats.forEach((fields, index) => {
        const defaults = { id: `device-${index}`, ...UNIT_KEYS, user_id: 'tv-1', last_seen_at: Date.now() };
        database.saveDocument('displayHeartbeats', { ...defaults, ...fields });
      });
    },
  });
}

test.each([
  ['Online', [{ last_seen_at: 0 }, {}]],
  ['Last seen 3 hours ago', [{ last_seen_at: TEST_START_MS - 3 * HOUR_MS }]],
  ['Audio unavailable', [{ has_audio: false }]],
  ['Not showing a unit yet', []],
])('shows the state "%s"', async (expectedText, heartbeats) => {
  await renderWithHeartbeats(heartbeats);

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test.each([
  ['a paired TV by its user id', 'Remove Lobby', 'tv-1'],
  ['a TV with a password by its device id', 'Remove alex@example.com', 'device-0'],
])('removes %s', async (_description, buttonName, expectedId) => {
  const services = await renderWithHeartbeats([{ user_id: USER_ID }]);

  await pressControl('button', buttonName);
  await pressControl('button', 'Remove TV');

  expect(getCallInputs(services, 'removeDisplay')).toEqual([{ display_id: expectedId }]);
});

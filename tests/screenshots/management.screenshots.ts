import { HOUR_MS } from '@/domain/unit-time';

import { expect, test, VIEWPORTS } from '../support/e2e-fixtures';
import {
  createEmptyTestOrganisation,
  createTestOrganisation,
  emulatorAdmin,
  updateStoredDocument,
} from '../support/test-organisation';
import { saveScreenshots } from './save-screenshot';

const LONG_NAME = 'Centre hospitalier universitaire de Saint-Germain-en-Laye 12';

async function createPopulatedOrganisation(unitName) {
  const organisation = await createTestOrganisation({ unit: { name: unitName } });
  const { id: org_id, unitKeys, operator, display } = organisation;
  await updateStoredDocument('staffUsers', operator.id, { name: 'Priya Nair' });
  await emulatorAdmin.createUnit({ org_id, name: 'West End Surgery', city: 'Porto', timezone: 'Europe/Lisbon' });
  await emulatorAdmin.writeDocuments('servicePoints', [
    { ...unitKeys, label: 'Counter 1', kind: 'counter', active: true },
    { ...unitKeys, label: 'Ultrasound and imaging room 12', kind: 'room', active: false },
  ]);
  const [lobby, corridor] = await emulatorAdmin.writeDocuments(
    'staffUsers',
    ['Lobby', 'Corridor', 'Pharmacy'].map((name) => ({
      org_id,
      email: '',
      role: 'display',
      name,
      approved_by: operator.id,
    })),
  );
  await emulatorAdmin.writeDocuments('displayHeartbeats', [
    { ...unitKeys, user_id: lobby.id, last_seen_at: Date.now() },
    { ...unitKeys, user_id: corridor.id, last_seen_at: Date.now() - 3 * HOUR_MS, has_audio: false },
    { ...unitKeys, user_id: display.id, last_seen_at: Date.now() },
  ]);
  return organisation;
}

function createDriver(page, prefix, viewports) {
  return {
    pressButton: (name) => page.getByRole('button', { name }).last().click(),
    async captureScreen(name, visibleText) {
      if (visibleText) await expect(page.getByText(visibleText).filter({ visible: true }).first()).toBeVisible();
      await expect(page.getByRole('progressbar')).toHaveCount(0);
      await saveScreenshots(page, `manage-${prefix}${name}`, viewports);
    },
  };
}

const STAFF_VIEWPORTS = [VIEWPORTS.phone, VIEWPORTS.tablet, VIEWPORTS.desktop];

test('a new organisation', async ({ openPhone }) => {
  const { admin } = await createEmptyTestOrganisation();
  const page = await openPhone({ user: admin, path: '/manage' });
  const { pressButton, captureScreen } = createDriver(page, 'new-', STAFF_VIEWPORTS);

  await captureScreen('home', 'Getting started');
  await pressButton('TVs');
  await captureScreen('tvs', 'No TVs yet');
  await pressButton('Back');
  await pressButton('Add a unit');
  await pressButton('Create unit');
  await captureScreen('unit-invalid', 'Fill in this field');
  await pressButton('Time zone');
  await captureScreen('timezones', 'Abidjan');
  await page.getByLabel('Search by city or region').fill('atlantis');
  await captureScreen('timezones-empty', 'No time zone found');
  await pressButton('Close');
  await page.getByLabel('Unit name').fill('Riverside Clinic');
  await pressButton('Create unit');
  await captureScreen('home-saved', 'Saved');
  await pressButton('Add rooms');
  await captureScreen('rooms', 'No rooms or counters yet');
  await pressButton('Add room or counter');
  await captureScreen('room-sheet', 'New room or counter');
});

test('unit settings', async ({ openPhone }) => {
  const { admin } = await createPopulatedOrganisation('Riverside Clinic');
  const page = await openPhone({ user: admin, path: '/manage' });
  const { pressButton, captureScreen } = createDriver(page, '', STAFF_VIEWPORTS);

  await captureScreen('home', 'Getting started');
  await pressButton('Riverside Clinic');
  await captureScreen('unit', 'On the TV');
  await pressButton('Rooms and counters');
  await captureScreen('rooms', 'Not in use');
  await pressButton('Room 01');
  await captureScreen('room-sheet', 'Its history is kept');
  await pressButton('Close');
  await pressButton('Back');
  await pressButton('Screen');
  await captureScreen('screen', 'Automatic');
  await pressButton('Back');
  await pressButton('Calls and voice');
  await captureScreen('calls', 'Customers will hear');
  await page.getByRole('radio', { name: 'Neural' }).click();
  await page.getByLabel('Spoken phrase').fill('{nome}, please go to {room}');
  await captureScreen('calls-invalid', 'isn’t a placeholder');
  await page.context().setOffline(true);
  await page.getByLabel('Spoken phrase').fill('Ticket: {code}, please go to {room}');
  await pressButton('Save');
  await captureScreen('calls-offline', 'You can save changes once');
  await pressButton('Back');
  await captureScreen('discard', 'Discard your changes?');
});

test('organisation settings', async ({ openPhone }) => {
  const { admin } = await createPopulatedOrganisation('Riverside Clinic');
  const page = await openPhone({ user: admin, path: '/manage/tvs' });
  const { pressButton, captureScreen } = createDriver(page, '', STAFF_VIEWPORTS);

  await captureScreen('tvs', 'Lobby');
  await pressButton('Remove');
  await captureScreen('tv-remove', 'Remove this TV?');
  await pressButton('Cancel');
  await pressButton('Back');
  await pressButton('Privacy');
  await captureScreen('privacy', 'Customer names');
  await page.getByRole('radio', { name: '30 days' }).click();
  await captureScreen('privacy-confirm', 'can’t be undone');
  await pressButton('Cancel');
  await pressButton('Back');
  await pressButton('Team');
  await captureScreen('team', 'Priya Nair');
  await pressButton('Priya Nair');
  await captureScreen('member', 'Change role');
  await pressButton('Remove from team');
  await captureScreen('member-remove', 'Also remove');
  await pressButton('Cancel');
  await pressButton('Invite someone');
  await captureScreen('invite', 'Send invitation');
});

for (const locale of ['fr', 'ar']) {
  test(`the longest content in ${locale}`, async ({ openPhone }) => {
    const { admin, unit } = await createPopulatedOrganisation(LONG_NAME);
    const page = await openPhone({ user: admin, path: '/manage', locale });
    const { captureScreen } = createDriver(page, `${locale}-`, [VIEWPORTS.phone]);
    await captureScreen('home', LONG_NAME);

    const unitPaths = ['details', 'rooms', 'calls', 'screen'].map((name) => `units/${unit.id}/${name}`);
    for (const path of [...unitPaths, 'tvs', 'team', 'privacy']) {
      await page.goto(new URL(`/manage/${path}`, page.url()).href);
      await expect(page.getByRole('tablist')).toBeVisible();
      await captureScreen(path.split('/').pop());
    }
  });
}

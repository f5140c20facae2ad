import { HOUR_MS } from '@/domain/unit-time';

import {
  createEmptyTestOrganisation,
  createTestOrganisation,
  emulatorAdmin,
  updateStoredDocument,
} from '../support/test-organisation';
import { testEachVariant } from './staff-variants';

async function createPopulatedOrganisation({ unitName, staffName, roomLabel }) {
  const organisation = await createTestOrganisation({ unit: { name: unitName, timezone: 'Europe/Lisbon' } });
  const { id: org_id, unitKeys, operator, display } = organisation;
  await updateStoredDocument('staffUsers', operator.id, { name: staffName });
  await updateStoredDocument('servicePoints', organisation.room1.id, { label: roomLabel });
  await emulatorAdmin.createUnit({ org_id, name: 'West End Surgery', city: 'Porto', timezone: 'Europe/Lisbon' });
  await emulatorAdmin.writeDocuments('servicePoints', [
    { ...unitKeys, label: 'Counter 1', kind: 'counter', active: true },
    { ...unitKeys, label: 'Ultrasound and imaging room 12', kind: 'room', active: false },
  ]);
  const [lobby, corridor] = await emulatorAdmin.writeDocuments(
    'staffUsers',
    ['Lobby', 'Corridor', unitName].map((name) => ({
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

testEachVariant('a new organisation', async ({ t, content, openApp }) => {
  const { admin } = await createEmptyTestOrganisation();
  const { pressButton, selectTab, fillField, captureScreen, captureState } = await openApp({ user: admin });

  await captureState('queue-no-units', t('queue.unit.emptyTitle'));
  await selectTab(t('common.tabs.manage'));
  await captureState('manage-new-home', t('management.setup.title'));
  await pressButton(t('management.tvs.title'));
  await captureState('manage-new-tvs', t('management.tvs.emptyTitle'));
  await pressButton(t('common.back'));
  await pressButton(t('management.setup.unit.action'));
  await pressButton(t('management.unit.create'));
  await captureState('manage-new-unit-invalid', t('common.validation.required'));
  await pressButton(t('management.unit.timezone'));
  await captureScreen('manage-timezones', 'Abidjan');
  await fillField(t('management.unit.searchTimezone'), 'atlantis');
  await captureState('manage-timezones-empty', t('management.unit.noTimezone'));
  await pressButton(t('common.close'));
  await fillField(t('management.unit.name'), content.unitName);
  await pressButton(t('management.unit.create'));
  await captureState('manage-new-home-saved', t('management.setup.rooms.description'));
  await pressButton(t('management.setup.rooms.action'));
  await captureState('manage-new-rooms', t('management.rooms.emptyTitle'));
  await pressButton(t('management.rooms.add'));
  await captureState('manage-new-room-sheet', t('management.rooms.new'));
});

testEachVariant('unit settings', async ({ t, content, language, openApp }) => {
  const { admin, unit } = await createPopulatedOrganisation(content);
  await updateStoredDocument('unitSettings', unit.id, { language });
  const { page, pressButton, selectOption, fillField, captureScreen, captureState } = await openApp({
    user: admin,
    path: '/manage',
  });

  await captureScreen('manage-home', t('management.setup.title'));
  await pressButton(content.unitName);
  await captureScreen('manage-unit', t('management.unit.tvNote'));
  await pressButton(t('management.unit.details'));
  await captureScreen('manage-unit-details', t('management.unit.nameHint'));
  await pressButton(t('common.back'));
  await pressButton(t('management.rooms.title'));
  await captureScreen('manage-rooms', t('management.rooms.inactive'));
  await pressButton(content.roomLabel);
  await captureState('manage-room-sheet', t('management.rooms.activeHint'));
  await pressButton(t('common.close'));
  await pressButton(t('common.back'));
  await pressButton(t('management.screen.title'));
  await captureScreen('manage-screen', t('management.screen.automaticFeed'));
  await pressButton(t('common.back'));
  await pressButton(t('management.calls.title'));
  await captureScreen('manage-calls', t('management.preview.title'));
  await selectOption(t('management.voice.engines.neural'));
  await fillField(t('management.template.label'), '{nome} {room}');
  await captureState('manage-calls-invalid', t('management.preview.invalid'));
  await page.context().setOffline(true);
  await fillField(t('management.template.label'), '{code} {room}');
  await pressButton(t('common.save'));
  await captureState('manage-calls-offline', t('management.offline'));
  await pressButton(t('common.back'));
  await captureState('manage-discard', t('common.discard.title'));
});

testEachVariant('organisation settings', async ({ t, content, openApp }) => {
  const { admin, display } = await createPopulatedOrganisation(content);
  const { page, pressButton, selectOption, captureScreen, captureState } = await openApp({
    user: admin,
    path: '/manage/tvs',
  });

  await captureScreen('manage-tvs', 'Lobby');
  await pressButton(t('management.removeNamed', { name: display.email }));
  await captureState('manage-tv-remove', t('management.tvs.removeTitle'));
  await pressButton(t('common.cancel'));
  await pressButton(t('common.back'));
  await pressButton(t('management.organisation.name'));
  await captureState('manage-rename', t('management.organisation.rename'));
  await pressButton(t('common.close'));
  await pressButton(t('management.privacy.title'));
  await captureScreen('manage-privacy', t('management.privacy.intro'));
  await selectOption(t('management.privacy.eraseAfter', { count: 30 }));
  await captureState('manage-privacy-confirm', t('management.privacy.eraseWarning'));
  await pressButton(t('common.cancel'));
  await pressButton(t('common.back'));
  await pressButton(t('management.team.title'));
  await captureScreen('manage-team', content.staffName);
  await pressButton(content.staffName);
  await captureState('manage-member', t('management.team.changeRole'));
  await pressButton(t('management.team.changeRole'));
  await captureState('manage-member-role', t('management.team.roleDescriptions.admin'));
  await pressButton(t('common.close'));
  await pressButton(content.staffName);
  await pressButton(t('management.team.remove'));
  await captureState('manage-member-remove', t('management.team.removeTvs'));
  await pressButton(t('common.cancel'));
  await pressButton(t('management.team.invite'));
  await captureScreen('manage-invite', t('management.team.sendInvitation'));

  await page.goto(new URL('/manage/units/unknown', page.url()).href);
  await captureState('manage-not-found', t('errors.not_found'));
});

testEachVariant('Manage and History without a connection', async ({ t, openApp }) => {
  const { admin } = await createTestOrganisation();
  const { page, selectTab, waitForText, captureState } = await openApp({ user: admin });
  await waitForText(t('queue.waiting.emptyTitle'));
  await page.context().setOffline(true);

  await selectTab(t('common.tabs.history'));
  await page.getByRole('progressbar').waitFor();
  await captureState('history-loading');
  await selectTab(t('common.tabs.manage'));
  await page.getByRole('progressbar').waitFor();
  await captureState('manage-loading');
  await page.getByRole('progressbar').waitFor({ state: 'hidden' });
  await captureState('manage-load-error', t('common.loadFailed'));
  await selectTab(t('common.tabs.history'));
  await captureState('history-load-error', t('common.loadFailed'));
});

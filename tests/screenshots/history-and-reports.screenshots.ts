import { HOUR_MS } from '@/domain/unit-time';

import { createOrganisationWithHistory } from '../support/history-organisation';
import { createTestOrganisation, emulatorAdmin, updateStoredDocument } from '../support/test-organisation';
import { testEachVariant } from './staff-variants';

/** Applies `content` to the unit and a room, and adds a no-show that waited for hours. */
async function addNoShow({ unit, room1, unitKeys }, content) {
  await updateStoredDocument('units', unit.id, { name: content.unitName });
  await updateStoredDocument('servicePoints', room1.id, { label: content.roomLabel });
  const nowMs = Date.now();
  await emulatorAdmin.writeDocuments('tickets', [
    {
      ...unitKeys,
      code: content.code,
      customer_name: content.customerName,
      status: 'no_show',
      position: 0,
      is_priority: true,
      service_point_id: room1.id,
      created_at: nowMs - 2.5 * HOUR_MS,
      called_at: nowMs - 0.1 * HOUR_MS,
      closed_at: nowMs,
    },
  ]);
}

testEachVariant('History and Reports', async ({ t, content, openApp }) => {
  const organisation = await createOrganisationWithHistory({ dayCount: 30, ticketsPerDay: 30 });
  await addNoShow(organisation, content);
  const { page, pressButton, selectOption, selectTab, fillField, captureScreen, captureState } = await openApp({
    user: organisation.admin,
    path: '/history',
  });
  await captureScreen('history', /A\d+/);

  await fillField(t('queue.waiting.search'), 'zzz');
  await captureState('history-search-empty', t('history.noMatchTitle'));
  await fillField(t('queue.waiting.search'), content.code);
  await captureState('history-search', content.customerName);
  await pressButton(`${content.code}, ${content.customerName}`);
  await captureScreen('history-ticket', t('history.bringBackHint'));
  await pressButton(t('common.close'));

  await pressButton(`${t('history.today')}. `);
  await captureScreen('history-calendar', t('history.chooseDay'));
  await pressButton(t('common.close'));

  await selectTab(t('common.tabs.reports'));
  await captureScreen('reports-today', t('reports.arrivalsByHour'));
  await selectOption(t('reports.month'));
  await captureScreen('reports-month', t('reports.arrivalsByDay'));
  await page.getByText('Room 02').filter({ visible: true }).last().scrollIntoViewIfNeeded();
  await captureState('reports-month-rooms');
});

testEachVariant('the tabs without data', async ({ t, openApp }) => {
  const { admin } = await createTestOrganisation();
  const { page, selectOption, selectTab, captureScreen, captureState } = await openApp({ user: admin });
  await captureScreen('queue-empty', t('queue.waiting.emptyTitle'));

  await selectTab(t('common.tabs.history'));
  await captureState('history-empty', t('history.emptyTitle'));

  await selectTab(t('common.tabs.reports'));
  await captureState('reports-empty', t('reports.emptyTitle'));

  await page.route('**/getReport', (route) => route.abort());
  await selectOption(t('reports.week'));
  await captureState('reports-error', t('errors.network'));
});

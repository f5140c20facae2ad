import { randomUUID } from 'node:crypto';

import { DAY_MS, MINUTE_MS } from '@/domain/unit-time';

import { expect, test, VIEWPORTS } from '../support/e2e-fixtures';
import { getMiddayTimezone } from '../support/midday-timezone';
import { seedTicket, seedTickets } from '../support/queue-actions';
import {
  createEmptyTestOrganisation,
  createTestOrganisation,
  emulatorAdmin,
  updateStoredDocument,
} from '../support/test-organisation';
import { saveScreenshot, saveScreenshots } from './save-screenshot';

const SMALL_PHONE = { width: 320, height: 568 };
const NAMES = ['Daniel Okafor', 'Priya Nair', 'Tomás Ribeiro', null, 'Grace Walker', 'Yusuf Kaya', 'Chloé Martin'];
const LONG_NAME = 'Maria Aparecida da Conceição Albuquerque de Vasconcelos Figueiredo Nascimento e Bragança dos Santos';

const getMinutesAgoMs = (minutes) => Date.now() - minutes * MINUTE_MS;

async function createBusyClinic(calledFields = {}) {
  const organisation = await createTestOrganisation({
    unit: { name: 'Riverside Clinic', timezone: getMiddayTimezone() },
  });
  const waitingFields = Array.from({ length: 17 }, (_, index) => ({
    code: `A${43 + index}`,
    customer_name: NAMES[index % NAMES.length],
    created_at: getMinutesAgoMs(24 - index),
    is_priority: index === 1,
    needs_assistance: index === 1,
    service_point_id: index === 2 ? organisation.room2.id : null,
  }));
  await seedTickets(organisation, waitingFields);
  await seedTicket(organisation, 'called', {
    code: 'A42',
    customer_name: 'Maria Santos',
    created_at: getMinutesAgoMs(26),
    ...calledFields,
  });
  await seedTicket(organisation, 'in_service', {
    code: 'A41',
    customer_name: 'Omar Haddad',
    service_point_id: organisation.room2.id,
    started_at: getMinutesAgoMs(4),
  });
  return organisation;
}

async function saveSheetScreenshot(page, name) {
  await page.waitForFunction(() => document.getAnimations().every(({ playState }) => playState !== 'running'));
  await saveScreenshot(page, name);
}

function pressButton(page, name) {
  return page.getByRole('button', { name }).last().click();
}

test('the queue and its sheets', async ({ openPhone }) => {
  const page = await openPhone({ user: (await createBusyClinic()).admin });
  await expect(page.getByText('Maria Santos')).toBeVisible();
  await saveScreenshots(page, 'queue', [VIEWPORTS.phone, SMALL_PHONE, VIEWPORTS.tablet, VIEWPORTS.desktop]);

  await pressButton(page, /^A44,/);
  await saveSheetScreenshot(page, 'queue-actions');
  await pressButton(page, /^Edit ticket/);
  await saveSheetScreenshot(page, 'queue-edit');
  await pressButton(page, 'Close');

  await pressButton(page, /^Ticket$/);
  await page.getByLabel('Customer name (optional)').fill('Lucía Fernández');
  await saveSheetScreenshot(page, 'queue-new-ticket');
  await page.getByLabel('Ticket code').fill('a43');
  await pressButton(page, 'Add to queue');
  await expect(page.getByText(/already in the queue/)).toBeVisible();
  await saveSheetScreenshot(page, 'queue-new-ticket-duplicate');
  await page.getByLabel('Ticket code').fill('');
  await pressButton(page, 'Add to queue');
  await expect(page.getByRole('button', { name: 'Done' })).toBeEnabled();
  await saveSheetScreenshot(page, 'queue-ticket-added');
  await pressButton(page, 'Done');

  await pressButton(page, 'Start service');
  await expect(page.getByRole('button', { name: 'Done' })).toHaveAttribute('aria-busy', 'false');
  await saveScreenshot(page, 'queue-in-service');
  await pressButton(page, 'Forward');
  await saveSheetScreenshot(page, 'queue-forward');
  await pressButton(page, 'Close');

  await pressButton(page, 'Notice on the TV');
  await saveSheetScreenshot(page, 'queue-notice');
  await pressButton(page, 'Close');

  await pressButton(page, 'Search by name or code');
  await page.getByRole('textbox').fill('tomas');
  await saveScreenshot(page, 'queue-search');

  await pressButton(page, 'Cancel');
  await page.context().setOffline(true);
  await expect(page.getByText(/^Reconnecting/)).toBeVisible();
  await pressButton(page, /^Call next/);
  await expect(page.getByText('No connection – retry')).toBeVisible();
  await saveSheetScreenshot(page, 'queue-offline');
});

test('the empty states', async ({ organisation, openPhone }) => {
  const page = await openPhone({ user: organisation.operator });
  await expect(page.getByText('Nobody is waiting')).toBeVisible();
  await saveScreenshots(page, 'queue-empty', [VIEWPORTS.phone, VIEWPORTS.tablet]);

  const adminPage = await openPhone({ user: (await createEmptyTestOrganisation()).admin, path: '/queue' });
  await expect(adminPage.getByText('No units yet')).toBeVisible();
  await saveScreenshot(adminPage, 'queue-no-units');
});

test('the warnings and the longest content', async ({ openPhone }) => {
  const fields = { customer_name: LONG_NAME, needs_assistance: true, is_priority: true };
  const organisation = await createBusyClinic({ ...fields, code: 'WXYZ8888', call_count: 3 });
  await seedTicket(organisation, 'waiting', { ...fields, code: 'MMMM0000', created_at: Date.now() - DAY_MS });
  await updateStoredDocument('servicePoints', organisation.room1.id, { label: 'Cardiology consultation room 1' });
  await updateStoredDocument('unitSettings', organisation.unit.id, { notice_text: 'We are running 20 minutes late' });
  await emulatorAdmin.writeDocuments('displayHeartbeats', [
    { ...organisation.unitKeys, user_id: randomUUID(), last_seen_at: getMinutesAgoMs(10) },
  ]);

  const page = await openPhone({ user: organisation.operator });
  await expect(page.getByText(/The TV is offline/)).toBeVisible();
  await saveScreenshots(page, 'queue-longest', [{ width: 360, height: 1200 }, VIEWPORTS.tablet]);
  await pressButton(page, 'No-show');
  await saveSheetScreenshot(page, 'queue-no-show');
});

for (const [language, newTicketLabel] of [
  ['fr', 'Ticket'],
  ['ar', 'تذكرة'],
]) {
  test(`the queue in ${language}`, async ({ openPhone }) => {
    const page = await openPhone({ user: (await createBusyClinic()).admin, locale: language });
    await expect(page.getByText('Maria Santos')).toBeVisible();
    await saveScreenshot(page, `queue-${language}`);
    await page.getByRole('button', { name: newTicketLabel, exact: true }).click();
    await saveSheetScreenshot(page, `queue-new-ticket-${language}`);
  });
}

/**
 * Approximates a 200% system font scale, which a browser lacks: doubles each text, except that it applies the
 * `maxFontSizeMultiplier` of the AppText variant with that font size.
 */
function scaleFonts(page) {
  return page.evaluate(() => {
    const multipliersBySize = { 44: 1.3, 28: 1.5, 15: 1.5, 12: 1.2 };
    for (const element of document.querySelectorAll('[dir=auto]:not([aria-hidden]):not([data-scaled])')) {
      const { fontSize, lineHeight } = getComputedStyle(element);
      const multiplier = multipliersBySize[parseFloat(fontSize)] ?? 2;
      element.style.fontSize = `${parseFloat(fontSize) * multiplier}px`;
      element.style.lineHeight = `${parseFloat(lineHeight) * multiplier}px`;
      element.dataset.scaled = 'true';
    }
  });
}

test('the staff tabs at 200% font scale', async ({ openPhone }) => {
  const page = await openPhone({ user: (await createBusyClinic()).admin });
  const readyTextsByTab = {
    History: 'A59',
    Reports: 'Arrivals by hour',
    Manage: 'Team',
    Account: 'Pair a TV',
    Queue: 'A43',
  };
  for (const [tab, readyText] of Object.entries(readyTextsByTab)) {
    await page.getByRole('tab', { name: tab }).click();
    await expect(page.getByText(readyText, { exact: true }).filter({ visible: true }).first()).toBeVisible();
    await scaleFonts(page);
    await saveScreenshot(page, `font-scale-${tab.toLowerCase()}`);
  }
  await page.getByRole('button', { name: 'Ticket', exact: true }).click();
  await expect(page.getByLabel('Ticket code')).toBeVisible();
  await scaleFonts(page);
  await saveScreenshot(page, 'font-scale-new-ticket');
});

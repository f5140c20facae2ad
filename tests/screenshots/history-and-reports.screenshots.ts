import { HOUR_MS } from '@/domain/unit-time';
import { messagesByLanguage } from '@/locales';

import { expect, test, VIEWPORTS } from '../support/e2e-fixtures';
import { createOrganisationWithHistory } from '../support/history-organisation';
import { emulatorAdmin, updateStoredDocument } from '../support/test-organisation';
import { saveScreenshot, saveScreenshots } from './save-screenshot';

const SMALL_PHONE = { width: 320, height: 568 };
const FULL_REPORT_VIEWPORT = { width: 390, height: 1300 };
const ALL_VIEWPORTS = [VIEWPORTS.phone, SMALL_PHONE, VIEWPORTS.tablet, VIEWPORTS.desktop];
const LONGEST_NAME =
  'Maria Aparecida da Conceição Albuquerque de Vasconcelos Figueiredo dos Santos e Silva Nascimento Jr.';

/** Adds the longest room label, code and name, and returns their ticket: a no-show that waited for hours. */
async function addLongestContent({ room2, unitKeys }) {
  await updateStoredDocument('servicePoints', room2.id, { label: 'Consultation et vaccination 12' });
  const nowMs = Date.now();
  const [ticket] = await emulatorAdmin.writeDocuments('tickets', [
    {
      ...unitKeys,
      code: 'WWWW8888',
      customer_name: LONGEST_NAME,
      status: 'no_show',
      position: 0,
      is_priority: true,
      service_point_id: room2.id,
      created_at: nowMs - 2.5 * HOUR_MS,
      called_at: nowMs - 0.1 * HOUR_MS,
      closed_at: nowMs,
    },
  ]);
  return ticket;
}

/** Waits for the sheet's entering animation, which Reanimated runs as a CSS animation. */
async function waitForSheet(page) {
  await page.getByRole('dialog').getByRole('heading').first().click({ trial: true });
}

for (const language of ['en', 'fr', 'ar']) {
  const { history, reports, common } = messagesByLanguage[language];
  const viewports = language === 'en' ? ALL_VIEWPORTS : [VIEWPORTS.phone, SMALL_PHONE];

  test(`History and Reports in ${language}`, async ({ openPhone }) => {
    const organisation = await createOrganisationWithHistory({ dayCount: 30, ticketsPerDay: 150 });
    const noShow =
      language === 'en'
        ? organisation.todayTickets.find((ticket) => ticket.status === 'no_show')
        : await addLongestContent(organisation);
    const page = await openPhone({ user: organisation.admin, path: '/history', locale: language });
    await page
      .getByRole('button', { name: /^A\d+,/ })
      .first()
      .waitFor();
    await saveScreenshots(page, `history-${language}`, viewports);

    await page.getByRole('textbox').fill(noShow.code);
    await page.getByRole('button', { name: `${noShow.code},` }).click();
    await page.getByText(history.bringBackHint).waitFor();
    await waitForSheet(page);
    await saveScreenshots(page, `history-ticket-${language}`, viewports);
    await page.getByRole('button', { name: common.close }).click();

    await page.getByRole('button', { name: history.chooseDay }).click();
    await waitForSheet(page);
    await saveScreenshots(page, `history-calendar-${language}`, viewports);
    await page.getByRole('button', { name: common.close }).click();

    await page.getByRole('tab', { name: common.tabs.reports }).click();
    await page.getByText(reports.arrivalsByHour).waitFor();
    await saveScreenshots(page, `reports-today-${language}`, viewports);

    await page.getByRole('radio', { name: reports.month }).click();
    await page.getByText(reports.arrivalsByDay).waitFor();
    await saveScreenshots(page, `reports-month-${language}`, [...viewports, FULL_REPORT_VIEWPORT]);
  });
}

test('History and Reports without data', async ({ organisation, openPhone }) => {
  const page = await openPhone({ user: organisation.admin, path: '/history' });
  await expect(page.getByText('No tickets on this day')).toBeVisible();
  await saveScreenshot(page, 'history-empty');

  await page.getByRole('tab', { name: 'Reports' }).click();
  await expect(page.getByText('No tickets in this period')).toBeVisible();
  await saveScreenshot(page, 'reports-empty');

  await page.route('**/getReport', (route) => route.abort());
  await page.getByRole('radio', { name: '7 days' }).click();
  await expect(page.getByText('No connection – retry')).toBeVisible();
  await saveScreenshot(page, 'reports-error');
});

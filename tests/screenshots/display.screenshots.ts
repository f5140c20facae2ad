import { MINUTE_MS } from '@/domain/unit-time';

import { startSampleFeed } from '../../dev/sample-feed';
import { openLiveDisplay, skipOverlay, waitUntilLive } from '../support/display-page';
import { expect, test, VIEWPORTS } from '../support/e2e-fixtures';
import { getTimezoneAtHour } from '../support/timezone-at-hour';
import { createRemoteDriver } from '../support/remote-driver';
import { seedCalls, seedWaitingTickets } from '../support/seed-display';
import { createEmptyTestOrganisation, createTestOrganisation, emulatorAdmin } from '../support/test-organisation';
import { testPorts } from '../support/test-ports';
import { DISPLAY_LOCALES } from './display-locales';
import { saveScreenshot, saveScreenshots } from './save-screenshot';

const TV_VIEWPORTS = [VIEWPORTS.tv, VIEWPORTS.androidTv];
const TOUCH_VIEWPORTS = [VIEWPORTS.phone, { width: 844, height: 390 }, VIEWPORTS.tablet, { width: 1180, height: 820 }];

const LONG_NAME =
  'Maximiliana-Alexandrina Wolfeschlegelsteinhausen de Albuquerque Montgomery-Featherstonehaugh Williams'.slice(0, 100);
const LONG_NOTICE =
  'En raison d’une urgence, les consultations du docteur Montgomery ont environ quarante minutes de retard. Nous vous remercions vivement de patienter.';
const LONG_HEADLINE =
  'Les trains de nuit reviennent sur la ligne côtière après dix ans d’interruption, avec six allers-retours par semaine et des voitures toutes rénovées';
const LONG_TEMPLATE =
  '{name}, titulaire du ticket {code}, nous vous remercions d’avoir patienté et vous prions de vous présenter dès maintenant, avec votre carte et votre ordonnance, à l’endroit suivant : {room}';

const SAMPLES = {
  en: {
    unitName: 'Riverside Clinic',
    names: [
      'Daniel Okafor',
      'Priya Nair',
      'Tomás Reis',
      null,
      'Grace Wong',
      'Yusuf Kaya',
      'Chloé Martin',
      'Maria Santos',
    ],
    rooms: ['Room 03', 'Room 01', 'Counter 1', 'Room 02'],
  },
  fr: {
    unitName: 'Centre hospitalier intercommunal de Villeneuve-Saint-Georges',
    names: [LONG_NAME, 'Zoé Li', LONG_NAME],
    rooms: ['Salle de radiologie numéro 12B', 'Guichet 4'],
    codes: ['XPTO1234', 'A7', 'WWWWWWWW'],
    notice: LONG_NOTICE,
    headline: LONG_HEADLINE,
    template: LONG_TEMPLATE,
  },
  ar: {
    unitName: 'عيادة النهر',
    names: ['ليلى حداد', 'عبد الرحمن الشامي', 'Grace Wong', null],
    rooms: ['غرفة 01', 'قسم الأشعة والتصوير الطبي 12'],
    codes: ['A43', 'WWWWWWWW', 'B7', 'XPTO1234'],
    headline:
      'عودة القطارات الليلية إلى الخط الساحلي بعد توقف دام عشر سنوات، بست رحلات في الأسبوع وعربات مجددة بالكامل',
    notice: 'نتأخر اليوم 20 دقيقة. شكرًا لصبركم.',
  },
};

let feedServer;

test.beforeAll(async () => {
  feedServer = await startSampleFeed(testPorts.sampleFeed);
});

test.afterAll(() => feedServer.close());

const pickCyclic = (values, index) => values[index % values.length];

function buildCalls({ names, rooms, codes }, sequences) {
  return sequences.map((sequence) => ({
    sequence,
    customer_name: pickCyclic(names, sequence - 1),
    service_point_label: pickCyclic(rooms, sequence),
    created_at: Date.now() - Math.max(0, 9 - sequence) * 3 * MINUTE_MS,
    ...(codes && { ticket_code: pickCyclic(codes, sequence + 1) }),
  }));
}

async function createBusyOrganisation(language) {
  const { unitName, names, codes, notice = '', template = '' } = SAMPLES[language];
  const organisation = await createTestOrganisation({
    unit: { name: unitName, timezone: getTimezoneAtHour(10) },
    unitSettings: { language, notice_text: notice, phrase_template: template, overlay_seconds: 30 },
  });
  const tickets = Array.from({ length: 17 }, (_, index) => ({
    customer_name: pickCyclic(names, index),
    ...(codes && { code: pickCyclic(codes, index), waitedMinutes: 120 - index }),
  }));
  await seedWaitingTickets(organisation, tickets);
  await seedCalls(organisation, buildCalls(SAMPLES[language], [1, 2, 3, 4, 5, 6, 7, 8]));
  return organisation;
}

/** Replaces the sample feed's English headlines with the one of `language`, if it has one. */
async function routeHeadline(page, language) {
  const { headline } = SAMPLES[language];
  if (!headline) return;
  const item = { id: 'headline', title: headline, source: 'Harbour Wire', published_at: Date.now() - 25 * MINUTE_MS };
  const result = { items: [item], fetched_at: Date.now() };
  await page.route('**/newsFeed', (route) => route.fulfill({ json: { result } }));
}

async function reloadWithConfig(page, changes) {
  await page.evaluate((fields) => {
    localStorage.setItem(
      'device-config',
      JSON.stringify({ ...JSON.parse(localStorage.getItem('device-config')), ...fields }),
    );
  }, changes);
  await page.reload();
  await waitUntilLive(page);
}

for (const { language, t } of DISPLAY_LOCALES) {
  test(`TV display in ${language}`, async ({ openTv }) => {
    const organisation = await createBusyOrganisation(language);
    const { page, remote } = await openLiveDisplay(openTv, organisation, {
      viewport: VIEWPORTS.tv,
      async preparePage(newPage) {
        await newPage.clock.install();
        await routeHeadline(newPage, language);
      },
    });
    if (language === 'fr') await reloadWithConfig(page, { privacy: 'full' });
    await expect(page.getByTestId('news-band')).toBeVisible();
    await saveScreenshots(page, `tv-display-${language}`, TV_VIEWPORTS);

    await remote.pressMenu();
    await saveScreenshots(page, `tv-settings-${language}`, TV_VIEWPORTS);
    await remote.pressBack();
    await remote.pressBack();
    await saveScreenshot(page, `tv-leave-${language}`);
    await remote.pressBack();

    await reloadWithConfig(page, { large_text: true });
    await expect(page.getByTestId('news-band')).toBeVisible();
    await saveScreenshots(page, `tv-large-text-${language}`, [VIEWPORTS.tv, VIEWPORTS.phone]);
    await reloadWithConfig(page, { large_text: false });

    await seedCalls(organisation, buildCalls(SAMPLES[language], [9, 10, 11, 12]));
    await expect(page.getByTestId('pending-calls')).toBeVisible();
    await saveScreenshots(page, `tv-overlay-${language}`, [...TV_VIEWPORTS, VIEWPORTS.phone]);
    for (const utteranceCount of [1, 2, 3]) await skipOverlay(page, utteranceCount);

    await page.evaluate(() => (window.speechRecorder.mode = 'error'));
    await page.context().setOffline(true);
    await expect(async () => {
      await page.clock.fastForward(30_000);
      await expect(page.getByTestId('connection-offline')).toBeVisible({ timeout: 500 });
    }).toPass();
    await saveScreenshots(page, `tv-offline-${language}`, [VIEWPORTS.tv, VIEWPORTS.phone]);

    await remote.pressMenu();
    await remote.selectControl(t('settings.largeText'));
    await remote.pressBack();
    await saveScreenshot(page, `tv-large-text-offline-${language}`);
  });

  test(`staff preview in ${language}`, async ({ openPhone }) => {
    const organisation = await createBusyOrganisation(language);
    const page = await openPhone({ user: organisation.operator, path: '/account' });
    await page.getByRole('button', { name: /Preview/ }).click();
    await waitUntilLive(page);
    await expect(page.getByTestId('news-band')).toBeVisible();
    await saveScreenshots(page, `preview-${language}`, TOUCH_VIEWPORTS);

    await page.getByRole('button').last().click();
    await saveScreenshots(page, `preview-settings-${language}`, TOUCH_VIEWPORTS);
  });

  test(`Unit picker and an empty display in ${language}`, async ({ openTv }) => {
    const organisation = await createEmptyTestOrganisation();
    const page = await openTv({ locale: language, user: organisation.display, viewport: VIEWPORTS.tv });
    const remote = createRemoteDriver(page);
    await expect(page.getByText(t('units.empty'))).toBeVisible();
    await saveScreenshots(page, `tv-units-empty-${language}`, [VIEWPORTS.tv, VIEWPORTS.phone]);

    for (const [name, city] of [
      ['Riverside Clinic', 'Lisbon'],
      ['Harbour Lab', 'Porto'],
      [SAMPLES.ar.unitName, 'بيروت'],
      [SAMPLES.fr.unitName, 'Paris'],
    ]) {
      await emulatorAdmin.createUnit({ org_id: organisation.id, name, city }, { language });
    }
    await remote.selectControl('Riverside Clinic, Lisbon');
    await expect(page.getByTestId('news-band')).toBeVisible();
    await saveScreenshots(page, `tv-display-empty-${language}`, [VIEWPORTS.tv, VIEWPORTS.phone]);

    await remote.pressMenu();
    await remote.selectControl(t('common.signOut'));
    await saveScreenshots(page, `tv-sign-out-${language}`, [VIEWPORTS.tv, VIEWPORTS.phone]);
    await remote.pressBack();
    await remote.selectControl(t('settings.changeUnit'));
    await remote.expectFocus('Riverside Clinic, Lisbon');
    await saveScreenshots(page, `tv-units-${language}`, [...TV_VIEWPORTS, VIEWPORTS.phone]);
  });
}

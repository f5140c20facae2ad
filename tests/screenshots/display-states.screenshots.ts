import { openLiveDisplay } from '../support/display-page';
import { expect, test, VIEWPORTS } from '../support/e2e-fixtures';
import { seedWaitingTickets } from '../support/seed-display';
import { updateStoredDocument } from '../support/test-organisation';
import { testOrigins } from '../support/test-ports';
import { DISPLAY_LOCALES } from './display-locales';
import { saveScreenshots } from './save-screenshot';

const STATE_VIEWPORTS = [VIEWPORTS.tv, VIEWPORTS.phone];

/** Returns a `preparePage` that leaves each request to `pathPattern` of the Firestore emulator pending. */
function stallFirestore(pathPattern) {
  return (page) => page.route(`${testOrigins.firestore}/${pathPattern}`, () => {});
}

/** Runs in the page. Sizing a ticket code calls `normalize`, so the next waiting card throws while it renders. */
function injectRenderError() {
  Reflect.set(String.prototype, 'normalize', () => {
    throw new Error('Injected render error');
  });
}

test('the splash', async ({ organisation, openTv }) => {
  const page = await openTv({ user: organisation.display, preparePage: stallFirestore('**') });
  await expect(page.getByRole('progressbar')).toBeVisible();
  await saveScreenshots(page, 'tv-splash', STATE_VIEWPORTS);
});

for (const { language, t } of DISPLAY_LOCALES) {
  test(`a display with no data yet in ${language}`, async ({ organisation, openTv }) => {
    const page = await openTv({
      locale: language,
      user: organisation.display,
      unit: organisation.unit,
      preparePage: stallFirestore('v1/**'),
    });
    await expect(page.getByTestId('connection-status')).toBeVisible();
    await saveScreenshots(page, `tv-display-loading-${language}`, STATE_VIEWPORTS);

    await expect(page.getByText(t('display.noData.title'))).toBeVisible();
    await saveScreenshots(page, `tv-display-unreachable-${language}`, STATE_VIEWPORTS);
  });

  test(`the Unit picker with no connection in ${language}`, async ({ organisation, openTv }) => {
    const page = await openTv({ locale: language, user: organisation.display });
    await expect(page.getByText(organisation.unit.name)).toBeVisible();
    await stallFirestore('**')(page);
    await page.reload();
    await expect(page.getByText(t('units.title'))).toBeVisible();
    await saveScreenshots(page, `tv-units-loading-${language}`, STATE_VIEWPORTS);

    await expect(page.getByText(t('errors.network'))).toBeVisible();
    await saveScreenshots(page, `tv-units-error-${language}`, STATE_VIEWPORTS);
  });

  test(`the restart notice in ${language}`, async ({ organisation, openTv }) => {
    await updateStoredDocument('unitSettings', organisation.unit.id, { language });
    const { page } = await openLiveDisplay(openTv, organisation);
    await page.evaluate(injectRenderError);
    await seedWaitingTickets(organisation, [{}]);
    await expect(page.getByText(t('display.restart.title'))).toBeVisible();
    await saveScreenshots(page, `tv-restart-${language}`, STATE_VIEWPORTS);
  });
}

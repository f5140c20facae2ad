import { expect, test, VIEWPORTS } from '../support/e2e-fixtures';
import { testOrigins } from '../support/test-ports';
import { saveScreenshots } from './save-screenshot';

const STATE_VIEWPORTS = [VIEWPORTS.tv, VIEWPORTS.phone];

/** Leaves each request to `pathPattern` of the Firestore emulator unanswered. */
function stallFirestore(pathPattern) {
  return (page) => page.route(`${testOrigins.firestore}/${pathPattern}`, () => {});
}

test('the splash', async ({ organisation, openTv }) => {
  const page = await openTv({ user: organisation.display, preparePage: stallFirestore('**') });
  await expect(page.getByRole('progressbar')).toBeVisible();
  await saveScreenshots(page, 'tv-splash', STATE_VIEWPORTS);
});

test('a display with no data yet', async ({ organisation, openTv }) => {
  const page = await openTv({
    user: organisation.display,
    unit: organisation.unit,
    preparePage: stallFirestore('v1/**'),
  });
  await expect(page.getByTestId('connection-status')).toBeVisible();
  await saveScreenshots(page, 'tv-display-loading', STATE_VIEWPORTS);

  await expect(page.getByText('Can’t reach the queue')).toBeVisible();
  await saveScreenshots(page, 'tv-display-unreachable', STATE_VIEWPORTS);
});

test('the Unit picker with no connection', async ({ organisation, openTv }) => {
  const page = await openTv({ user: organisation.display });
  await expect(page.getByText(organisation.unit.name)).toBeVisible();
  await stallFirestore('**')(page);
  await page.reload();
  await expect(page.getByText('Choose a unit')).toBeVisible();
  await saveScreenshots(page, 'tv-units-loading', STATE_VIEWPORTS);

  await expect(page.getByText('No connection – retry')).toBeVisible();
  await saveScreenshots(page, 'tv-units-error', STATE_VIEWPORTS);
});

import { openLiveDisplay, waitUntilLive } from '../support/display-page';
import { expect } from '../support/e2e-fixtures';
import { test } from '../support/fault-proxy';

function readRefreshFailureMs(page) {
  return page.evaluate(() => JSON.parse(localStorage.getItem('refresh-failure-ms')) ?? -1);
}

/** Advances the page's clock, and waits until the app has counted `minutes` of failed refresh in total. */
async function advanceToFailureMinute(page, minutes) {
  const targetMs = minutes * 60_000;
  await page.clock.fastForward(Math.ceil(targetMs - (await readRefreshFailureMs(page))));
  await expect.poll(() => readRefreshFailureMs(page)).toBeGreaterThanOrEqual(targetMs);
}

test('a TV stays signed in for 59 minutes of failed refresh, shows Sign-in at 61, and returns by itself', async ({
  organisation,
  openTv,
  faultProxy,
}) => {
  const { page } = await openLiveDisplay(openTv, organisation, {
    ...faultProxy.appOptions,
    async preparePage(newPage) {
      await faultProxy.appOptions.preparePage(newPage);
      await newPage.clock.install();
    },
  });
  faultProxy.setFault('reset');
  await page.clock.fastForward(15_000);
  await expect.poll(() => readRefreshFailureMs(page)).toBeGreaterThanOrEqual(0);

  await advanceToFailureMinute(page, 59);
  await expect(page.getByTestId('connection-status')).toBeVisible();

  await advanceToFailureMinute(page, 61);
  await expect(page.getByText('Set up this screen')).toBeVisible();

  faultProxy.clearFaults();
  await page.clock.fastForward(30_000);
  await waitUntilLive(page);
  await expect(page.getByText('Test Clinic')).toBeVisible();
});

import { test as baseTest, expect } from '@playwright/test';

import { getPreviewOrigin } from '../../dev/emulators/addresses';
import { installSpeechRecorder } from './speech-recorder';
import { createTestOrganisation } from './test-organisation';
import { testPorts } from './test-ports';

export { expect };

export const VIEWPORTS = {
  tv: { width: 1920, height: 1080 },
  androidTv: { width: 960, height: 540 },
  phone: { width: 390, height: 844 },
  tablet: { width: 820, height: 1180 },
  desktop: { width: 1440, height: 900 },
};

function buildAppUrl({ preview, appPort = testPorts.app, path = '/', user, unit }) {
  const url = new URL(path, getPreviewOrigin(preview, appPort));
  if (user) {
    url.searchParams.set('email', user.email);
    url.searchParams.set('password', user.password);
  }
  if (unit) url.searchParams.set('unit', unit.id);
  return url.href;
}

/**
 * `openTv(options)` and `openPhone(options)` each open the dev entry as a new device and return its page.
 * Options: `user` signs in, `unit` is the display's saved unit, `path`, `viewport`, `locale`, `appPort`,
 * and `preparePage(page)`, which runs before the app loads. An uncaught error in a page fails the test.
 */
export const test = baseTest.extend({
  organisation: async ({}, use) => use(await createTestOrganisation()),

  openApp: async ({ browser }, use) => {
    const contexts = [];
    const pageErrors = [];
    await use(async ({ viewport, locale = 'en-GB', preparePage, ...urlOptions }) => {
      const context = await browser.newContext({ viewport, locale, timezoneId: 'Europe/Lisbon' });
      contexts.push(context);
      await context.addInitScript(installSpeechRecorder);
      const page = await context.newPage();
      page.on('pageerror', (error) => pageErrors.push(error.stack ?? error.message));
      await preparePage?.(page);
      await page.goto(buildAppUrl(urlOptions));
      return page;
    });
    await Promise.all(contexts.map((context) => context.close()));
    expect(pageErrors).toEqual([]);
  },

  openTv: ({ openApp }, use) => use((options) => openApp({ preview: 'tv', viewport: VIEWPORTS.androidTv, ...options })),
  openPhone: ({ openApp }, use) =>
    use((options) => openApp({ preview: 'phone', viewport: VIEWPORTS.phone, ...options })),
});

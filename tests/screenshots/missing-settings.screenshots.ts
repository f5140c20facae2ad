import { execFileSync } from 'node:child_process';
import { once } from 'node:events';
import http from 'node:http';
import path from 'node:path';

import { expect, test } from '@playwright/test';
import sirv from 'sirv';

import { LOOPBACK_HOST } from '../../dev/emulators/addresses';
import { EXPO_ENV } from '../../dev/emulators/expo-env';
import { getRuntimeDirectory, ROOT_DIRECTORY } from '../../dev/emulators/paths';
import { VIEWPORTS } from '../support/e2e-fixtures';
import { testPorts } from '../support/test-ports';
import { DISPLAY_LOCALES } from './display-locales';
import { saveScreenshots } from './save-screenshot';

const OUTPUT_DIRECTORY = path.join(getRuntimeDirectory(testPorts), 'web-without-settings');
const EMPTY_SETTINGS = { FIREBASE_API_KEY: '', FIREBASE_PROJECT_ID: '' };
const EXPORT_TIMEOUT_MS = 600_000;

let server;

// The dev entry always has the emulators' settings, so this file exports the release entry.
test.beforeAll(async () => {
  test.setTimeout(EXPORT_TIMEOUT_MS);
  execFileSync('npx', ['expo', 'export', '--platform', 'web', '--no-minify', '--output-dir', OUTPUT_DIRECTORY], {
    cwd: ROOT_DIRECTORY,
    env: { ...process.env, ...EXPO_ENV, ...EMPTY_SETTINGS },
    stdio: ['ignore', 'ignore', 'inherit'],
  });
  server = http.createServer(sirv(OUTPUT_DIRECTORY, { single: true }));
  await once(server.listen(0, LOOPBACK_HOST), 'listening');
});

test.afterAll(() => server?.close());

for (const { language, t } of DISPLAY_LOCALES) {
  test.describe(() => {
    test.use({ locale: language });

    test(`a build with no Firebase settings in ${language}`, async ({ page }) => {
      await page.goto(`http://${LOOPBACK_HOST}:${server.address().port}`);
      await expect(page.getByText(t('common.missingSettings.title'))).toBeVisible();
      await saveScreenshots(page, `tv-missing-settings-${language}`, [VIEWPORTS.tv, VIEWPORTS.phone]);
    });
  });
}

import path from 'node:path';

import which from 'which';

import { ROOT_DIRECTORY } from '../../dev/emulators/paths';

function findChromium() {
  const candidates = process.env.CHROMIUM_PATH
    ? [process.env.CHROMIUM_PATH]
    : ['chromium', 'chromium-browser', 'google-chrome'];
  const executablePath = candidates.map((name) => which.sync(name, { nothrow: true })).find(Boolean);
  if (!executablePath)
    throw new Error(`None of ${candidates.join(', ')} was found. Set CHROMIUM_PATH to Chromium or Chrome.`);
  return executablePath;
}

/** What the end-to-end tests, the benchmarks, the soak test and the screenshots share. */
export const basePlaywrightConfig = {
  globalSetup: path.join(ROOT_DIRECTORY, 'tests/support/web-app.ts'),
  outputDir: path.join(ROOT_DIRECTORY, 'test-results'),
  reporter: 'list',
  forbidOnly: true,
  workers: 1,
  timeout: 180_000,
  expect: { timeout: 30_000 },
  use: {
    actionTimeout: 30_000,
    launchOptions: {
      executablePath: findChromium(),
      args: ['--disable-gpu', '--disable-quic', '--autoplay-policy=no-user-gesture-required'],
    },
  },
};

import { defineConfig } from '@playwright/test';

import { basePlaywrightConfig } from '../support/playwright-config';

export default defineConfig({ ...basePlaywrightConfig, testDir: '.', testMatch: '*.screenshots.ts' });

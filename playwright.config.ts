import { defineConfig } from '@playwright/test';

import { basePlaywrightConfig } from './tests/support/playwright-config';

export default defineConfig({ ...basePlaywrightConfig, testDir: 'tests/e2e' });

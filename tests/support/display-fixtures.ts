import { test as appTest } from './e2e-fixtures';
import { createTestOrganisation } from './test-organisation';

/** Its unit has the longest overlay, which cannot end before an assertion. `skipOverlay` ends it on the page's clock. */
export const test = appTest.extend({
  organisation: async ({}, use) => use(await createTestOrganisation({ unitSettings: { overlay_seconds: 30 } })),
});

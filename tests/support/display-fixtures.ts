import { test as appTest } from './e2e-fixtures';
import { getMiddayTimezone } from './midday-timezone';
import { createTestOrganisation } from './test-organisation';

/**
 * Its `organisation` has a unit at midday, so no test crosses the unit's midnight, and the longest overlay, which
 * cannot end before an assertion on a slow machine. `skipOverlay` ends it on the page's clock.
 */
export const test = appTest.extend({
  organisation: async ({}, use) =>
    use(
      await createTestOrganisation({ unit: { timezone: getMiddayTimezone() }, unitSettings: { overlay_seconds: 30 } }),
    ),
});

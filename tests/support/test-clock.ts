/** The time at which each component test starts, so that no result depends on the time of day. */
export const TEST_START_MS = Date.parse('2027-01-12T12:00:00Z');

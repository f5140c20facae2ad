import { randomUUID } from 'node:crypto';

import { DEVICE_CODE_LIFETIME_MS, DEVICE_CODE_START_LIMIT } from '../../functions/src/pairing/pairing-limits';
import { consumeRateLimit } from '../../functions/src/shared/rate-limit';

jest.mock('../../functions/src/shared/firebase', () => ({
  getDatabase: () => jest.requireActual('../support/test-organisation').emulatorAdmin.firestore,
}));

const LIMIT = { name: 'test', maxCount: 2, windowMs: 60_000 };

let subject;
let startMs;

beforeEach(() => {
  subject = randomUUID();
  startMs = Date.now();
});

/** Makes one attempt at each offset from the start, and returns whether each was allowed. */
async function runAttemptsAt(offsetsMs, limit = LIMIT) {
  const results = [];
  for (const offsetMs of offsetsMs) {
    results.push(
      await consumeRateLimit(limit, subject, startMs + offsetMs).then(
        () => 'allowed',
        (error) => error.reason,
      ),
    );
  }
  return results;
}

test('blocks for a full window after the last allowed attempt', async () => {
  expect(await runAttemptsAt([0, 50_000, 109_999, 110_000])).toEqual(['allowed', 'allowed', 'rate_limited', 'allowed']);
});

test('counts each subject separately', async () => {
  await runAttemptsAt([0, 0]);
  subject = randomUUID();

  expect(await runAttemptsAt([0])).toEqual(['allowed']);
});

test('never blocks displays that each renew their code once a lifetime', async () => {
  const displayCount = 3;
  const limit = { ...DEVICE_CODE_START_LIMIT, maxCount: displayCount + 1 };
  const offsetsMs = Array.from({ length: 12 }, (_value, index) => (index * DEVICE_CODE_LIFETIME_MS) / displayCount);

  expect(await runAttemptsAt(offsetsMs, limit)).toEqual(offsetsMs.map(() => 'allowed'));
});

import { HOUR_MS, MINUTE_MS } from '@/domain/unit-time';

import { createFeedCache } from './feed-cache';

jest.mock('firebase-functions/logger', () => ({ warn: jest.fn() }));

const FEED = { id: 'harbour' };
const START_MS = Date.parse('2026-09-15T12:00:00Z');

let loadItems;
let readFeed;

beforeEach(() => {
  jest.useFakeTimers({ now: START_MS });
  loadItems = jest.fn(async (feed) => [{ title: `${feed.id} ${loadItems.mock.calls.length}` }]);
  readFeed = createFeedCache(loadItems);
});

/** Caches one result, then advances the clock by `elapsedMs` and makes every later load fail. */
async function startOutage(elapsedMs) {
  await readFeed(FEED);
  loadItems.mockRejectedValue(new Error('status=503'));
  jest.advanceTimersByTime(elapsedMs);
}

test('concurrent reads share one load', async () => {
  await Promise.all(Array.from({ length: 50 }, () => readFeed(FEED)));

  expect(loadItems).toHaveBeenCalledTimes(1);
});

test.each([
  [10 * MINUTE_MS - 1, 'harbour 1'],
  [10 * MINUTE_MS, 'harbour 2'],
])('a read %d ms after the first returns "%s"', async (elapsedMs, expectedTitle) => {
  await readFeed(FEED);
  jest.advanceTimersByTime(elapsedMs);

  expect((await readFeed(FEED)).items).toEqual([{ title: expectedTitle }]);
});

test('caches each feed separately', async () => {
  await readFeed(FEED);

  expect((await readFeed({ id: 'valley' })).items).toEqual([{ title: 'valley 2' }]);
});

test('a failed refresh returns the cached items with their original fetch time', async () => {
  await startOutage(HOUR_MS);

  expect(await readFeed(FEED)).toEqual({ items: [{ title: 'harbour 1' }], fetched_at: START_MS });
});

test('a failed refresh is not repeated by the next read', async () => {
  await startOutage(HOUR_MS);

  await readFeed(FEED);
  await readFeed(FEED);

  expect(loadItems).toHaveBeenCalledTimes(2);
});

test('fails once the cached items are 6 hours old', async () => {
  await startOutage(6 * HOUR_MS);

  await expect(readFeed(FEED)).rejects.toMatchObject({ reason: 'news_unavailable' });
});

test('a failure without cached items does not delay the next load', async () => {
  loadItems.mockRejectedValueOnce(new Error('status=503'));
  await expect(readFeed(FEED)).rejects.toMatchObject({ reason: 'news_unavailable' });

  expect((await readFeed(FEED)).items).toEqual([{ title: 'harbour 2' }]);
});

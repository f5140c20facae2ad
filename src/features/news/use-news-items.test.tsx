import { QueryClientProvider } from '@tanstack/react-query';
import { act, renderHook } from '@testing-library/react-native';

import { HOUR_MS, MINUTE_MS } from '@/domain/unit-time';
import { getServerClock } from '@/features/connection/server-clock';
import { getQueryClient } from '@/services/query-client';
import { ServicesContext } from '@/services/services-context';

import { createFakeServices, UNIT_ID } from '../../../tests/support/fake-services';
import { waitForSqlite } from '../../../tests/support/fake-sqlite';
import { useNewsItems } from './use-news-items';

const OPTIONS = { unitId: UNIT_ID, settings: { news_feed_id: null, language: 'en' }, isEnabled: true };

let services;

const advanceTime = (durationMs = 1) => act(() => jest.advanceTimersByTimeAsync(durationMs));
const getRequestCount = () => services.functions.callFunction.mock.calls.length;

function serveHeadline(title, fetchedAtMs = Date.now()) {
  const item = { id: title, title, source: 'Harbour Wire', published_at: fetchedAtMs };
  services.functions.handlers.newsFeed = () => ({ items: [item], fetched_at: fetchedAtMs });
}

function disconnectFeed() {
  delete services.functions.handlers.newsFeed;
}

function Providers({ children }) {
  return (
    <ServicesContext value={services}>
      <QueryClientProvider client={getQueryClient(services)}>{children}</QueryClientProvider>
    </ServicesContext>
  );
}

async function renderNews(initialProps = OPTIONS) {
  const hook = renderHook(useNewsItems, { wrapper: Providers, initialProps });
  await advanceTime();
  return { ...hook, getTitles: () => hook.result.current.map((item) => item.title) };
}

/** Fetches one headline, then starts the app again `elapsedMs` later with the feed unreachable. */
async function restartOffline(elapsedMs) {
  (await renderNews()).unmount();
  disconnectFeed();
  jest.setSystemTime(Date.now() + elapsedMs);
  services = { ...services };
  return renderNews();
}

beforeAll(waitForSqlite);

beforeEach(() => {
  jest.useFakeTimers({ now: Date.parse('2026-09-15T12:00:00Z') });
  services = createFakeServices({ role: 'display' });
  serveHeadline('First');
});

test('returns the fetched headlines', async () => {
  expect((await renderNews()).getTitles()).toEqual(['First']);
});

test('refreshes after 10 minutes', async () => {
  const news = await renderNews();
  serveHeadline('Second');

  await advanceTime(10 * MINUTE_MS + 1);

  expect(news.getTitles()).toEqual(['Second']);
});

test.each([{ news_feed_id: 'dw-english' }, { language: 'fr' }])(
  'refetches at once on the change %j',
  async (change) => {
    const news = await renderNews();
    serveHeadline('Second');

    news.rerender({ ...OPTIONS, settings: { ...OPTIONS.settings, ...change } });
    await advanceTime();

    expect(news.getTitles()).toEqual(['Second']);
  },
);

test('sends no request while disabled', async () => {
  await renderNews({ ...OPTIONS, isEnabled: false });

  await advanceTime(HOUR_MS);

  expect(getRequestCount()).toBe(0);
});

test('returns no headlines once disabled', async () => {
  const news = await renderNews();

  news.rerender({ ...OPTIONS, isEnabled: false });

  expect(news.getTitles()).toEqual([]);
});

test.each([
  [6 * HOUR_MS - MINUTE_MS, ['First']],
  [6 * HOUR_MS, []],
])('an outage of %d ms leaves %j', async (elapsedMs, expectedTitles) => {
  const news = await renderNews();
  disconnectFeed();

  await advanceTime(elapsedMs);

  expect(news.getTitles()).toEqual(expectedTitles);
});

test.each([
  [5 * HOUR_MS, ['First']],
  [7 * HOUR_MS, []],
])('an offline restart after %d ms returns %j', async (elapsedMs, expectedTitles) => {
  expect((await restartOffline(elapsedMs)).getTitles()).toEqual(expectedTitles);
});

test("measures the cache's age in server time", async () => {
  const serverNowMs = Date.now() - 24 * HOUR_MS;
  getServerClock(services).synchronizeClock(serverNowMs);
  serveHeadline('First', serverNowMs);

  expect((await renderNews()).getTitles()).toEqual(['First']);
});

test('retries a failed first request after 30 seconds', async () => {
  disconnectFeed();
  const news = await renderNews();
  serveHeadline('Second');

  await advanceTime(30_001);

  expect(news.getTitles()).toEqual(['Second']);
});

test('backs off to one request every 10 minutes while the feed fails', async () => {
  disconnectFeed();
  await renderNews();

  await advanceTime(HOUR_MS);

  // At 0, 0.5, 1.5, 3.5 and 8.5 minutes, and then every 10 minutes.
  expect(getRequestCount()).toBe(10);
});

import { warn as logWarning } from 'firebase-functions/logger';

import { AppError } from '@/domain/app-error';
import type { CallableOutput } from '@/domain/callables';
import { MAX_NEWS_CACHE_AGE_MS, type NewsItem } from '@/domain/callables/news';
import { MINUTE_MS } from '@/domain/unit-time';

import type { Feed } from './feed-catalog';

type FeedResult = CallableOutput<'newsFeed'>;

const REFRESH_INTERVAL_MS = 10 * MINUTE_MS;

/**
 * Returns `readFeed`, which calls `loadItems` once per feed every 10 minutes; concurrent reads share that call.
 * When it fails, the previous items are returned until they are 6 hours old, and then `news_unavailable` is thrown.
 */
export function createFeedCache(loadItems: (feed: Feed) => Promise<NewsItem[]>): (feed: Feed) => Promise<FeedResult> {
  const entriesByFeedId = new Map<string, { result: Promise<FeedResult>; refreshAtMs: number }>();

  async function refreshFeed(feed: Feed, previousResult: Promise<FeedResult> | undefined): Promise<FeedResult> {
    try {
      return { items: await loadItems(feed), fetched_at: Date.now() };
    } catch (error) {
      logWarning(`Loading feed id=${feed.id} failed`, error);
      const previous = await previousResult;
      if (previous && Date.now() - previous.fetched_at < MAX_NEWS_CACHE_AGE_MS) return previous;
      entriesByFeedId.delete(feed.id);
      throw new AppError('news_unavailable', `Feed id=${feed.id} failed to load and has no cached items`);
    }
  }

  return function readFeed(feed) {
    const entry = entriesByFeedId.get(feed.id);
    if (entry && Date.now() < entry.refreshAtMs) return entry.result;
    const result = refreshFeed(feed, entry?.result);
    entriesByFeedId.set(feed.id, { result, refreshAtMs: Date.now() + REFRESH_INTERVAL_MS });
    return result;
  };
}

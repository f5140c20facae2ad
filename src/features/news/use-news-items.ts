import { keepPreviousData, useQuery } from '@tanstack/react-query';

import { MAX_NEWS_CACHE_AGE_MS, type NewsItem } from '@/domain/callables/news';
import type { UnitSettings } from '@/domain/documents';
import { MINUTE_MS } from '@/domain/unit-time';
import { useServerTimeSelector } from '@/features/connection/server-clock';
import { readNewsItems, saveNewsItems, type CachedNewsItem } from '@/features/display/cache/news-cache';
import type { Services } from '@/services/services';
import { useServices } from '@/services/services-context';

interface NewsOptions {
  unitId: string;
  /** Null while the unit's settings are loading. */
  settings: Pick<UnitSettings, 'news_feed_id' | 'language'> | null;
  isEnabled: boolean;
}

const REFRESH_INTERVAL_MS = 10 * MINUTE_MS;
/** A TV often starts before its network, so the first failures are retried sooner than the refresh interval. */
const RETRY_DELAYS_MS = [30_000, MINUTE_MS, 2 * MINUTE_MS, 5 * MINUTE_MS];

const NO_ITEMS: NewsItem[] = [];

async function fetchAndSaveItems(services: Services, unitId: string, signal: AbortSignal): Promise<CachedNewsItem[]> {
  const { items, fetched_at } = await services.functions.callFunction('newsFeed', { unit_id: unitId });
  const cachedItems = items.map((item) => ({ ...item, fetched_at }));
  // `signal` is aborted after a change of feed or unit, and after sign-out.
  if (!signal.aborted) void saveNewsItems(services, cachedItems);
  return cachedItems;
}

/** Returns the unit's headlines, newest first: the fetched ones, or else the saved ones, until they are 6 hours old. */
export function useNewsItems({ unitId, settings, isEnabled }: NewsOptions): NewsItem[] {
  const services = useServices();
  const feedKey = [unitId, settings?.news_feed_id, settings?.language];
  const enabled = isEnabled && settings !== null;

  const saved = useQuery({
    queryKey: ['savedNews', ...feedKey],
    queryFn: () => readNewsItems(services),
    enabled,
    staleTime: Infinity,
    gcTime: 0,
  });
  const fetched = useQuery({
    queryKey: ['newsFeed', ...feedKey],
    queryFn: ({ signal }) => fetchAndSaveItems(services, unitId, signal),
    enabled,
    placeholderData: keepPreviousData,
    staleTime: REFRESH_INTERVAL_MS,
    refetchInterval: ({ state }) =>
      (state.status === 'error' ? RETRY_DELAYS_MS[state.errorUpdateCount - 1] : undefined) ?? REFRESH_INTERVAL_MS,
  });

  const items = fetched.data ?? saved.data ?? [];
  const isExpired = useServerTimeSelector(MINUTE_MS, (nowMs) =>
    items.some((item) => nowMs - item.fetched_at >= MAX_NEWS_CACHE_AGE_MS),
  );
  return !enabled || isExpired || items.length === 0 ? NO_ITEMS : items;
}

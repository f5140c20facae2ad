import { z } from 'zod';

import type { Services } from '@/services/services';

import { readCacheEntry, writeCacheEntry } from './cache-entries';

const NEWS_KEY = 'news';

const cachedNewsItemSchema = z.object({
  id: z.string(),
  title: z.string(),
  source: z.string(),
  published_at: z.number(),
  fetched_at: z.number(),
});

export type CachedNewsItem = z.output<typeof cachedNewsItemSchema>;

/** Returns the saved items, whatever their age. Never rejects. */
export async function readNewsItems({ sqlite }: Services): Promise<CachedNewsItem[]> {
  return (await readCacheEntry(sqlite, NEWS_KEY, z.array(cachedNewsItemSchema))) ?? [];
}

/** Replaces the saved items. Never rejects. */
export function saveNewsItems({ sqlite }: Services, items: CachedNewsItem[]): Promise<void> {
  return writeCacheEntry(sqlite, NEWS_KEY, items);
}

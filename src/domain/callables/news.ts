import { z } from 'zod';

import { idSchema } from '../input-schemas';
import { LANGUAGES } from '../languages';
import { HOUR_MS } from '../unit-time';
import type { Contract } from './contract';

/** How long after `fetched_at` the items may still be shown while the feed or the network is down. */
export const MAX_NEWS_CACHE_AGE_MS = 6 * HOUR_MS;

const newsItemSchema = z.object({ id: z.string(), title: z.string(), source: z.string(), published_at: z.number() });
export type NewsItem = z.output<typeof newsItemSchema>;

export const newsContracts = {
  newsFeed: {
    access: 'staff',
    input: z.object({ unit_id: idSchema }),
    // `fetched_at` is when the server last fetched the feed successfully.
    output: z.object({ items: z.array(newsItemSchema), fetched_at: z.number() }),
  },
  listNewsFeeds: {
    access: 'admin',
    input: z.object({}),
    output: z.object({ feeds: z.array(z.object({ id: z.string(), source: z.string(), language: z.enum(LANGUAGES) })) }),
  },
} satisfies Record<string, Contract>;

export type NewsErrorReason = 'news_unavailable';

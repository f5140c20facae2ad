import { defineCallable } from '../shared/define-callable';
import { readOrgDocument } from '../shared/documents';
import { createFeedCache } from './feed-cache';
import { getFeedCatalog, selectFeed } from './feed-catalog';
import { fetchFeedXml } from './fetch-feed-xml';
import { parseNewsFeed } from './parse-news-feed';

const readFeed = createFeedCache(async (feed) => parseNewsFeed(await fetchFeedXml(feed.url), feed, Date.now()));

export const newsFeed = defineCallable(
  'newsFeed',
  async (input, caller) => {
    const settings = await readOrgDocument('unitSettings', input.unit_id, caller.org_id);
    return readFeed(selectFeed(getFeedCatalog(process.env), settings));
  },
  // The cache is in memory, so a single instance lets all TVs share one fetch.
  { maxInstances: 1, memory: '512MiB' },
);

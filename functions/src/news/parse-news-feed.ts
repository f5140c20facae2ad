import { createHash } from 'node:crypto';

import { parseFeed } from 'feedsmith';
import { compile } from 'html-to-text';

import type { NewsItem } from '@/domain/callables/news';
import { normalizeText } from '@/domain/text';
import { HOUR_MS } from '@/domain/unit-time';

import type { Feed } from './feed-catalog';
import { createFeedDateParser } from './feed-date';

const MAX_ITEM_COUNT = 10;
const MAX_TITLE_LENGTH = 300;
const MAX_ITEM_AGE_MS = 48 * HOUR_MS;
/** Allows for a publisher that labels its local time as GMT. */
const MAX_CLOCK_SKEW_MS = 14 * HOUR_MS;

const ROOT_END_TAG_PATTERN = /<\/(\w+:)?(rss|rdf|feed)\s*>/i;

/** The fields that RSS 2.0, RDF and Atom share. */
interface Entry {
  key: string | undefined;
  titleHtml: string | undefined;
  dateText: string | undefined;
}

const convertHtmlToText = compile({
  wordwrap: false,
  selectors: [
    { selector: 'a', format: 'inline' },
    { selector: 'img', format: 'skip' },
  ],
});

function parseEntries(xml: string): Entry[] {
  const { format, feed } = parseFeed(xml);
  // feedsmith accepts a document that is truncated between two elements.
  if (format === 'json' || !ROOT_END_TAG_PATTERN.test(xml)) {
    throw new Error(`Expected a complete RSS, RDF or Atom document, got format=${format} without its root end tag`);
  }
  switch (format) {
    case 'rss':
      return (feed.items ?? []).map((item) => ({
        key: item.guid?.value ?? item.link,
        titleHtml: item.title,
        dateText: item.pubDate ?? item.dc?.dates?.[0],
      }));
    case 'rdf':
      return (feed.items ?? []).map((item) => ({
        key: item.rdf?.about ?? item.link,
        titleHtml: item.title,
        dateText: item.dc?.dates?.[0],
      }));
    case 'atom':
      return (feed.entries ?? []).map((entry) => ({
        key: entry.id,
        titleHtml: entry.title?.value,
        dateText: entry.published ?? entry.updated,
      }));
  }
}

function buildTitle(titleHtml: string): string {
  const title = normalizeText(convertHtmlToText(titleHtml));
  if (title.length <= MAX_TITLE_LENGTH) return title;
  return `${title.slice(0, MAX_TITLE_LENGTH - 1).replace(/ \S*$/, '')}…`;
}

/**
 * Returns the newest 10 distinct items of the 48 hours before `nowMs`, newest first, with plain-text titles.
 * Throws if `xml` is not a complete feed.
 */
export function parseNewsFeed(xml: string, feed: Pick<Feed, 'source' | 'language'>, nowMs: number): NewsItem[] {
  const parseFeedDate = createFeedDateParser(feed.language);
  const recentEntries = parseEntries(xml)
    .map((entry) => ({ ...entry, publishedAtMs: parseFeedDate(entry.dateText ?? '') }))
    .filter(
      ({ publishedAtMs }) => publishedAtMs >= nowMs - MAX_ITEM_AGE_MS && publishedAtMs <= nowMs + MAX_CLOCK_SKEW_MS,
    )
    .sort((first, second) => second.publishedAtMs - first.publishedAtMs);

  const items: NewsItem[] = [];
  for (const { key, titleHtml = '', publishedAtMs } of recentEntries) {
    const title = buildTitle(titleHtml);
    const id = createHash('sha256')
      .update(key ?? title)
      .digest('hex')
      .slice(0, 16);
    if (title === '' || items.some((item) => item.id === id || item.title === title)) continue;
    items.push({ id, title, source: feed.source, published_at: publishedAtMs });
    if (items.length === MAX_ITEM_COUNT) break;
  }
  return items;
}

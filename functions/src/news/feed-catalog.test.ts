import { LANGUAGES } from '@/domain/languages';

import { getFeedCatalog, selectFeed } from './feed-catalog';

const builtInCatalog = getFeedCatalog({});

test.each(LANGUAGES)('the default feed of a unit in %s is in that language', (language) => {
  expect(selectFeed(builtInCatalog, { news_feed_id: null, language }).language).toBe(language);
});

test("the chosen feed overrides the unit's language", () => {
  expect(selectFeed(builtInCatalog, { news_feed_id: 'dw-english', language: 'fr' }).source).toBe('DW');
});

test("an unknown feed id selects the language's default", () => {
  expect(selectFeed(builtInCatalog, { news_feed_id: 'removed', language: 'it' }).source).toBe('ANSA');
});

test('NEWS_FEED_URL overrides the chosen feed', () => {
  const catalog = getFeedCatalog({ NEWS_FEED_URL: 'https://news.example/rss' });

  expect(selectFeed(catalog, { news_feed_id: 'dw-english', language: 'fr' })).toMatchObject({
    url: 'https://news.example/rss',
    source: 'news.example',
  });
});

test("the deployer's feed takes its source and language from the environment", () => {
  const environment = { NEWS_FEED_URL: 'https://news.example', NEWS_FEED_SOURCE: 'Diário', NEWS_FEED_LANGUAGE: 'pt' };

  expect(getFeedCatalog(environment)).toMatchObject([{ source: 'Diário', language: 'pt-BR' }]);
});

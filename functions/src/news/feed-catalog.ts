import type { UnitSettings } from '@/domain/documents';
import { resolveLanguage, type Language } from '@/domain/languages';

export interface Feed {
  /** Stored in `unitSettings.news_feed_id`. */
  id: string;
  source: string;
  language: Language;
  url: string;
}

type FeedCatalog = [Feed, ...Feed[]];

/** The first feed of each language is that language's default. */
const BUILT_IN_CATALOG: FeedCatalog = [
  { id: 'bbc-world', source: 'BBC News', language: 'en', url: 'https://feeds.bbci.co.uk/news/world/rss.xml' },
  { id: 'dw-english', source: 'DW', language: 'en', url: 'https://rss.dw.com/rdf/rss-en-all' },
  { id: 'al-jazeera-english', source: 'Al Jazeera', language: 'en', url: 'https://www.aljazeera.com/xml/rss/all.xml' },
  {
    id: 'el-pais',
    source: 'El País',
    language: 'es',
    url: 'https://feeds.elpais.com/mrss-s/pages/ep/site/elpais.com/portada',
  },
  { id: 'g1', source: 'g1', language: 'pt-BR', url: 'https://g1.globo.com/rss/g1/' },
  { id: 'france-24', source: 'France 24', language: 'fr', url: 'https://www.france24.com/fr/rss' },
  { id: 'ansa', source: 'ANSA', language: 'it', url: 'https://www.ansa.it/sito/notizie/topnews/topnews_rss.xml' },
  { id: 'bbc-arabic', source: 'BBC News عربي', language: 'ar', url: 'https://feeds.bbci.co.uk/arabic/rss.xml' },
];

/** Returns the built-in feeds, or only the deployer's if `environment` has NEWS_FEED_URL. */
export function getFeedCatalog(environment: Record<string, string | undefined>): FeedCatalog {
  const { NEWS_FEED_URL: url, NEWS_FEED_SOURCE: source, NEWS_FEED_LANGUAGE: languageTag = '' } = environment;
  if (!url) return BUILT_IN_CATALOG;
  return [{ id: 'custom', source: source || new URL(url).hostname, language: resolveLanguage([languageTag]), url }];
}

/** Returns the unit's chosen feed. Without one in `catalog`, returns the default of the unit's language. */
export function selectFeed(catalog: FeedCatalog, settings: Pick<UnitSettings, 'news_feed_id' | 'language'>): Feed {
  return (
    catalog.find((feed) => feed.id === settings.news_feed_id) ??
    catalog.find((feed) => feed.language === settings.language) ??
    catalog[0]
  );
}

import { defineCallable } from '../shared/define-callable';
import { getFeedCatalog } from './feed-catalog';

export const listNewsFeeds = defineCallable('listNewsFeeds', async () => ({
  feeds: getFeedCatalog(process.env).map(({ id, source, language }) => ({ id, source, language })),
}));

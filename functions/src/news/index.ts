export { listNewsFeeds } from './list-news-feeds';
export { newsFeed } from './news-feed';

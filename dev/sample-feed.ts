import { once } from 'node:events';
import http from 'node:http';

import { MINUTE_MS } from '@/domain/unit-time';

import { LOOPBACK_HOST } from './emulators/addresses';

export const SAMPLE_FEED_SOURCE = 'Harbour Wire';

/** Invented headlines, newest first. */
export const SAMPLE_HEADLINES = [
  'City library extends its opening hours through the winter',
  'Night trains return to the coastal line after a ten-year pause',
  'Volunteers plant 4,000 oaks along the river path in a single weekend',
  'School robotics team reaches the national final with a beach-cleaning rover',
  'Old market hall reopens with forty stalls and a rooftop garden',
  'Astronomers expect a clear view of Thursday’s meteor shower',
];

const HEADLINE_INTERVAL_MS = 25 * MINUTE_MS;

function buildSampleFeedXml(nowMs: number): string {
  const items = SAMPLE_HEADLINES.map((title, index) => {
    const publishedAt = new Date(nowMs - (index + 1) * HEADLINE_INTERVAL_MS);
    return `<item><title>${title}</title><pubDate>${publishedAt.toUTCString()}</pubDate></item>`;
  });
  return `<rss version="2.0"><channel><title>${SAMPLE_FEED_SOURCE}</title>${items.join('')}</channel></rss>`;
}

/** Serves the sample feed at `/feed.xml` on the loopback interface. Rejects if `port` is in use. */
export async function startSampleFeed(port: number): Promise<http.Server> {
  const server = http.createServer((request, response) => {
    if (request.url !== '/feed.xml') return void response.writeHead(404).end();
    response.writeHead(200, { 'Content-Type': 'application/rss+xml; charset=utf-8', Connection: 'close' });
    response.end(buildSampleFeedXml(Date.now()));
  });
  await once(server.listen(port, LOOPBACK_HOST), 'listening');
  return server;
}

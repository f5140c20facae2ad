import { once } from 'node:events';
import http from 'node:http';
import { gzipSync } from 'node:zlib';

import { fetchFeedXml } from './fetch-feed-xml';

const MAX_BODY_BYTES = 5 * 1024 * 1024;
/** The default timeout could elapse on a slow machine. */
const LONG_TIMEOUT_MS = 50_000;

let server;

/** Serves `handleRequest` on a free loopback port and returns its URL. */
async function startServer(handleRequest) {
  server = http.createServer((_request, response) => handleRequest(response));
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return `http://127.0.0.1:${server.address().port}/feed.xml`;
}

afterEach(() => {
  server.closeAllConnections();
  server.close();
});

test('decodes the body with the charset of its Content-Type', async () => {
  const url = await startServer((response) =>
    response.writeHead(200, { 'Content-Type': 'text/xml; charset=ISO-8859-1' }).end('Estação é notícia', 'latin1'),
  );

  expect(await fetchFeedXml(url, LONG_TIMEOUT_MS)).toBe('Estação é notícia');
});

test('decodes as UTF-8 without a charset', async () => {
  const url = await startServer((response) => response.end('Estação'));

  expect(await fetchFeedXml(url, LONG_TIMEOUT_MS)).toBe('Estação');
});

test('rejects an error status', async () => {
  const url = await startServer((response) => response.writeHead(503).end('<html></html>'));

  await expect(fetchFeedXml(url, LONG_TIMEOUT_MS)).rejects.toThrow('status=503');
});

test('rejects a body that ends before its Content-Length', async () => {
  const url = await startServer((response) =>
    response.writeHead(200, { 'Content-Length': 1000 }).write('<rss>', () => response.destroy()),
  );

  await expect(fetchFeedXml(url, LONG_TIMEOUT_MS)).rejects.toThrow('terminated');
});

test('times out while the body is still arriving', async () => {
  const url = await startServer((response) => response.write('<rss>'));

  await expect(fetchFeedXml(url, 100)).rejects.toThrow('timeoutMs=100');
});

test('accepts a body of exactly 5 MB', async () => {
  const url = await startServer((response) => response.end('a'.repeat(MAX_BODY_BYTES)));

  expect((await fetchFeedXml(url, LONG_TIMEOUT_MS)).length).toBe(MAX_BODY_BYTES);
});

test('rejects a body that decompresses to more than 5 MB', async () => {
  const url = await startServer((response) =>
    response.writeHead(200, { 'Content-Encoding': 'gzip' }).end(gzipSync('a'.repeat(MAX_BODY_BYTES + 1))),
  );

  await expect(fetchFeedXml(url, LONG_TIMEOUT_MS)).rejects.toThrow('MAX_BODY_BYTES');
});

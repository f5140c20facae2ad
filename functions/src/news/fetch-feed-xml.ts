import { MIMEType } from 'node:util';

import { runWithTimeout } from '@/domain/timeout';

const FETCH_TIMEOUT_MS = 5_000;
const MAX_BODY_BYTES = 5 * 1024 * 1024;

/** Counts the decompressed bytes, since Content-Length may be absent or describe a compressed body. */
async function readLimitedBody(body: AsyncIterable<Uint8Array>): Promise<Buffer> {
  const chunks: Uint8Array[] = [];
  let byteCount = 0;
  for await (const chunk of body) {
    byteCount += chunk.length;
    if (byteCount > MAX_BODY_BYTES) throw new Error(`Feed body exceeds MAX_BODY_BYTES=${MAX_BODY_BYTES}`);
    chunks.push(chunk);
  }
  return Buffer.concat(chunks);
}

/** Returns the body at `url`, decoded with the charset of its Content-Type. `timeoutMs` includes reading the body. */
export function fetchFeedXml(url: string, timeoutMs = FETCH_TIMEOUT_MS): Promise<string> {
  return runWithTimeout(timeoutMs, async (signal) => {
    const response = await fetch(url, { signal });
    if (!response.ok || !response.body) {
      await response.body?.cancel();
      throw new Error(`Feed request returned status=${response.status}`);
    }
    const bytes = await readLimitedBody(response.body);
    const charset = new MIMEType(response.headers.get('content-type') ?? 'text/xml').params.get('charset');
    return new TextDecoder(charset ?? 'utf-8').decode(bytes);
  });
}

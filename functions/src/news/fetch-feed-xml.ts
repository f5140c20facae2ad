import { MIMEType } from 'node:util';

import { runWithTimeout } from '@/domain/timeout';

const FETCH_TIMEOUT_MS = 5_000;
const MAX_BODY_BYTES = 5 * 1024 * 1024;
const MAX_DECLARATION_BYTES = 200;
const DECLARED_ENCODING_PATTERN = /^\s*<\?xml[^>]*\sencoding\s*=\s*["']([\w.-]+)/;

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

/** Returns the charset of `contentType`, or else the encoding in the XML declaration of `bytes`, or else UTF-8. */
function detectCharset(contentType: string | null, bytes: Buffer): string {
  return (
    new MIMEType(contentType ?? 'text/xml').params.get('charset') ??
    DECLARED_ENCODING_PATTERN.exec(bytes.toString('latin1', 0, MAX_DECLARATION_BYTES))?.[1] ??
    'utf-8'
  );
}

/** Returns the decoded body at `url`. `timeoutMs` includes reading the body. */
export function fetchFeedXml(url: string, timeoutMs = FETCH_TIMEOUT_MS): Promise<string> {
  return runWithTimeout(timeoutMs, async (signal) => {
    const response = await fetch(url, { signal });
    if (!response.ok || !response.body) {
      await response.body?.cancel();
      throw new Error(`Feed request returned status=${response.status}`);
    }
    const bytes = await readLimitedBody(response.body);
    return new TextDecoder(detectCharset(response.headers.get('content-type'), bytes)).decode(bytes);
  });
}

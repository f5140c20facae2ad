import { PROJECT_ID } from '../../dev/emulators/addresses';
import { testOrigins } from './test-ports';

/** Deletes every account and document. The Firestore emulator has no indexes, so stored documents slow each query. */
export async function clearEmulators() {
  const urls = [
    `${testOrigins.auth}/emulator/v1/projects/${PROJECT_ID}/accounts`,
    `${testOrigins.firestore}/emulator/v1/projects/${PROJECT_ID}/databases/(default)/documents`,
  ];
  for (const url of urls) {
    const { ok, status } = await fetch(url, { method: 'DELETE' });
    if (!ok) throw new Error(`DELETE ${url} returned status=${status}`);
  }
}

import { execFileSync } from 'node:child_process';
import { once } from 'node:events';
import http from 'node:http';
import path from 'node:path';

import sirv from 'sirv';

import { LOOPBACK_HOST } from '../../dev/emulators/addresses';
import { EXPO_ENV } from '../../dev/emulators/expo-env';
import { DEV_DIRECTORY, getRuntimeDirectory } from '../../dev/emulators/paths';
import { testPorts } from './test-ports';

const OUTPUT_DIRECTORY = path.join(getRuntimeDirectory(testPorts), 'web');

/** Playwright's global setup: exports the dev entry in production mode and serves it. Returns the teardown. */
export default async function startWebApp() {
  if (!process.env.BECKON_SKIP_EXPORT) {
    execFileSync('npx', ['expo', 'export', '--platform', 'web', '--no-minify', '--output-dir', OUTPUT_DIRECTORY], {
      cwd: DEV_DIRECTORY,
      env: { ...process.env, ...EXPO_ENV },
      stdio: ['ignore', 'ignore', 'inherit'],
    });
  }
  const server = http.createServer(sirv(OUTPUT_DIRECTORY, { single: true, etag: true }));
  await once(server.listen(testPorts.app, LOOPBACK_HOST), 'listening');
  return () => void server.close();
}

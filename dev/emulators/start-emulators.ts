import path from 'node:path';

import { getEmulatorOrigins, getFunctionsBaseUrl, LOOPBACK_HOST, PROJECT_ID, type Ports } from './addresses';
import { startBackgroundProcess } from './background-process';
import { writeEmulatorProject } from './emulator-project';
import { getRuntimeDirectory } from './paths';

export async function startEmulators(host: string, ports: Ports): Promise<void> {
  writeEmulatorProject(host, ports);
  const runtimeDirectory = getRuntimeDirectory(ports);
  await startBackgroundProcess({
    command: 'firebase',
    args: ['emulators:start', '--only', 'auth,firestore,functions', '--project', PROJECT_ID, '--non-interactive'],
    cwd: runtimeDirectory,
    env: { METADATA_SERVER_DETECTION: 'none', FUNCTIONS_DISCOVERY_TIMEOUT: '120', NO_UPDATE_NOTIFIER: '1' },
    logPath: path.join(runtimeDirectory, 'emulators.log'),
    readyText: 'All emulators ready',
  });
}

/** Starts a worker for each function, which takes about 2 s, with a signed-out request that changes nothing. */
export async function warmFunctions(ports: Ports, names: readonly string[]): Promise<void> {
  const baseUrl = getFunctionsBaseUrl(getEmulatorOrigins(LOOPBACK_HOST, ports));
  const request = { method: 'POST', headers: { 'Content-Type': 'application/json' }, body: '{"data":null}' };
  await Promise.all(names.map(async (name) => (await fetch(`${baseUrl}/${name}`, request)).text()));
}

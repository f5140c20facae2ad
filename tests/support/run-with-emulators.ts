// Runs the command in the arguments against the test emulators, and starts them unless they are running.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import fs from 'node:fs';
import path from 'node:path';

import { LOOPBACK_HOST } from '../../dev/emulators/addresses';
import { runScript } from '../../dev/emulators/background-process';
import { writeEmulatorProject } from '../../dev/emulators/emulator-project';
import { getRuntimeDirectory } from '../../dev/emulators/paths';
import { checkPrerequisites, isPortBusy } from '../../dev/emulators/prerequisites';
import { startEmulators } from '../../dev/emulators/start-emulators';
import { testPorts } from './test-ports';
import { waitUntil } from './wait-until';

function countFunctionLoads() {
  const log = fs.readFileSync(path.join(getRuntimeDirectory(testPorts), 'emulators.log'), 'utf8');
  return log.split('Loaded functions definitions').length;
}

async function reloadFunctions() {
  const previousLoadCount = countFunctionLoads();
  if (writeEmulatorProject(LOOPBACK_HOST, testPorts)) {
    await waitUntil(() => countFunctionLoads() > previousLoadCount, { timeoutMs: 120_000 });
  }
}

runScript(async () => {
  if (await isPortBusy(testPorts.hub)) {
    await reloadFunctions();
  } else {
    await checkPrerequisites(testPorts);
    await startEmulators(LOOPBACK_HOST, testPorts);
  }
  const [command, ...args] = process.argv.slice(2);
  const [exitCode] = await once(spawn(command, args, { stdio: 'inherit' }), 'exit');
  return exitCode ?? 1;
});

// Runs the command in the arguments against the test emulators, and starts them unless they are running.
import { spawn } from 'node:child_process';
import { once } from 'node:events';

import { LOOPBACK_HOST } from '../../dev/emulators/addresses';
import { runScript } from '../../dev/emulators/background-process';
import { isEmulatorProjectCurrent } from '../../dev/emulators/emulator-project';
import { checkPrerequisites, isPortBusy } from '../../dev/emulators/prerequisites';
import { startEmulators } from '../../dev/emulators/start-emulators';
import { testPorts } from './test-ports';

runScript(async () => {
  if (!(await isPortBusy(testPorts.hub))) {
    await checkPrerequisites(testPorts);
    await startEmulators(LOOPBACK_HOST, testPorts);
  } else if (!isEmulatorProjectCurrent(LOOPBACK_HOST, testPorts)) {
    throw new Error(
      `The emulators on port ${testPorts.hub} run other functions or rules. Restart \`npm run emulators\`.`,
    );
  }
  const [command, ...args] = process.argv.slice(2);
  const [exitCode] = await once(spawn(command, args, { stdio: 'inherit' }), 'exit');
  return exitCode ?? 1;
});

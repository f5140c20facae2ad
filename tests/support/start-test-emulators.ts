// Keeps the test emulators running, so that repeated test runs skip their start.
import { LOOPBACK_HOST } from '../../dev/emulators/addresses';
import { runScript } from '../../dev/emulators/background-process';
import { checkPrerequisites } from '../../dev/emulators/prerequisites';
import { startEmulators } from '../../dev/emulators/start-emulators';
import { testPorts } from './test-ports';

runScript(async () => {
  await checkPrerequisites(testPorts);
  await startEmulators(LOOPBACK_HOST, testPorts);
  console.log(`Test emulators are running on ports ${testPorts.auth}-${testPorts.tasks}. Ctrl-C stops them.`);
  return new Promise(() => {});
});

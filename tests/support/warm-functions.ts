import { warmFunctions } from '../../dev/emulators/start-emulators';
import { test } from './e2e-fixtures';
import { testPorts } from './test-ports';

/** Starts the emulator's worker of each function. On a slow machine a cold start can exceed the app's request timeout. */
export function warmFunctionsBeforeAll(functionNames) {
  test.beforeAll(() => warmFunctions(testPorts, functionNames));
}

import { getEmulatorOrigins, getPorts, LOOPBACK_HOST } from '../../dev/emulators/addresses';

/** Differs from the default of `npm run dev`, so that both can run at once. */
const DEFAULT_TEST_PORT = 8200;

export const testPorts = getPorts(Number(process.env.BECKON_PORT ?? DEFAULT_TEST_PORT));
export const testOrigins = getEmulatorOrigins(LOOPBACK_HOST, testPorts);

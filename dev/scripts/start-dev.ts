// `npm run dev`: the emulators, the sample feed, the sample clinic and the app. `--lan` opens them to the local network.
import path from 'node:path';
import { parseArgs } from 'node:util';

import { getPorts, getPreviewOrigin, LOOPBACK_HOST } from '../emulators/addresses';
import { runScript, startBackgroundProcess } from '../emulators/background-process';
import { EXPO_ENV } from '../emulators/expo-env';
import { DEV_DIRECTORY, getRuntimeDirectory, ROOT_DIRECTORY } from '../emulators/paths';
import { checkPrerequisites } from '../emulators/prerequisites';
import { startEmulators, warmFunctions } from '../emulators/start-emulators';
import { startSampleFeed } from '../sample-feed';
import { connectEmulatorAdmin } from '../seed/emulator-admin';
import { seedSampleClinic } from '../seed/sample-clinic';
import { SAMPLE_LOGINS, SAMPLE_PASSWORD } from '../seed/sample-logins';

const DEFAULT_DEV_PORT = 8100;
const WARMED_FUNCTIONS = [
  'createTicket',
  'callNextTicket',
  'callTicket',
  'recallTicket',
  'updateTicketStatus',
  'newsFeed',
  'recordDisplayHeartbeat',
  'deviceCodeStart',
  'deviceCodeStatus',
];

const ports = getPorts(Number(process.env.BECKON_PORT ?? DEFAULT_DEV_PORT));

async function startBackend(isLan: boolean): Promise<void> {
  await startEmulators(isLan ? '0.0.0.0' : LOOPBACK_HOST, ports);
  await startSampleFeed(ports.sampleFeed);
  await Promise.all([seedSampleClinic(connectEmulatorAdmin(ports)), warmFunctions(ports, WARMED_FUNCTIONS)]);
}

/** Requests the web bundle once, so that the first preview opens without waiting for Metro. */
async function prebuildWebBundle(): Promise<void> {
  const origin = `http://${LOOPBACK_HOST}:${ports.app}`;
  const html = await (await fetch(origin, { headers: { Accept: 'text/html' } })).text();
  const bundlePath = /<script src="([^"]+)"/.exec(html)?.[1];
  if (bundlePath) await (await fetch(origin + bundlePath)).arrayBuffer();
}

async function startApp(isLan: boolean): Promise<void> {
  await startBackgroundProcess({
    command: path.join(ROOT_DIRECTORY, 'node_modules/.bin/expo'),
    args: ['start', '--port', String(ports.app), isLan ? '--lan' : '--localhost'],
    cwd: DEV_DIRECTORY,
    env: EXPO_ENV,
    logPath: path.join(getRuntimeDirectory(ports), 'app.log'),
    readyText: 'Waiting on',
  });
  await prebuildWebBundle();
}

function printAddresses(isLan: boolean): void {
  const logins = Object.entries(SAMPLE_LOGINS).map(([login, { email }]) => `  ${login.padEnd(10)}${email}`);
  console.log(`
Beckon is running.

  TV and phone  http://beckon.localhost:${ports.app}/side-by-side.html
  TV            ${getPreviewOrigin('tv', ports.app)}/?login=display   (arrows, Enter, Escape and M are the remote)
  Phone         ${getPreviewOrigin('phone', ports.app)}/?login=operator
  Management    http://localhost:${ports.app}/manage?login=admin

Logins (password ${SAMPLE_PASSWORD}; "empty" has no units):
${logins.join('\n')}

Logs, with the links of verification and reset emails: ${path.relative(ROOT_DIRECTORY, getRuntimeDirectory(ports))}
${isLan ? 'Anyone on the local network can read and change the emulators’ data.\n' : ''}Ctrl-C stops everything.`);
}

runScript(async () => {
  const { lan: isLan } = parseArgs({ options: { lan: { type: 'boolean', default: false } } }).values;
  await checkPrerequisites(ports);
  console.log('Starting the Firebase emulators and the app. The first start takes a minute or two.');
  await Promise.all([startBackend(isLan), startApp(isLan)]);
  printAddresses(isLan);
  return new Promise(() => {});
});

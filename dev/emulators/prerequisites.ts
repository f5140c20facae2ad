import net from 'node:net';

import which from 'which';

import { LOOPBACK_HOST, type Ports } from './addresses';

const REQUIRED_PROGRAMS = {
  firebase: 'the Firebase CLI, version 14 (npm install --global firebase-tools@14)',
  java: 'Java 17 or later',
};

export function isPortBusy(port: number): Promise<boolean> {
  return new Promise((resolve) => {
    const server = net.createServer();
    server.once('error', () => resolve(true));
    server.listen(port, LOOPBACK_HOST, () => server.close(() => resolve(false)));
  });
}

/** Throws a one-line error for the first missing program or busy port. */
export async function checkPrerequisites(ports: Ports): Promise<void> {
  for (const [program, description] of Object.entries(REQUIRED_PROGRAMS)) {
    if (!which.sync(program, { nothrow: true })) {
      throw new Error(`"${program}" is not on PATH. Install ${description}.`);
    }
  }
  for (const [name, port] of Object.entries(ports)) {
    if (await isPortBusy(port)) {
      throw new Error(`Port ${port} (${name}) is in use. Free it, or set BECKON_PORT to the first of ten free ports.`);
    }
  }
}

import path from 'node:path';

import type { Ports } from './addresses';

export const ROOT_DIRECTORY = path.resolve(__dirname, '../..');
export const DEV_DIRECTORY = path.join(ROOT_DIRECTORY, 'dev');

/** Holds the generated configuration, bundles and logs of the stack on `ports`. */
export function getRuntimeDirectory(ports: Ports): string {
  return path.join(DEV_DIRECTORY, '.runtime', String(ports.app));
}

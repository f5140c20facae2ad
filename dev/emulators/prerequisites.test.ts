import { once } from 'node:events';
import net from 'node:net';

import which from 'which';

import { LOOPBACK_HOST } from './addresses';
import { checkPrerequisites } from './prerequisites';

jest.mock('which', () => ({ sync: jest.fn() }));

test('names a missing program', async () => {
  which.sync.mockImplementation((program) => (program === 'java' ? null : `/bin/${program}`));

  await expect(checkPrerequisites({})).rejects.toThrow('"java" is not on PATH. Install Java 17 or later.');
});

test('names a busy port', async () => {
  which.sync.mockImplementation((program) => `/bin/${program}`);
  const server = net.createServer().listen(0, LOOPBACK_HOST).unref();
  await once(server, 'listening');
  const { port } = server.address();

  await expect(checkPrerequisites({ auth: port })).rejects.toThrow(`Port ${port} (auth) is in use.`);

  server.close();
});

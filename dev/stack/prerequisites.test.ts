import { once } from 'node:events';
import { createServer } from 'node:net';
import path from 'node:path';

import { getListeningPort } from '../../test/fakes/listeningPort';
import { assertPortsAvailable, findExecutable } from './prerequisites';

test('names the busy port and its service in one line', async () => {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const port = getListeningPort(server);

  const assertion = assertPortsAvailable({ firestore: port }).finally(() => server.close());

  await expect(assertion).rejects.toThrow(
    `Port ${port} (firestore) is in use: stop the program that listens on it.`,
  );
});

test('finds the first candidate that is on PATH', () => {
  expect(path.basename(findExecutable(['egard-missing-program', 'node']) ?? '')).toBe('node');
});

test('accepts a candidate given as an absolute path', () => {
  expect(findExecutable([process.execPath])).toBe(process.execPath);
});

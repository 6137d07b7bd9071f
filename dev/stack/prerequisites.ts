import { spawnSync } from 'node:child_process';
import { accessSync, constants } from 'node:fs';
import { connect } from 'node:net';
import path from 'node:path';

/** A problem of the developer's machine. Its message is printed without a stack trace. */
export class SetupError extends Error {}

function isExecutable(filePath: string): boolean {
  try {
    accessSync(filePath, constants.X_OK);
    return true;
  } catch {
    return false;
  }
}

/** Returns the path of the first candidate that exists. A bare name is searched on PATH. */
export function findExecutable(candidates: string[]): string | undefined {
  const directories: string[] = (process.env.PATH ?? '').split(path.delimiter);
  return candidates
    .flatMap((candidate) => directories.map((directory) => path.resolve(directory, candidate)))
    .find(isExecutable);
}

export function assertEmulatorTools(): void {
  // macOS ships a `java` stub that only fails, so its presence on PATH proves nothing.
  if (spawnSync('java', ['-version']).status !== 0) {
    throw new SetupError(
      'Java is missing: the Firestore emulator needs a JDK, version 17 or later, on PATH.',
    );
  }
  if (findExecutable(['firebase']) === undefined) {
    throw new SetupError('The Firebase CLI is missing: run "npm install --global firebase-tools@14".');
  }
}

export function isPortInUse(port: number): Promise<boolean> {
  return new Promise((resolve) => {
    const socket = connect({ port, host: 'localhost', autoSelectFamily: true }, () => {
      socket.destroy();
      resolve(true);
    });
    socket.on('error', () => resolve(false));
  });
}

export async function assertPortsAvailable(portsByName: Record<string, number>): Promise<void> {
  for (const [name, port] of Object.entries(portsByName)) {
    if (await isPortInUse(port)) {
      throw new SetupError(`Port ${port} (${name}) is in use: stop the program that listens on it.`);
    }
  }
}

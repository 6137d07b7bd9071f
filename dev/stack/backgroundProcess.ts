import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createWriteStream, mkdirSync } from 'node:fs';
import path from 'node:path';
import { createInterface } from 'node:readline';

import { SetupError } from './prerequisites';
import { addShutdownTask } from './shutdown';

export const REPOSITORY_ROOT = path.resolve(__dirname, '../..');
const LOG_DIRECTORY = path.join(REPOSITORY_ROOT, 'dev/logs');
const STOP_TIMEOUT_MS = 30_000;

export interface BackgroundProcessOptions {
  /** Names the log file. */
  name: string;
  command: string;
  args: string[];
  environment: Record<string, string>;
  /** Matches the line that the process prints once it accepts requests. */
  readyPattern: RegExp;
}

export interface BackgroundProcess {
  /** Rejects when the process exits before the stack is stopped. Never resolves. */
  failure: Promise<never>;
}

/** Starts a process that logs to `dev/logs`, and resolves once it is ready. */
export async function startBackgroundProcess(options: BackgroundProcessOptions): Promise<BackgroundProcess> {
  const { name, command, args, environment, readyPattern } = options;
  mkdirSync(LOG_DIRECTORY, { recursive: true });
  const logPath = path.join(LOG_DIRECTORY, `${name}.log`);
  const logStream = createWriteStream(logPath);
  // In its own process group it receives one SIGINT, ours: on a second, the Firebase CLI leaves Java running.
  const child = spawn(command, args, {
    cwd: REPOSITORY_ROOT,
    env: { ...process.env, ...environment },
    stdio: ['ignore', 'pipe', 'pipe'],
    detached: true,
  });
  child.stdout.pipe(logStream, { end: false });
  child.stderr.pipe(logStream, { end: false });

  const exit = once(child, 'exit');
  let isStopping = false;
  const interruptChild = (): void => {
    if (!isStopping) child.kill('SIGINT');
    isStopping = true;
  };
  process.once('exit', interruptChild);
  addShutdownTask(async () => {
    interruptChild();
    const killTimer = setTimeout(() => child.kill('SIGKILL'), STOP_TIMEOUT_MS);
    await exit;
    clearTimeout(killTimer);
    logStream.end();
  });

  const failure = new Promise<never>((_resolve, reject) => {
    exit.then(([exitCode]) => {
      if (!isStopping)
        reject(new SetupError(`Process "${name}" exited with code ${exitCode}: see ${logPath}`));
    }, reject);
  });
  const readiness = new Promise<void>((resolve) => {
    createInterface(child.stdout).on('line', (line) => readyPattern.test(line) && resolve());
  });
  await Promise.race([readiness, failure]);
  return { failure };
}

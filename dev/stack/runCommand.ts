import { SetupError } from './prerequisites';
import { stopStack, stopStackOnSignals } from './shutdown';

export async function exitOnError(error: unknown): Promise<never> {
  console.error(error instanceof SetupError ? error.message : error);
  await stopStack();
  process.exit(1);
}

/** Runs the body of an npm script, and stops the stack however it ends. */
export function runCommand(runBody: () => Promise<void>): void {
  stopStackOnSignals();
  runBody()
    .then(stopStack)
    .then(() => process.exit(), exitOnError);
}

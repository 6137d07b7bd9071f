import { exitOnError } from '../../dev/stack/runCommand';
import { stopStackOnSignals } from '../../dev/stack/shutdown';
import type { StackPart } from '../../dev/stack/startStack';
import { startTestStack } from '../support/startTestStack';

stopStackOnSignals();

/** Jest skips the global teardown after a failed setup, so a failure stops the stack here. */
export function startStackForJest(parts: StackPart[]): Promise<void> {
  return startTestStack(parts).catch(exitOnError);
}

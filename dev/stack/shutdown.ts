import { constants } from 'node:os';

type StopFunction = () => Promise<void>;

const stopFunctions: StopFunction[] = [];
let pendingShutdown: Promise<unknown> = Promise.resolve();

export function addShutdownTask(stop: StopFunction): void {
  stopFunctions.push(stop);
}

/** Stops every server and process that was started. Concurrent calls wait for the same shutdown. */
export async function stopStack(): Promise<void> {
  pendingShutdown = Promise.all([pendingShutdown, ...stopFunctions.splice(0).map((stop) => stop())]);
  await pendingShutdown;
}

export function stopStackOnSignals(): void {
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP'] as const) {
    process.on(signal, () => void stopStack().finally(() => process.exit(128 + constants.signals[signal])));
  }
}

import { setTimeout as sleep } from 'node:timers/promises';

const POLL_INTERVAL_MS = 100;

/** Polls `getResult` until it returns a truthy value, and returns that value. */
export async function waitUntil<Result>(
  getResult: () => Result | Promise<Result>,
  description = getResult.toString(),
  timeoutMs = 60_000,
): Promise<NonNullable<Result>> {
  const deadlineMs = Date.now() + timeoutMs;
  while (Date.now() < deadlineMs) {
    const result = await getResult();
    if (result) return result;
    await sleep(POLL_INTERVAL_MS);
  }
  throw new Error(`Timeout after ${timeoutMs} ms waiting for: ${description}`);
}

import { getRetryDelayMs } from '../../utils/sync/retryDelay';
import { coalesceCalls, createMutex } from '../mutex';

export type TaskResult = 'done' | 'retry';

/** A task that runs once at a time, and again with backoff until it is done. */
interface RetryingTask {
  /** Resolves after a run that starts later than this call. */
  runNow(): Promise<void>;
  /** Replaces any scheduled run. */
  runAfter(delayMs: number): void;
  stop(): void;
}

export function createRetryingTask(execute: () => Promise<TaskResult>): RetryingTask {
  let timer: ReturnType<typeof setTimeout> | null = null;
  let failureCount = 0;
  let isStopped = false;

  function cancelTimer(): void {
    if (timer !== null) clearTimeout(timer);
    timer = null;
  }

  function runAfter(delayMs: number): void {
    cancelTimer();
    if (!isStopped) timer = setTimeout(() => void runNow(), delayMs);
  }

  const runNow = coalesceCalls(createMutex(), async () => {
    cancelTimer();
    if (isStopped) return;
    failureCount = (await execute()) === 'done' ? 0 : failureCount + 1;
    // An edit made during the run has already scheduled an earlier one.
    if (failureCount > 0 && timer === null) runAfter(getRetryDelayMs(failureCount));
  });

  return {
    runNow,
    runAfter,
    stop() {
      isStopped = true;
      cancelTimer();
    },
  };
}

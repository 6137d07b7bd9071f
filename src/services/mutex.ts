export interface Mutex {
  /** Runs `operation` after every earlier one has settled. */
  runExclusive<Result>(operation: () => Promise<Result>): Promise<Result>;
}

export function createMutex(): Mutex {
  let lastOperation: Promise<unknown> = Promise.resolve();
  return {
    runExclusive(operation) {
      const result = lastOperation.then(operation);
      lastOperation = Promise.allSettled([result]);
      return result;
    },
  };
}

/** Wraps `operation` so that the calls made while it waits for `mutex` share one run. */
export function coalesceCalls(mutex: Mutex, operation: () => Promise<void>): () => Promise<void> {
  let queuedRun: Promise<void> | null = null;
  return () => {
    queuedRun ??= mutex.runExclusive(() => {
      queuedRun = null;
      return operation();
    });
    return queuedRun;
  };
}

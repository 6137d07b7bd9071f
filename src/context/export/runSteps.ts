export interface Progress {
  completedCount: number;
  totalCount: number;
}

export interface TaskControl {
  signal: AbortSignal;
  onProgress(progress: Progress): void;
}

/** Yielding after every step would cost a frame each time. */
const YIELD_INTERVAL_MS = 100;

function throwIfAborted(signal: AbortSignal): void {
  if (signal.aborted) throw new Error('Task aborted');
}

/** Runs `step` on each item in turn, and regularly yields to the event loop so that the UI responds. */
export async function runSteps<Item>(
  items: Item[],
  { signal, onProgress }: TaskControl,
  step: (item: Item) => Promise<void>,
): Promise<void> {
  let nextYieldMs = 0;
  for (const [index, item] of items.entries()) {
    if (performance.now() >= nextYieldMs) {
      onProgress({ completedCount: index, totalCount: items.length });
      await new Promise((resolve) => setTimeout(resolve, 0));
      nextYieldMs = performance.now() + YIELD_INTERVAL_MS;
    }
    throwIfAborted(signal);
    await step(item);
  }
  throwIfAborted(signal);
}

import { useCallback, useEffect, useRef } from 'react';

export interface AbortableTask {
  /** Runs `task`, unless one is already running. */
  runTask(task: (signal: AbortSignal) => Promise<void>): void;
  abortTask(): void;
}

/** Runs one task at a time, and aborts it on unmount. */
export function useAbortableTask(): AbortableTask {
  const controllerRef = useRef<AbortController | null>(null);
  const abortTask = useCallback(() => controllerRef.current?.abort(), []);
  useEffect(() => abortTask, [abortTask]);

  function runTask(task: (signal: AbortSignal) => Promise<void>): void {
    if (controllerRef.current !== null) return;
    controllerRef.current = new AbortController();
    void task(controllerRef.current.signal).finally(() => {
      controllerRef.current = null;
    });
  }

  return { runTask, abortTask };
}

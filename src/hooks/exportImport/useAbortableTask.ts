import { useCallback, useEffect, useRef } from 'react';

import { useServices } from '../../context/ServicesContext';

interface AbortableTask {
  /** Runs `task`, unless one is already running. */
  runTask(task: (signal: AbortSignal) => Promise<void>): void;
  abortTask(): void;
}

/** Runs one task at a time, and aborts it on unmount. The screen stays on, since its lock pauses the app. */
export function useAbortableTask(): AbortableTask {
  const { keepAwake } = useServices();
  const controllerRef = useRef<AbortController | null>(null);
  const abortTask = useCallback(() => controllerRef.current?.abort(), []);
  useEffect(() => abortTask, [abortTask]);

  function runTask(task: (signal: AbortSignal) => Promise<void>): void {
    if (controllerRef.current !== null) return;
    controllerRef.current = new AbortController();
    const releaseScreen = keepAwake.keepScreenOn();
    void task(controllerRef.current.signal).finally(() => {
      controllerRef.current = null;
      releaseScreen();
    });
  }

  return { runTask, abortTask };
}

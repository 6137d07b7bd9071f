import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

import type { BackgroundTaskService } from './types';

const SYNC_TASK_NAME = 'egard-sync';
/** The shortest interval that Android allows. iOS treats it as a hint. */
const SYNC_INTERVAL_MINUTES = 15;

/** Must run at module scope: the system starts the task without mounting any component. */
export function defineSyncTask(runSync: () => Promise<unknown>): void {
  defineTask(SYNC_TASK_NAME, () =>
    // A rejection would be logged by the task manager, with whatever its message holds.
    runSync().then(
      () => BackgroundTaskResult.Success,
      () => BackgroundTaskResult.Failed,
    ),
  );
}

export const backgroundTaskService: BackgroundTaskService = {
  registerSyncTask: () => registerTaskAsync(SYNC_TASK_NAME, { minimumInterval: SYNC_INTERVAL_MINUTES }),
};

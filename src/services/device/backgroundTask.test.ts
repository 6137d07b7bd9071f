import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

import { backgroundTaskService, defineSyncTask } from './backgroundTask';

jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-background-task', () => ({
  BackgroundTaskResult: { Success: 1, Failed: 2 },
  registerTaskAsync: jest.fn(),
}));

function runDefinedTask(): Promise<unknown> {
  const [taskName, executeTask] = jest.mocked(defineTask).mock.lastCall!;
  return executeTask({ data: null, error: null, executionInfo: { eventId: '1', taskName } });
}

test('registers the task that it defined, every 15 minutes', async () => {
  defineSyncTask(async () => {});

  await backgroundTaskService.registerSyncTask();

  expect(registerTaskAsync).toHaveBeenCalledWith(jest.mocked(defineTask).mock.lastCall![0], {
    minimumInterval: 15,
  });
});

test('reports a completed sync to the system', async () => {
  defineSyncTask(async () => {});

  expect(await runDefinedTask()).toBe(BackgroundTaskResult.Success);
});

test('reports a failed sync without rejecting', async () => {
  defineSyncTask(() => Promise.reject(new Error('Keychain locked')));

  expect(await runDefinedTask()).toBe(BackgroundTaskResult.Failed);
});

import { logger } from 'firebase-functions/logger';

import { LOOKUP_TIMEOUT_MS, runLookup } from './runLookup';

const VERIFY_TOKEN = 'a'.repeat(22);

let logSpy: jest.SpyInstance;

beforeEach(() => {
  jest.useFakeTimers();
  logSpy = jest.spyOn(logger, 'error').mockImplementation();
});

afterEach(() => {
  jest.useRealTimers();
  logSpy.mockRestore();
});

test('answers unavailable, not a status, when the database fails', async () => {
  const result = await runLookup(VERIFY_TOKEN, () => Promise.reject(new Error('UNAVAILABLE')));

  expect(result).toEqual({ status: 'unavailable' });
});

test('answers unavailable when the database never replies', async () => {
  const result = runLookup(VERIFY_TOKEN, () => new Promise(() => {}));

  jest.advanceTimersByTime(LOOKUP_TIMEOUT_MS);

  expect(await result).toEqual({ status: 'unavailable' });
});

test('logs the code of a failure and not its message', async () => {
  const error = Object.assign(new Error('Cannot store Jeanne Delorme'), { code: 14 });

  await runLookup(VERIFY_TOKEN, () => Promise.reject(error));

  expect(logSpy.mock.calls).toEqual([['Seal lookup failed', { errorCode: '14' }]]);
});

import { logger } from 'firebase-functions/logger';

import { LOOKUP_TIMEOUT_MS, resolveAnswer } from './resolveAnswer';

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
  const answer = await resolveAnswer(VERIFY_TOKEN, () => Promise.reject(new Error('UNAVAILABLE')));

  expect(answer).toEqual({ status: 'unavailable' });
});

test('answers unavailable when the database never replies', async () => {
  const answer = resolveAnswer(VERIFY_TOKEN, () => new Promise(() => {}));

  jest.advanceTimersByTime(LOOKUP_TIMEOUT_MS);

  expect(await answer).toEqual({ status: 'unavailable' });
});

test('logs the code of a failure and not its message', async () => {
  const error = Object.assign(new Error('Cannot store Jeanne Delorme'), { code: 14 });

  await resolveAnswer(VERIFY_TOKEN, () => Promise.reject(error));

  expect(logSpy.mock.calls).toEqual([['Seal lookup failed', { errorCode: '14' }]]);
});

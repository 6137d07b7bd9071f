import { getRetryDelayMs } from './retryDelay';

test('doubles the delay from 5 s', () => {
  expect([1, 2, 3].map(getRetryDelayMs)).toEqual([5_000, 10_000, 20_000]);
});

test('caps the delay at 10 min', () => {
  expect([8, 5_000].map(getRetryDelayMs)).toEqual([600_000, 600_000]);
});

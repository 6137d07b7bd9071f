import { type Progress, runSteps } from './runSteps';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('reports progress and yields once per 100 ms of work', async () => {
  const reports: Progress[] = [];
  const control = {
    signal: new AbortController().signal,
    onProgress: (progress: Progress) => reports.push(progress),
  };

  const running = runSteps([1, 2, 3, 4, 5], control, async () => jest.advanceTimersByTime(60));
  await jest.runAllTimersAsync();
  await running;

  expect(reports).toEqual([0, 2, 4].map((completedCount) => ({ completedCount, totalCount: 5 })));
});

test('runs no step after an abort', async () => {
  const controller = new AbortController();
  const step = jest.fn(async () => controller.abort());

  const running = runSteps([1, 2], { signal: controller.signal, onProgress: () => {} }, step);
  await Promise.all([expect(running).rejects.toThrow('aborted'), jest.runAllTimersAsync()]);

  expect(step).toHaveBeenCalledTimes(1);
});

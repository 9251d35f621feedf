import { createProgressReporter } from './progress';

it('reports progress at most once in 60 ms', async () => {
  const clock = { getMonotonicMs: jest.fn(() => 0) };
  const onProgress = jest.fn();
  const reportProgress = createProgressReporter(clock, new AbortController().signal, onProgress);

  for (const elapsedMs of [0, 30, 60, 90]) {
    clock.getMonotonicMs.mockReturnValue(elapsedMs);
    await reportProgress(elapsedMs / 100);
  }

  expect(onProgress.mock.calls.flat()).toEqual([0, 0.6]);
});

it('rejects after a cancellation that arrives while it yields', async () => {
  const controller = new AbortController();
  const clock = { getMonotonicMs: () => 0 };
  const reportProgress = createProgressReporter(clock, controller.signal, jest.fn());
  setTimeout(() => controller.abort(), 0);

  await expect(reportProgress(0)).rejects.toThrow('signal was aborted');
});

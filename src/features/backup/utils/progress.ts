import type { Clock } from '@/services/clock';

/** A timer costs a frame, so yielding after each of 10,000 small files would add minutes. */
const YIELD_INTERVAL_MS = 60;

/** Takes the completed fraction, from 0 to 1. Rejects once the task has been cancelled. */
export type ProgressReporter = (fraction: number) => Promise<void>;

/** The reporter yields with a timer, because microtasks let no frame paint and no touch arrive. */
export function createProgressReporter(
  clock: Pick<Clock, 'getMonotonicMs'>,
  signal: AbortSignal,
  onProgress: (fraction: number) => void,
): ProgressReporter {
  let nextYieldMs = clock.getMonotonicMs();

  return async (fraction) => {
    if (clock.getMonotonicMs() >= nextYieldMs) {
      onProgress(fraction);
      await new Promise((resolve) => setTimeout(resolve, 0));
      nextYieldMs = clock.getMonotonicMs() + YIELD_INTERVAL_MS;
    }
    if (signal.aborted) throw new Error('signal was aborted');
  };
}

/** Returns a reporter for one phase of a task, which spans `start` to `end` of its progress. */
export function scaleProgress(
  reportProgress: ProgressReporter,
  start: number,
  end: number,
): ProgressReporter {
  return (fraction) => reportProgress(start + fraction * (end - start));
}

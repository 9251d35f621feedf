/** A stopwatch. Every `nowMs` is a reading of the same monotonic clock. */
export type Timer = {
  accumulatedMs: number;
  /** `null` while the timer is paused. */
  resumedAtMs: number | null;
};

export function createPausedTimer(elapsedMs: number): Timer {
  return { accumulatedMs: elapsedMs, resumedAtMs: null };
}

export function getElapsedMs({ accumulatedMs, resumedAtMs }: Timer, nowMs: number): number {
  return resumedAtMs === null ? accumulatedMs : accumulatedMs + (nowMs - resumedAtMs);
}

export function pauseTimer(timer: Timer, nowMs: number): Timer {
  return createPausedTimer(getElapsedMs(timer, nowMs));
}

export function resumeTimer(timer: Timer, nowMs: number): Timer {
  return { accumulatedMs: getElapsedMs(timer, nowMs), resumedAtMs: nowMs };
}

/** Returns "m:ss", or "h:mm:ss" from one hour. */
export function formatElapsedTime(elapsedSec: number): string {
  const padNumber = (value: number) => String(value).padStart(2, '0');
  const hours = Math.floor(elapsedSec / 3600);
  const minutes = Math.floor(elapsedSec / 60) % 60;
  const seconds = padNumber(Math.floor(elapsedSec) % 60);
  return hours > 0 ? `${hours}:${padNumber(minutes)}:${seconds}` : `${minutes}:${seconds}`;
}

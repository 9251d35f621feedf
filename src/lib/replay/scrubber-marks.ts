import type { Timeline } from './timeline';

/** Marks of one kind that are closer than this merge, which bounds their number at about 100. */
const MIN_MARK_DISTANCE_PERCENT = 1;

type PauseGap = { startPercent: number; endPercent: number };

/** Returns the position of each marker tick, as a percentage of the track. */
export function getMarkerTicks({ markerTimesMs, durationMs }: Timeline): number[] {
  const ticks: number[] = [];
  for (const timeMs of markerTimesMs) {
    const percent = (100 * timeMs) / durationMs;
    if (percent - (ticks.at(-1) ?? -Infinity) >= MIN_MARK_DISTANCE_PERCENT) ticks.push(percent);
  }
  return ticks;
}

export function getPauseGaps({ pauses, durationMs }: Timeline): PauseGap[] {
  const gaps: PauseGap[] = [];
  for (const { startMs, endMs } of pauses) {
    const startPercent = (100 * startMs) / durationMs;
    const endPercent = (100 * endMs) / durationMs;
    const lastGap = gaps.at(-1);
    if (lastGap && startPercent - lastGap.endPercent < MIN_MARK_DISTANCE_PERCENT) {
      lastGap.endPercent = endPercent;
    } else {
      gaps.push({ startPercent, endPercent });
    }
  }
  return gaps;
}

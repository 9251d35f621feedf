import { searchTimeIndex } from './time-index';
import type { Timeline } from './timeline';

/** This much time after and before each event plays at normal speed, so its caption can be read. */
const TIME_AFTER_EVENT_MS = 2000;
const TIME_BEFORE_EVENT_MS = 400;
/** A skipped still interval plays in this time, whatever its length. */
const SKIP_DURATION_MS = 400;

/** Returns the position after `elapsedMs` of playback that skips still intervals. */
export function advanceSkippingStillIntervals(
  { timeIndex, durationMs }: Timeline,
  positionMs: number,
  elapsedMs: number,
): number {
  const eventIndex = searchTimeIndex(timeIndex, positionMs);
  const startMs = timeIndex.timesMs[eventIndex] + TIME_AFTER_EVENT_MS;
  const endMs = (timeIndex.timesMs.at(eventIndex + 1) ?? durationMs) - TIME_BEFORE_EVENT_MS;
  const normalPositionMs = positionMs + elapsedMs;
  if (positionMs < startMs) return normalPositionMs;

  const skipRate = (endMs - startMs) / SKIP_DURATION_MS;
  return Math.max(normalPositionMs, Math.min(positionMs + elapsedMs * skipRate, endMs));
}

/** Returns the time of the first marker after `positionMs`, or the end. */
export function findNextMarkerMs(timeline: Timeline, positionMs: number): number {
  return timeline.markerTimesMs.find((timeMs) => timeMs > positionMs) ?? timeline.durationMs;
}

/** Returns the time of the last marker before `positionMs`, or the start. */
export function findPreviousMarkerMs(timeline: Timeline, positionMs: number): number {
  return timeline.markerTimesMs.filter((timeMs) => timeMs < positionMs).at(-1) ?? 0;
}

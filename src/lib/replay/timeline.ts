import { interpolateNumber } from '@/lib/geometry/number';
import type { GuideState } from '@/models/guide';
import type { TraceEvent } from '@/models/trace-event';
import type { CaptionKey } from './captions';
import { createKeyframes, type Keyframe } from './keyframes';
import { createTimeIndex, searchTimeIndex, type TimeIndex } from './time-index';
import { getIntervalFraction, interpolateTransform, type TimeInterval } from './transitions';

/** The guide draws itself in for this long after `create`, which is at time 0. */
const DRAW_IN_DURATION_MS = 1500;
/** Long enough to read at 4×. */
const CAPTION_DURATION_MS = 8000;

export type Timeline = {
  durationMs: number;
  keyframes: readonly Keyframe[];
  /** The times of `keyframes`. */
  timeIndex: TimeIndex;
  markerTimesMs: readonly number[];
  pauses: readonly TimeInterval[];
};

export type ReplayFrame = {
  guideState: GuideState;
  /** How much of the guide has drawn itself in, from 0 to 1. */
  drawnFraction: number;
  captionKey: CaptionKey | null;
};

/** Guide events do not end a pause. A pause without a `resume` lasts until the last event. */
function findPauses(events: readonly TraceEvent[], lastEventMs: number): TimeInterval[] {
  const pauseEvents = events.filter(({ type }) => type === 'pause' || type === 'resume');
  return pauseEvents.flatMap(({ type, t }, index) => {
    const endMs = pauseEvents.at(index + 1)?.t ?? lastEventMs;
    return type === 'pause' && endMs > t ? { startMs: t, endMs } : [];
  });
}

export function createTimeline(events: readonly TraceEvent[]): Timeline {
  if (events.length === 0) throw new RangeError('events must not be empty');

  const timesMs = events.map(({ t }) => t);
  const lastEventMs = timesMs[timesMs.length - 1];
  const durationMs = Math.max(lastEventMs, DRAW_IN_DURATION_MS);
  return {
    durationMs,
    keyframes: createKeyframes(events),
    timeIndex: createTimeIndex(timesMs, durationMs),
    markerTimesMs: events.filter(({ type }) => type === 'marker').map(({ t }) => t),
    pauses: findPauses(events, lastEventMs),
  };
}

function interpolateGuideState(keyframe: Keyframe, positionMs: number): GuideState {
  const { guideState, transformTransition, opacityTransition } = keyframe;
  let { transform, opacity } = guideState;
  if (transformTransition && positionMs > transformTransition.startMs) {
    const fraction = getIntervalFraction(transformTransition, positionMs);
    transform = interpolateTransform(transform, transformTransition.target, fraction);
  }
  if (opacityTransition && positionMs > opacityTransition.startMs) {
    const fraction = getIntervalFraction(opacityTransition, positionMs);
    opacity = interpolateNumber(opacity, opacityTransition.target.opacity, fraction);
  }
  return { ...guideState, transform, opacity };
}

function getCaptionKey(keyframe: Keyframe, positionMs: number): CaptionKey | null {
  const isEventRecent = positionMs - keyframe.timeMs < CAPTION_DURATION_MS;
  return isEventRecent ? keyframe.captionKey : keyframe.stateCaptionKey;
}

/**
 * `positionMs` must be within 0 to `timeline.durationMs`. With reduced motion, the guide is whole
 * from the start and changes only at events.
 */
export function getReplayFrame(
  timeline: Timeline,
  positionMs: number,
  isMotionReduced = false,
): ReplayFrame {
  const keyframe = timeline.keyframes[searchTimeIndex(timeline.timeIndex, positionMs)];
  return {
    guideState: isMotionReduced ? keyframe.guideState : interpolateGuideState(keyframe, positionMs),
    drawnFraction: isMotionReduced ? 1 : Math.min(positionMs / DRAW_IN_DURATION_MS, 1),
    captionKey: positionMs < timeline.durationMs ? getCaptionKey(keyframe, positionMs) : 'end',
  };
}

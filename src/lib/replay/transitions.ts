import { clampNumber, interpolateNumber, normalizeAngle } from '@/lib/geometry/number';
import type { Transform } from '@/models/geometry';
import type { GuideTransform } from '@/models/guide';

/** A gesture logs an event about every 100 ms. After a longer interval than this, it has ended. */
const MAX_GESTURE_INTERVAL_MS = 300;
/** The duration of the transition to a gesture's first event. */
const GESTURE_START_DURATION_MS = 100;

export type TimeInterval = { startMs: number; endMs: number };

/** The approach to the value of the event at `endMs`. */
export type Transition<Value> = TimeInterval & { target: Value };

type ValueEvent<Value> = { t: number; payload: Value };

/** Splits the events of one continuous group wherever the guide was still. */
export function splitGestures<Event extends { t: number }>(events: readonly Event[]): Event[][] {
  const gestures: Event[][] = [];
  let previousMs = -Infinity;
  for (const event of events) {
    if (event.t - previousMs > MAX_GESTURE_INTERVAL_MS) gestures.push([]);
    gestures[gestures.length - 1].push(event);
    previousMs = event.t;
  }
  return gestures;
}

/** Returns one transition for each event of `gesture`. */
export function createTransitions<Value>(gesture: ValueEvent<Value>[]): Transition<Value>[] {
  return gesture.map(({ t, payload }, index) => ({
    startMs: index === 0 ? t - GESTURE_START_DURATION_MS : gesture[index - 1].t,
    endMs: t,
    target: payload,
  }));
}

/** Returns 0 before `interval` and 1 after it. */
export function getIntervalFraction({ startMs, endMs }: TimeInterval, positionMs: number): number {
  return clampNumber((positionMs - startMs) / (endMs - startMs), 0, 1);
}

/** Rotates through the smaller angle, and keeps the mirror of `from`. */
export function interpolateTransform(
  from: GuideTransform,
  to: Transform,
  fraction: number,
): GuideTransform {
  return {
    tx: interpolateNumber(from.tx, to.tx, fraction),
    ty: interpolateNumber(from.ty, to.ty, fraction),
    scale: interpolateNumber(from.scale, to.scale, fraction),
    rotation: from.rotation + normalizeAngle(to.rotation - from.rotation) * fraction,
    mirrored: from.mirrored,
  };
}

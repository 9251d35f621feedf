import { millisecondsInSecond } from 'date-fns/constants';
import { roundToDecimals } from '@/lib/geometry/number';
import type { Random } from '@/lib/random';
import { IDENTITY_TRANSFORM, type Transform } from '@/models/geometry';
import { type GuideState, INITIAL_GUIDE_STATE } from '@/models/guide';
import type { TraceEvent } from '@/models/trace-event';

const GESTURE_STEP_COUNT = 4;
const TRANSFORM_DECIMALS = 3;

/** `events` ends in `guideState`, and `durationSec` excludes its pauses. */
type SampleDrawing = { events: TraceEvent[]; guideState: GuideState; durationSec: number };

function addToTransform(transform: Transform, step: Partial<Transform>): Transform {
  const addField = (name: keyof Transform) =>
    roundToDecimals(transform[name] + (step[name] ?? 0), TRANSFORM_DECIMALS);
  return {
    tx: addField('tx'),
    ty: addField('ty'),
    scale: addField('scale'),
    rotation: addField('rotation'),
  };
}

/** Simulates the first seconds on the Canvas, in which the guide is placed and then locked. */
function createPlacement(random: Random) {
  const events: TraceEvent[] = [
    { t: 0, type: 'create', payload: { opacity: INITIAL_GUIDE_STATE.opacity } },
  ];
  const gestures = [
    {
      type: 'move',
      step: { tx: random.getNumber(-0.008, 0.008), ty: random.getNumber(-0.01, 0.01) },
    },
    { type: 'scale', step: { scale: random.getNumber(-0.015, 0.005) } },
    { type: 'rotate', step: { rotation: random.getNumber(-0.025, 0.025) } },
  ] as const;
  let transform = IDENTITY_TRANSFORM;
  let t = 0;

  for (const { type, step } of gestures) {
    t += random.getInteger(1500, 6000);
    for (let index = 0; index < GESTURE_STEP_COUNT; index += 1) {
      t += random.getInteger(100, 180);
      transform = addToTransform(transform, step);
      events.push({ t, type, payload: transform });
    }
  }

  const mirrored = random.getBoolean(0.2);
  const opacity = random.pickItem([0.4, 0.5, 0.6, 0.8]);
  if (mirrored) events.push({ t: t + 2000, type: 'mirror', payload: { mirrored } });
  events.push({ t: t + 5000, type: 'opacity', payload: { opacity } });
  const endMs = t + 8000;
  events.push({ t: endMs, type: 'lock', payload: { locked: true } });

  const guideState = {
    ...INITIAL_GUIDE_STATE,
    transform: { ...transform, mirrored },
    opacity,
    locked: true,
  };
  return { events, guideState, endMs };
}

/** Simulates a visit to the Canvas: placement, then minutes of drawing with few events. */
export function createSampleDrawing(random: Random): SampleDrawing {
  const { events, guideState, endMs } = createPlacement(random);
  const actionCount = random.getInteger(3, 8);
  let t = endMs;
  let pausedMs = 0;

  for (let index = 0; index < actionCount; index += 1) {
    t += random.getInteger(20_000, 130_000);
    const action = random.pickItem(['marker', 'marker', 'hide', 'pause'] as const);
    const actionMs = random.getInteger(5000, 40_000);

    if (action === 'marker') {
      events.push({ t, type: 'marker', payload: {} });
    } else if (action === 'hide') {
      events.push({ t, type: 'hide', payload: {} });
      events.push({ t: t + actionMs, type: 'show', payload: { visibleElementCount: null } });
    } else {
      events.push({ t, type: 'pause', payload: { reason: 'user' } });
      events.push({ t: t + actionMs, type: 'resume', payload: {} });
      pausedMs += actionMs;
    }
    t += actionMs;
  }

  // Leaving the Canvas logs a pause, which marks the end of the drawing.
  t += random.getInteger(20_000, 90_000);
  events.push({ t, type: 'pause', payload: { reason: 'background' } });
  return { events, guideState, durationSec: Math.round((t - pausedMs) / millisecondsInSecond) };
}

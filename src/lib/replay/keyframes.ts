import { applyEvent } from '@/lib/event-log/apply-event';
import type { Transform } from '@/models/geometry';
import { type GuideState, INITIAL_GUIDE_STATE } from '@/models/guide';
import type { TraceEvent } from '@/models/trace-event';
import { type CaptionKey, getEventCaptionKey, getGestureCaptionKey } from './captions';
import { createTransitions, splitGestures, type Transition } from './transitions';

/** Everything that a frame needs between one event and the next. */
export type Keyframe = {
  timeMs: number;
  guideState: GuideState;
  captionKey: CaptionKey;
  /** Describes a pause or a hidden guide, once the event's own caption has expired. */
  stateCaptionKey: CaptionKey | null;
  /** The transition to the next transform event, which may start after later keyframes. */
  transformTransition: Transition<Transform> | undefined;
  opacityTransition: Transition<{ opacity: number }> | undefined;
};

function isTransformEvent(event: TraceEvent) {
  return event.type === 'move' || event.type === 'scale' || event.type === 'rotate';
}

/** Returns one keyframe for each event. */
export function createKeyframes(events: readonly TraceEvent[]): Keyframe[] {
  const transformGestures = splitGestures(events.filter(isTransformEvent));
  const opacityGestures = splitGestures(events.filter((event) => event.type === 'opacity'));
  const transformTransitions = transformGestures.flatMap(createTransitions);
  const opacityTransitions = opacityGestures.flatMap(createTransitions);
  const transformCaptionKeys = transformGestures.flatMap((gesture) =>
    new Array<CaptionKey>(gesture.length).fill(getGestureCaptionKey(gesture)),
  );

  let guideState = INITIAL_GUIDE_STATE;
  let transformIndex = 0;
  let opacityIndex = 0;
  let pauseCaptionKey: CaptionKey | null = null;

  return events.map((event) => {
    const captionKey = isTransformEvent(event)
      ? transformCaptionKeys[transformIndex]
      : getEventCaptionKey(event, guideState);
    guideState = applyEvent(guideState, event);
    if (isTransformEvent(event)) transformIndex += 1;
    if (event.type === 'opacity') opacityIndex += 1;
    if (event.type === 'pause') pauseCaptionKey = captionKey;
    if (event.type === 'resume') pauseCaptionKey = null;

    return {
      timeMs: event.t,
      guideState,
      captionKey,
      stateCaptionKey: pauseCaptionKey ?? (guideState.hidden ? 'hide' : null),
      transformTransition: transformTransitions.at(transformIndex),
      opacityTransition: opacityTransitions.at(opacityIndex),
    };
  });
}

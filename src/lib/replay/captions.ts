import type { GuideState } from '@/models/guide';
import { TRANSFORM_EVENT_TYPES, type TraceEvent, type TraceEventType } from '@/models/trace-event';

export type CaptionKey = TraceEventType | 'unlock' | 'reveal' | 'background' | 'end';

export function getEventCaptionKey(event: TraceEvent, previousState: GuideState): CaptionKey {
  if (event.type === 'lock' && !event.payload.locked) return 'unlock';
  if (event.type === 'show' && !previousState.hidden) return 'reveal';
  if (event.type === 'pause' && event.payload.reason === 'background') return 'background';
  return event.type;
}

/** Two fingers log a mix of types. The most frequent names the gesture, so its caption is stable. */
export function getGestureCaptionKey(gesture: readonly TraceEvent[]): CaptionKey {
  const counts = TRANSFORM_EVENT_TYPES.map(
    (type) => gesture.filter((event) => event.type === type).length,
  );
  return TRANSFORM_EVENT_TYPES[counts.indexOf(Math.max(...counts))];
}

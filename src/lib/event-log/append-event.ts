import { MAX_EVENT_COUNT } from '@/models/limits';
import { CONTINUOUS_EVENT_GROUPS, type TraceEvent } from '@/models/trace-event';
import { coalesceEvents } from './coalesce-events';

const THROTTLE_INTERVAL_MS = 100;

/** Returns the index of the event that `event` overrides within the throttle interval, or -1. */
function findThrottlingIndex(events: readonly TraceEvent[], event: TraceEvent): number {
  const group = CONTINUOUS_EVENT_GROUPS.find((types) => types.includes(event.type));
  if (!group) return -1;

  for (let index = events.length - 1; index >= 0; index -= 1) {
    if (event.t - events[index].t >= THROTTLE_INTERVAL_MS) break;
    if (group.includes(events[index].type)) return index;
  }
  return -1;
}

/**
 * Returns the log with `event`, throttled and within the cap. A throttled event replaces the value
 * of its predecessor and takes its time, so the log always holds a gesture's final value.
 */
export function appendEvent(
  events: readonly TraceEvent[],
  event: TraceEvent,
): readonly TraceEvent[] {
  const nextEvents = events.slice();
  const throttlingIndex = findThrottlingIndex(events, event);
  if (throttlingIndex === -1) nextEvents.push(event);
  else nextEvents[throttlingIndex] = { ...event, t: events[throttlingIndex].t };

  return nextEvents.length > MAX_EVENT_COUNT ? coalesceEvents(nextEvents) : nextEvents;
}

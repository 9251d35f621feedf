import { clampNumber } from '@/lib/geometry/number';
import { INITIAL_GUIDE_STATE } from '@/models/guide';
import type { TraceEvent } from '@/models/trace-event';
import { appendEvent } from './append-event';

const MAX_BACKGROUND_DURATION_MS = 60_000;

/** Returns why the log is paused at its end, or `null` when it is not. */
export function getPauseReason(events: readonly TraceEvent[]) {
  const lastEvent = events.filter(({ type }) => type === 'pause' || type === 'resume').at(-1);
  return lastEvent?.type === 'pause' ? lastEvent.payload.reason : null;
}

/** Returns the log after the Canvas leaves the foreground at time `t`. */
export function suspendEventLog(events: readonly TraceEvent[], t: number): readonly TraceEvent[] {
  if (getPauseReason(events)) return events;
  return appendEvent(events, { t, type: 'pause', payload: { reason: 'background' } });
}

/** Returns the log and its current time after the Canvas enters the foreground. */
export function continueEventLog(
  events: readonly TraceEvent[],
  suspendedAtMs: number,
  backgroundDurationMs: number,
): { events: readonly TraceEvent[]; t: number } {
  if (events.length === 0) {
    const { opacity } = INITIAL_GUIDE_STATE;
    return { events: [{ t: 0, type: 'create', payload: { opacity } }], t: 0 };
  }

  const t = suspendedAtMs + clampNumber(backgroundDurationMs, 0, MAX_BACKGROUND_DURATION_MS);
  if (getPauseReason(events) === 'user') return { events, t };

  // The log has no final pause when the app was killed in the foreground.
  const suspendedEvents = suspendEventLog(events, suspendedAtMs);
  return { events: appendEvent(suspendedEvents, { t, type: 'resume', payload: {} }), t };
}

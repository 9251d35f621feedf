import { appendEvent } from '@/lib/event-log/append-event';
import { continueEventLog, getPauseReason, suspendEventLog } from '@/lib/event-log/pauses';
import { createPausedTimer, getElapsedMs, pauseTimer, resumeTimer } from '@/lib/timer';
import type { Draft } from '@/models/records';
import type { TraceAction } from '@/models/trace-event';
import type { Clock } from '@/services/clock';

/** Continues a draft's event log and quiet timer. It starts in the background. */
export function createSessionRecorder(draft: Draft, clock: Clock) {
  let { events } = draft;
  let logTimer = createPausedTimer(events.at(-1)?.t ?? 0);
  let drawingTimer = createPausedTimer((draft.layer.durationSec ?? 0) * 1000);
  // Background time uses timestamps: a monotonic clock restarts with the app and stops in sleep.
  let backgroundTimestamp = draft.layer.updatedAt;

  function getLogTimeMs(): number {
    return Math.round(getElapsedMs(logTimer, clock.getMonotonicMs()));
  }

  function isPaused(): boolean {
    return getPauseReason(events) !== null;
  }

  function updateDrawingTimer(): void {
    const nowMs = clock.getMonotonicMs();
    drawingTimer = isPaused() ? pauseTimer(drawingTimer, nowMs) : resumeTimer(drawingTimer, nowMs);
  }

  return {
    getEvents: () => events,

    /** Returns `undefined` when the draft's timer is off. */
    getDurationSec(): number | undefined {
      if (!draft.layer.isTimerEnabled) return undefined;
      return Math.round(getElapsedMs(drawingTimer, clock.getMonotonicMs()) / 1000);
    },

    recordAction(action: TraceAction): void {
      events = appendEvent(events, { t: getLogTimeMs(), ...action });
      if (action.type === 'pause' || action.type === 'resume') updateDrawingTimer();
    },

    enterForeground(): void {
      const backgroundDurationMs =
        Date.parse(clock.getTimestamp()) - Date.parse(backgroundTimestamp);
      const log = continueEventLog(events, getLogTimeMs(), backgroundDurationMs);
      events = log.events;
      logTimer = resumeTimer(createPausedTimer(log.t), clock.getMonotonicMs());
      updateDrawingTimer();
    },

    leaveForeground(): void {
      logTimer = pauseTimer(logTimer, clock.getMonotonicMs());
      events = suspendEventLog(events, getLogTimeMs());
      backgroundTimestamp = clock.getTimestamp();
      updateDrawingTimer();
    },
  };
}

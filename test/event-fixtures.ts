import { IDENTITY_TRANSFORM } from '@/models/geometry';

export function createEvent(t, type, payload = {}) {
  return { t, type, payload };
}

export function createTransformEvent(t, type, changes) {
  return createEvent(t, type, { ...IDENTITY_TRANSFORM, ...changes });
}

/** Returns the log of a drawing that has `events` and leaves the Canvas at `durationMs`. */
export function createEventLog(events, durationMs = 100_000) {
  return [
    createEvent(0, 'create', { opacity: 0.7 }),
    ...events,
    createEvent(durationMs, 'pause', { reason: 'background' }),
  ];
}

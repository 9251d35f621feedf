import { IDENTITY_TRANSFORM } from '@/models/geometry';
import { INITIAL_GUIDE_STATE } from '@/models/guide';
import { appendEvent } from './append-event';
import { applyEvent } from './apply-event';
import { continueEventLog, suspendEventLog } from './pauses';
import { createTransformAction } from './transform-action';

const CREATE_EVENT = { t: 0, type: 'create', payload: { opacity: 0.7 } };

const createMove = (t, tx) => ({ t, type: 'move', payload: { ...IDENTITY_TRANSFORM, tx } });
const createMarker = (t) => ({ t, type: 'marker', payload: {} });
const createPause = (t, reason) => ({ t, type: 'pause', payload: { reason } });
const createLock = (t, index) => ({ t, type: 'lock', payload: { locked: index % 2 === 0 } });

/** Each run is `[count, createEvent]`. Events are 100 ms apart. */
function createLog(...runs) {
  const events = [CREATE_EVENT];
  for (const [count, createEvent] of runs) {
    for (let index = 0; index < count; index += 1) {
      events.push(createEvent(events.length * 100, index));
    }
  }
  return events;
}

function countEventTypes(events) {
  const counts = {};
  for (const { type } of events) counts[type] = (counts[type] ?? 0) + 1;
  return counts;
}

describe('applyEvent', () => {
  it('keeps the mirror through a move', () => {
    const events = [{ type: 'mirror', payload: { mirrored: true } }, createMove(100, 0.2)];

    expect(events.reduce(applyEvent, INITIAL_GUIDE_STATE).transform).toEqual({
      tx: 0.2,
      ty: 0,
      scale: 1,
      rotation: 0,
      mirrored: true,
    });
  });

  it('shows a hidden guide with the visible element count of the event', () => {
    const event = { type: 'show', payload: { visibleElementCount: 2 } };

    expect(applyEvent({ ...INITIAL_GUIDE_STATE, hidden: true }, event)).toMatchObject({
      hidden: false,
      visibleElementCount: 2,
    });
  });
});

it.each([
  ['move', { tx: 0.1, scale: 1.01 }],
  ['scale', { tx: 0.01, scale: 1.1 }],
  ['rotate', { scale: 1.01, rotation: -0.1 }],
])('logs %s for the transform change %j', (expectedType, changes) => {
  const action = createTransformAction(IDENTITY_TRANSFORM, { ...IDENTITY_TRANSFORM, ...changes });

  expect(action.type).toBe(expectedType);
});

describe('throttle', () => {
  const dragEvents = Array.from({ length: 14 }, (_, index) => createMove(index * 20, index));

  it('keeps transform events at least 100 ms apart', () => {
    expect(dragEvents.reduce(appendEvent, []).map(({ t }) => t)).toEqual([0, 100, 200]);
  });

  it('keeps the final value of a gesture', () => {
    expect(dragEvents.reduce(appendEvent, []).at(-1).payload.tx).toBe(13);
  });

  it('applies across an event of another kind', () => {
    const events = [createMove(0, 1), createMarker(30), createMove(60, 2)];

    expect(events.reduce(appendEvent, [])).toEqual([createMove(0, 2), createMarker(30)]);
  });
});

describe('cap', () => {
  const appendMarker = (events) => appendEvent(events, createMarker(10_000_000));

  it('leaves a log of 5,000 events whole', () => {
    expect(appendMarker(createLog([4998, createMove]))).toHaveLength(5000);
  });

  it('merges transform events before toggles, and frees room for 500 events', () => {
    const events = appendMarker(createLog([2000, createLock], [2999, createMove]));

    expect(countEventTypes(events)).toEqual({ create: 1, lock: 2000, move: 2498, marker: 1 });
  });

  it('keeps the position in which the guide rested between two gestures', () => {
    const createLaterMove = (t, index) => createMove(t + 60_000, index);

    const events = appendMarker(createLog([11, createMove], [4988, createLaterMove]));

    expect(events).toContainEqual(createMove(1100, 10));
  });

  it('removes toggles that cancel out before markers', () => {
    const log = createLog([3000, createMarker], [1990, createLock], [9, createMove]);

    expect(countEventTypes(appendMarker(log))).toEqual({
      create: 1,
      marker: 3001,
      lock: 1496,
      move: 1,
    });
  });

  it('merges reveal steps before markers', () => {
    const createShow = (t, index) => ({
      t,
      type: 'show',
      payload: { visibleElementCount: (index % 7) + 1 },
    });

    const events = appendMarker(createLog([999, createMarker], [4000, createShow]));

    expect(countEventTypes(events)).toEqual({ create: 1, marker: 1000, show: 3499 });
  });

  it('removes no more markers than the cap requires', () => {
    const events = appendMarker(createLog([4999, createMarker]));

    expect(countEventTypes(events)).toEqual({ create: 1, marker: 4999 });
  });
});

describe('foreground changes', () => {
  const suspendedEvents = [CREATE_EVENT, createPause(5000, 'background')];
  const userPausedEvents = [CREATE_EVENT, createPause(5000, 'user')];

  it('starts an empty log with create at time 0', () => {
    expect(continueEventLog([], 0, 9000)).toEqual({ events: [CREATE_EVENT], t: 0 });
  });

  it('logs a pause on leaving the foreground', () => {
    expect(suspendEventLog([CREATE_EVENT], 5000)).toEqual(suspendedEvents);
  });

  it('logs no second pause when the user has paused', () => {
    expect(suspendEventLog(userPausedEvents, 8000)).toEqual(userPausedEvents);
  });

  it('logs no resume when the user had paused', () => {
    expect(continueEventLog(userPausedEvents, 8000, 1000).events).toEqual(userPausedEvents);
  });

  it.each([
    [20_000, 25_000],
    [86_400_000, 65_000],
    [-3_600_000, 5000],
  ])('resumes after %d ms in the background at time %d', (backgroundDurationMs, expectedTime) => {
    const { events } = continueEventLog(suspendedEvents, 5000, backgroundDurationMs);

    expect(events.at(-1)).toEqual({ t: expectedTime, type: 'resume', payload: {} });
  });

  it('adds the pause that a killed app did not log', () => {
    const { events } = continueEventLog([CREATE_EVENT, createMarker(3000)], 3000, 1000);

    expect(events.slice(2)).toEqual([
      createPause(3000, 'background'),
      { t: 4000, type: 'resume', payload: {} },
    ]);
  });
});

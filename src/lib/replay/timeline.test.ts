import fc from 'fast-check';
import { createEvent, createEventLog, createTransformEvent } from '../../../test/event-fixtures';
import { getDrawInPaths } from './draw-in-paths';
import { getMarkerTicks, getPauseGaps } from './scrubber-marks';
import { createTimeIndex, searchTimeIndex } from './time-index';
import { createTimeline, getReplayFrame } from './timeline';

const createMove = (t, tx) => createTransformEvent(t, 'move', { tx });
const createUserPause = (t) => createEvent(t, 'pause', { reason: 'user' });
const createTimelineFixture = (events) => createTimeline(createEventLog(events));
const getFrame = (events, positionMs, isMotionReduced) =>
  getReplayFrame(createTimelineFixture(events), positionMs, isMotionReduced);
const getTransform = (...frameArguments) => getFrame(...frameArguments).guideState.transform;

describe('interpolation', () => {
  const dragEvents = [createMove(5000, 1), createMove(5200, 2)];

  it('moves evenly between the events of a gesture', () => {
    expect(getTransform(dragEvents, 5050).tx).toBe(1.25);
  });

  it('holds the guide still between two gestures', () => {
    expect(getTransform([createMove(5000, 1), createMove(9000, 2)], 8900).tx).toBe(1);
  });

  it('continues across a marker inside a gesture', () => {
    const events = [dragEvents[0], createEvent(5050, 'marker'), dragEvents[1]];

    expect(getTransform(events, 5100).tx).toBe(1.5);
  });

  it('rotates through the smaller angle', () => {
    const events = [
      createTransformEvent(5000, 'rotate', { rotation: 3 }),
      createTransformEvent(5100, 'rotate', { rotation: -3 }),
    ];

    expect(getTransform(events, 5050).rotation).toBeCloseTo(Math.PI);
  });

  it('keeps the mirror during a gesture', () => {
    const events = [createEvent(1000, 'mirror', { mirrored: true }), ...dragEvents];

    expect(getTransform(events, 5050).mirrored).toBe(true);
  });

  it('fades between the events of an opacity drag', () => {
    const events = [
      createEvent(5000, 'opacity', { opacity: 1 }),
      createEvent(5100, 'opacity', { opacity: 0.5 }),
    ];

    expect(getFrame(events, 5050).guideState.opacity).toBe(0.75);
  });

  it('is off with reduced motion', () => {
    expect(getTransform(dragEvents, 5050, true).tx).toBe(1);
  });
});

describe('draw-in', () => {
  it.each([
    [0, 0],
    [0.5, 750],
    [1, 5000],
  ])('has reached %d at %d ms', (expectedFraction, positionMs) => {
    expect(getFrame([], positionMs).drawnFraction).toBe(expectedFraction);
  });

  it('is complete from the start with reduced motion', () => {
    expect(getFrame([], 0, true).drawnFraction).toBe(1);
  });

  it('extends a shorter drawing', () => {
    expect(createTimeline(createEventLog([], 400)).durationMs).toBe(1500);
  });

  it('gives a straight stroke a dash of its own length', () => {
    const shapes = [{ kind: 'stroke', width: 4, points: [-300, 0, 0, 0, 300, 0] }];

    expect(getDrawInPaths({ elements: [{ type: 'line', shapes }] })[0].dashLength).toBe(600);
  });
});

describe('caption', () => {
  const showEvent = createEvent(5000, 'show', { visibleElementCount: 2 });

  it.each([
    ['unlock', [createEvent(5000, 'lock', { locked: false })]],
    ['show', [createEvent(4000, 'hide'), showEvent]],
    ['reveal', [showEvent]],
    ['pause', [createUserPause(5000)]],
    ['background', [createEvent(5000, 'pause', { reason: 'background' })]],
  ])('is %s after %j', (expectedKey, events) => {
    expect(getFrame(events, 5000).captionKey).toBe(expectedKey);
  });

  it('names a mixed gesture by its most frequent type', () => {
    const events = ['move', 'rotate', 'rotate'].map((type, index) =>
      createTransformEvent(5000 + index * 100, type),
    );

    expect(getFrame(events, 5000).captionKey).toBe('rotate');
  });

  it('expires during a still interval', () => {
    expect(getFrame([createEvent(5000, 'marker')], 30_000).captionKey).toBeNull();
  });

  it('returns to the pause after a guide event inside it', () => {
    expect(getFrame([createUserPause(5000), createMove(6000, 1)], 30_000).captionKey).toBe('pause');
  });
});

describe('scrubber marks', () => {
  it('has one gap for a pause that contains guide events', () => {
    const events = [createUserPause(20_000), createMove(25_000, 1), createEvent(30_000, 'resume')];

    expect(getPauseGaps(createTimelineFixture(events))).toEqual([
      { startPercent: 20, endPercent: 30 },
    ]);
  });

  it('extends a pause without a resume to the end', () => {
    const events = [createEventLog([])[0], createUserPause(5000), createMove(10_000, 1)];

    expect(getPauseGaps(createTimeline(events))).toEqual([{ startPercent: 50, endPercent: 100 }]);
  });

  it('merges 2,000 close pauses into one gap', () => {
    const events = Array.from({ length: 2000 }, (_, index) => [
      createUserPause(index * 25),
      createEvent(index * 25 + 10, 'resume'),
    ]).flat();

    expect(getPauseGaps(createTimelineFixture(events))).toHaveLength(1);
  });

  it('merges 4,000 markers into 100 ticks', () => {
    const events = Array.from({ length: 4000 }, (_, index) => createEvent(index * 25, 'marker'));

    expect(getMarkerTicks(createTimelineFixture(events))).toHaveLength(100);
  });
});

it('finds the same index as a linear search, at any position', () => {
  const durationMs = 200;
  const timesArbitrary = fc.array(fc.nat(durationMs), { maxLength: 300, size: 'max' });

  fc.assert(
    fc.property(
      timesArbitrary,
      fc.double({ min: 0, max: durationMs, noNaN: true }),
      (times, positionMs) => {
        const timesMs = [0, ...times].sort((first, second) => first - second);
        const expectedIndex = timesMs.findLastIndex((timeMs) => timeMs <= positionMs);

        expect(searchTimeIndex(createTimeIndex(timesMs, durationMs), positionMs)).toBe(
          expectedIndex,
        );
      },
    ),
  );
});

import fc from 'fast-check';
import { createTimeline, getReplayFrame } from '@/lib/replay/timeline';
import { TRANSFORM_EVENT_TYPES } from '@/models/trace-event';
import { createStores } from '@/store/create-stores';
import { readJournal, storeLayerFixture } from '../../../../test/fixtures';
import { createStorageServices } from '../../../../test/services/storage-services';
import { createSessionStore } from './session-store';

function createSessionFixture(layerFields = {}) {
  let nowMs = 0;
  const clock = {
    getTimestamp: () => new Date(nowMs).toISOString(),
    getUtcOffsetMinutes: () => 0,
    getMonotonicMs: () => nowMs,
  };
  const services = { ...createStorageServices(), clock };
  const { id } = storeLayerFixture(services, { draftStep: 'canvas', ...layerFields });
  const { openDraft, updateDraft } = createStores(services).draftStore.getState();

  // Only the last save is stored, which keeps sessions of thousands of actions quick.
  let lastChanges = {};
  const store = createSessionStore(openDraft(id), clock, (_, changes) => {
    lastChanges = changes;
  });

  return {
    session: store.getState(),
    advanceClock(durationMs) {
      nowMs += durationMs;
    },
    readRecords() {
      updateDraft(id, lastChanges);
      return readJournal(services).readLayerRecords(id);
    },
  };
}

it('ignores a mirror while the guide is locked', () => {
  const { session, readRecords } = createSessionFixture();
  session.enterForeground();

  session.toggleLocked();
  session.toggleMirrored();

  expect(readRecords().events.map(({ type }) => type)).toEqual(['create', 'lock']);
});

it('logs one marker for a double tap', () => {
  const { session, advanceClock, readRecords } = createSessionFixture();
  session.enterForeground();

  session.addMarker();
  advanceClock(150);
  session.addMarker();

  expect(readRecords().events.map(({ type }) => type)).toEqual(['create', 'marker']);
});

it('logs each stroke reveal step as a show event with its element count', () => {
  const { session, advanceClock, readRecords } = createSessionFixture();
  session.enterForeground();

  for (const visibleElementCount of [1, 2, null]) {
    advanceClock(1000);
    session.setVisibleElementCount(visibleElementCount);
  }

  expect(readRecords().events.slice(1)).toEqual([
    { t: 1000, type: 'show', payload: { visibleElementCount: 1 } },
    { t: 2000, type: 'show', payload: { visibleElementCount: 2 } },
    { t: 3000, type: 'show', payload: { visibleElementCount: null } },
  ]);
});

it('retains the visible element count while the guide is hidden and shown', () => {
  const { session, readRecords } = createSessionFixture();
  session.enterForeground();
  session.setVisibleElementCount(2);

  session.toggleHidden();
  session.toggleHidden();

  expect(readRecords().guideParams).toMatchObject({ hidden: false, visibleElementCount: 2 });
});

it('saves no duration when the timer is off', () => {
  const { session, advanceClock, readRecords } = createSessionFixture();
  session.enterForeground();

  advanceClock(30_000);
  session.leaveForeground();

  expect(readRecords().layer).not.toHaveProperty('durationSec');
});

it('adds only foreground time to the duration of a resumed draft', () => {
  const { session, advanceClock, readRecords } = createSessionFixture({
    isTimerEnabled: true,
    durationSec: 100,
  });

  for (const foregroundDurationMs of [10_000, 5000]) {
    advanceClock(600_000);
    session.enterForeground();
    advanceClock(foregroundDurationMs);
    session.leaveForeground();
  }

  expect(readRecords().layer.durationSec).toBe(115);
});

it('keeps the timer paused after the background when the user had paused', () => {
  const { session, advanceClock, readRecords } = createSessionFixture({ isTimerEnabled: true });
  session.enterForeground();
  advanceClock(7000);
  session.togglePaused();

  session.leaveForeground();
  session.enterForeground();
  advanceClock(30_000);
  session.saveDraft();

  expect(readRecords().layer.durationSec).toBe(7);
});

it('continues 60 seconds after the last event of a draft that is resumed a day later', () => {
  const events = [
    { t: 0, type: 'create', payload: { opacity: 0.7 } },
    { t: 9000, type: 'pause', payload: { reason: 'background' } },
  ];
  const { session, advanceClock, readRecords } = createSessionFixture({ events });

  advanceClock(86_400_000);
  session.enterForeground();
  advanceClock(1000);
  session.addMarker();

  expect(readRecords().events.map(({ t }) => t)).toEqual([0, 9000, 69_000, 70_000]);
});

describe('any sequence of actions', () => {
  const createNumberArbitrary = (min, max) =>
    fc.integer({ min: min * 100, max: max * 100 }).map((value) => value / 100);
  const createStepArbitrary = (name, argument = fc.constant(undefined), minDelayMs = 0) =>
    fc.record({
      name: fc.constant(name),
      argument,
      delayMs: fc.integer({ min: minDelayMs, max: 600 }),
    });

  const transformArbitrary = fc.record({
    tx: createNumberArbitrary(-2, 2),
    ty: createNumberArbitrary(-2, 2),
    scale: createNumberArbitrary(0.25, 4),
    rotation: createNumberArbitrary(-7, 7),
  });
  const stepArbitrary = fc.oneof(
    createStepArbitrary('setTransform', transformArbitrary),
    createStepArbitrary('setOpacity', createNumberArbitrary(0, 1)),
    createStepArbitrary('addMarker', undefined, 400),
    createStepArbitrary('toggleMirrored'),
    createStepArbitrary('toggleLocked'),
    createStepArbitrary('toggleHidden'),
    createStepArbitrary('setVisibleElementCount', fc.option(fc.integer({ min: 1, max: 5 }))),
    createStepArbitrary('togglePaused'),
    createStepArbitrary('leaveForeground'),
  );

  function runSteps(steps) {
    const { session, advanceClock, readRecords } = createSessionFixture();
    const expectedMarkerTimes = [];
    let timeMs = 0;
    session.enterForeground();
    for (const { name, argument, delayMs } of steps) {
      advanceClock(delayMs);
      timeMs += delayMs;
      session[name](argument);
      if (name === 'addMarker') expectedMarkerTimes.push(timeMs);
      if (name === 'leaveForeground') session.enterForeground();
    }
    session.leaveForeground();
    return { ...readRecords(), expectedMarkerTimes };
  }

  const getEventTimes = (events, types) =>
    events.filter(({ type }) => types.includes(type)).map(({ t }) => t);

  describe.each([
    ['under the cap', { maxLength: 60, size: 'max' }, 60],
    ['past the cap', { minLength: 9000, maxLength: 10_000 }, 2],
  ])('%s', (_, lengthConstraints, numRuns) => {
    function assertSessionProperty(checkRecords) {
      const stepsArbitrary = fc.array(stepArbitrary, lengthConstraints);
      fc.assert(
        fc.property(stepsArbitrary, (steps) => checkRecords(runSteps(steps))),
        { numRuns, endOnFailure: true },
      );
    }

    it('replays to the saved guide parameters, with every marker', () => {
      assertSessionProperty(({ events, guideParams, expectedMarkerTimes }) => {
        const timeline = createTimeline(events);

        expect(guideParams).toMatchObject(getReplayFrame(timeline, timeline.durationMs).guideState);
        expect(timeline.markerTimesMs).toEqual(expectedMarkerTimes);
      });
    });

    it('logs transform events at least 100 ms apart', () => {
      assertSessionProperty(({ events }) => {
        const times = getEventTimes(events, TRANSFORM_EVENT_TYPES);
        const intervals = times.slice(1).map((t, index) => t - times[index]);
        expect(Math.min(...intervals)).toBeGreaterThanOrEqual(100);
      });
    });
  });
});

import { createTimeline } from '@/lib/replay/timeline';
import { createEvent, createEventLog } from '../../../test/event-fixtures';
import { createPlaybackStore } from './playback-store';

const FRAME_DURATION_MS = 20;
const TIMELINE = createTimeline(
  createEventLog([createEvent(30_000, 'marker'), createEvent(60_000, 'marker')], 100_000),
);

let store;
let playback;

beforeEach(() => {
  store = createPlaybackStore(TIMELINE, false);
  playback = store.getState();
});

function playFrames(durationMs) {
  for (let elapsedMs = 0; elapsedMs < durationMs; elapsedMs += FRAME_DURATION_MS) {
    playback.advancePlayback(FRAME_DURATION_MS);
  }
}

function seekPosition(positionMs) {
  playback.updateScrub(positionMs);
  playback.endScrub();
}

it.each([
  [1, 1000],
  [2, 2000],
  [4, 4000],
])('at %d× advances by %d ms in a second', (speed, expectedPositionMs) => {
  playback.setSpeed(speed);

  playFrames(1000);

  expect(store.getState().positionMs).toBe(expectedPositionMs);
});

it('stops at the end', () => {
  playFrames(120_000);

  expect(store.getState()).toMatchObject({ positionMs: 100_000, isPlaying: false });
});

it('restarts when it is played from the end', () => {
  playFrames(120_000);

  playback.startPlayback();

  expect(store.getState()).toMatchObject({ positionMs: 0, isPlaying: true });
});

it('starts paused with reduced motion', () => {
  expect(createPlaybackStore(TIMELINE, true).getState().isPlaying).toBe(false);
});

it('holds its position while the scrubber is dragged', () => {
  playback.updateScrub(40_000);

  playFrames(1000);

  expect(store.getState().positionMs).toBe(40_000);
});

describe('skipping still intervals', () => {
  beforeEach(() => playback.toggleSkip());

  it('reaches an event 30 seconds away in 2.8 seconds', () => {
    playFrames(2800);

    expect(store.getState().positionMs).toBe(30_000);
  });

  it('plays at normal speed around an event', () => {
    seekPosition(29_800);

    playFrames(2000);

    expect(store.getState().positionMs).toBe(31_800);
  });
});

describe('marker buttons', () => {
  it.each([
    ['seekNextMarker', 30_000, 60_000],
    ['seekNextMarker', 60_000, 100_000],
    ['seekPreviousMarker', 60_500, 60_000],
    ['seekPreviousMarker', 30_000, 0],
  ])('%s goes from %d ms to %d ms', (actionName, positionMs, expectedPositionMs) => {
    playback.pausePlayback();
    seekPosition(positionMs);

    playback[actionName]();

    expect(store.getState().positionMs).toBe(expectedPositionMs);
  });

  it('goes back past a marker that has just played', () => {
    seekPosition(60_500);

    playback.seekPreviousMarker();

    expect(store.getState().positionMs).toBe(30_000);
  });
});

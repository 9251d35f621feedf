import { createStore } from 'zustand/vanilla';
import { clampNumber } from '@/lib/geometry/number';
import {
  advanceSkippingStillIntervals,
  findNextMarkerMs,
  findPreviousMarkerMs,
} from '@/lib/replay/positions';
import { getReplayFrame, type ReplayFrame, type Timeline } from '@/lib/replay/timeline';

export const PLAYBACK_SPEEDS = [1, 2, 4] as const;
type PlaybackSpeed = (typeof PLAYBACK_SPEEDS)[number];

/** During playback, "previous" ignores a marker this recent, so that a second press goes further. */
const PREVIOUS_MARKER_TOLERANCE_MS = 1000;

export type PlaybackState = {
  positionMs: number;
  frame: ReplayFrame;
  isPlaying: boolean;
  /** Playback holds its position while the scrubber is dragged. */
  isScrubbing: boolean;
  speed: PlaybackSpeed;
  isSkipEnabled: boolean;

  /** Restarts when the position is at the end. */
  startPlayback(): void;
  pausePlayback(): void;
  /** `elapsedMs` is real time. */
  advancePlayback(elapsedMs: number): void;
  updateScrub(positionMs: number): void;
  endScrub(): void;
  seekPreviousMarker(): void;
  seekNextMarker(): void;
  setSpeed(speed: PlaybackSpeed): void;
  toggleSkip(): void;
};

export type PlaybackStore = ReturnType<typeof createPlaybackStore>;

/** Playback starts at once, unless motion is reduced. */
export function createPlaybackStore(timeline: Timeline, isMotionReduced: boolean) {
  return createStore<PlaybackState>()((set, get) => {
    function setPosition(requestedMs: number): void {
      const positionMs = clampNumber(requestedMs, 0, timeline.durationMs);
      set({ positionMs, frame: getReplayFrame(timeline, positionMs, isMotionReduced) });
    }

    function isAtEnd(): boolean {
      return get().positionMs === timeline.durationMs;
    }

    return {
      positionMs: 0,
      frame: getReplayFrame(timeline, 0, isMotionReduced),
      isPlaying: !isMotionReduced,
      isScrubbing: false,
      speed: 1,
      isSkipEnabled: false,

      startPlayback() {
        if (isAtEnd()) setPosition(0);
        set({ isPlaying: true });
      },

      pausePlayback: () => set({ isPlaying: false }),

      advancePlayback(elapsedMs) {
        const { positionMs, speed, isPlaying, isScrubbing, isSkipEnabled } = get();
        if (!isPlaying || isScrubbing) return;

        const stepMs = elapsedMs * speed;
        if (isSkipEnabled) setPosition(advanceSkippingStillIntervals(timeline, positionMs, stepMs));
        else setPosition(positionMs + stepMs);
        if (isAtEnd()) set({ isPlaying: false });
      },

      updateScrub(positionMs) {
        set({ isScrubbing: true });
        setPosition(positionMs);
      },

      endScrub: () => set({ isScrubbing: false }),

      seekPreviousMarker() {
        const { positionMs, isPlaying, speed } = get();
        const toleranceMs = isPlaying ? PREVIOUS_MARKER_TOLERANCE_MS * speed : 0;
        setPosition(findPreviousMarkerMs(timeline, positionMs - toleranceMs));
      },

      seekNextMarker: () => setPosition(findNextMarkerMs(timeline, get().positionMs)),
      setSpeed: (speed) => set({ speed }),
      toggleSkip: () => set({ isSkipEnabled: !get().isSkipEnabled }),
    };
  });
}

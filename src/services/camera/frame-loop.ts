import type { RgbaFrame } from '@/models/tracking';
import type { AppStateService } from '../app-state';
import type { Clock } from '../clock';
import { createStallDetector } from './stall-detector';

// Slightly below 4 and 2 periods of a 60 Hz display, which gives 15 Hz and 30 Hz.
const MIN_READ_INTERVAL_MS = 64;
const MIN_DRAW_INTERVAL_MS = 30;

export type FrameLoopServices = { appState: AppStateService; clock: Clock };

type FrameLoopOptions = FrameLoopServices & {
  readFrame(): RgbaFrame;
  /** Omitted when a native view shows the preview. */
  drawPreview?(): void;
  onFrame(frame: RgbaFrame): void;
  /** Called at most once, when a callback throws or the frames stall. The loop has then stopped. */
  onFailure(error: unknown): void;
};

/** Returns a function that stops the loop. */
export function startFrameLoop(options: FrameLoopOptions): () => void {
  const { appState, clock, readFrame, drawPreview, onFrame, onFailure } = options;
  const stallDetector = createStallDetector();
  let lastReadMs = Number.NEGATIVE_INFINITY;
  let lastDrawMs = Number.NEGATIVE_INFINITY;
  let requestId = requestAnimationFrame(handleAnimationFrame);

  function stopLoop() {
    cancelAnimationFrame(requestId);
  }

  function runDueSteps(nowMs: number) {
    // Reading comes first, so that readPixels does not wait for the preview's buffer swap.
    if (nowMs - lastReadMs >= MIN_READ_INTERVAL_MS) {
      lastReadMs = nowMs;
      const frame = readFrame();
      stallDetector.assertNotStalled(frame);
      onFrame(frame);
    }
    if (nowMs - lastDrawMs >= MIN_DRAW_INTERVAL_MS) {
      lastDrawMs = nowMs;
      drawPreview?.();
    }
  }

  function handleAnimationFrame() {
    requestId = requestAnimationFrame(handleAnimationFrame);
    // On iOS, readPixels blocks the JavaScript thread for as long as the app is not active.
    if (appState.getStatus() !== 'active') return;
    try {
      runDueSteps(clock.getMonotonicMs());
    } catch (error) {
      stopLoop();
      onFailure(error);
    }
  }

  return stopLoop;
}

import type { Quad } from '@/models/geometry';
import type { TrackingStatus } from '@/models/tracking';
import type { PaperTracker, PoseListener } from '@/services/camera/camera';

/** `atMs` counts from the creation of the tracker. `corners` are fractions of the frame. */
export type ScriptedPose = { atMs: number; corners: Quad | null; status: TrackingStatus };

export const TILTED_SHEET_CORNERS: Quad = [
  { x: 0.12, y: 0.13 },
  { x: 0.81, y: 0.1 },
  { x: 0.92, y: 0.85 },
  { x: 0.13, y: 0.89 },
];

export const STEADY_SCRIPT: ScriptedPose[] = [
  { atMs: 0, corners: TILTED_SHEET_CORNERS, status: 'tracking' },
];

/** A fake `PaperTracker` that ignores frames and emits the poses of `script` on timers. */
export function createScriptedTracker(script: ScriptedPose[], onPose: PoseListener): PaperTracker {
  const timers = script.map(({ atMs, corners, status }) =>
    setTimeout(() => onPose(corners, status), atMs),
  );

  return {
    processFrame: () => {},
    reportFrameFailure: () => onPose(null, 'lost'),
    resetPose: () => {},
    dispose: () => timers.forEach(clearTimeout),
  };
}

import { mapQuad } from '@/lib/geometry/quad';
import { createPoseEstimator } from '@/lib/tracking/pose-estimator';
import type { Clock } from '../clock';
import type { PaperTracker, PoseListener } from './camera';

export function createPaperTracker(clock: Clock, onPose: PoseListener): PaperTracker {
  let estimator = createPoseEstimator();
  let isDisposed = false;

  return {
    processFrame(frame) {
      if (isDisposed) return;
      const { corners, status } = estimator.estimatePose(frame, clock.getMonotonicMs());
      const relativeCorners =
        corners && mapQuad(corners, ({ x, y }) => ({ x: x / frame.width, y: y / frame.height }));
      onPose(relativeCorners, status);
    },
    reportFrameFailure() {
      if (!isDisposed) onPose(null, 'lost');
    },
    resetPose() {
      estimator = createPoseEstimator();
    },
    dispose() {
      isDisposed = true;
    },
  };
}

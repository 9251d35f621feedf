import { getMaxCornerDistance } from '@/lib/tracking/corners';
import { createPoseEstimator, type Pose } from '@/lib/tracking/pose-estimator';
import type { Quad } from '@/models/geometry';
import { SEQUENCE_DURATION_S, type Sequence } from './motion';
import { renderScene } from './render-scene';
import { getExpectedCorners, type Scene } from './scene';

export const FRAMES_PER_SECOND = 15;

export type FrameResult = Pose & {
  /** The worst corner's error. Infinite for a missed sheet, and for tracking a missing one. */
  errorPx: number;
};

function getPoseError({ corners, status }: Pose, expectedCorners: Quad | null): number {
  if (!expectedCorners) return status === 'tracking' ? Infinity : 0;
  return corners ? getMaxCornerDistance(corners, expectedCorners) : Infinity;
}

export function sampleSequence({ getScene }: Sequence): Scene[] {
  return Array.from({ length: SEQUENCE_DURATION_S * FRAMES_PER_SECOND }, (_, frameIndex) =>
    getScene(frameIndex / FRAMES_PER_SECOND),
  );
}

/** Renders each scene as one frame, with its own noise, and passes them to a new pose estimator. */
export async function trackScenes(scenes: Scene[]): Promise<FrameResult[]> {
  const frames = await Promise.all(
    scenes.map((scene, frameIndex) => renderScene(scene, frameIndex)),
  );
  const estimator = createPoseEstimator();
  return frames.map((frame, frameIndex) => {
    const pose = estimator.estimatePose(frame, (frameIndex * 1000) / FRAMES_PER_SECOND);
    return { ...pose, errorPx: getPoseError(pose, getExpectedCorners(scenes[frameIndex])) };
  });
}

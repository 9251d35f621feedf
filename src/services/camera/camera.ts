import type { ComponentType } from 'react';
import type { Quad } from '@/models/geometry';
import type { RgbaFrame, TrackingStatus } from '@/models/tracking';
import type { PermissionStatus } from '../permission';

/** Width ÷ height of the camera preview and its frames. */
export const CAMERA_FRAME_ASPECT = 3 / 4;

/** `corners` are clockwise fractions of the frame's width and height, and may lie outside 0 to 1. */
export type PoseListener = (corners: Quad | null, status: TrackingStatus) => void;

export type PaperTracker = {
  /** Reads one preview frame. The frame's buffer is reused, and must not be retained. */
  processFrame(frame: RgbaFrame): void;
  /** Reports 'lost' because no more frames can be read. */
  reportFrameFailure(): void;
  /** Discards the current pose, so that the sheet is detected again. */
  resetPose(): void;
  dispose(): void;
};

export type CameraPreviewProps = {
  tracker: PaperTracker;
  isTorchEnabled: boolean;
  isFocusLocked: boolean;
  /** Called when the camera itself cannot start, so that there is no preview at all. */
  onError(error: Error): void;
};

export type CameraService = {
  getPermission(): Promise<PermissionStatus>;
  requestPermission(): Promise<PermissionStatus>;
  canLockFocus: boolean;
  createPaperTracker(options: { onPose: PoseListener }): PaperTracker;
  /** Fills its parent, which must have `CAMERA_FRAME_ASPECT`. The camera runs while it is mounted. */
  Preview: ComponentType<CameraPreviewProps>;
};

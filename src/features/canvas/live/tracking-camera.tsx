import { useEffect, useState } from 'react';
import type { CameraService, PaperTracker } from '@/services/camera/camera';
import { useServices } from '@/services/services';
import { useCanvas, useLiveStore } from '../canvas-context';
import type { LiveStore } from './live-store';

/** Returns a tracker that reports to `liveStore`, and skips frames while its corners are manual. */
function createLiveTracker(camera: CameraService, liveStore: LiveStore): PaperTracker {
  const { applyPose, setStatus } = liveStore.getState();
  const tracker = camera.createPaperTracker({ onPose: applyPose });
  const unsubscribe = liveStore.subscribe(({ redetectionCount }, previousState) => {
    if (redetectionCount !== previousState.redetectionCount) tracker.resetPose();
  });

  return {
    ...tracker,
    processFrame(frame) {
      if (!liveStore.getState().hasManualCorners) tracker.processFrame(frame);
    },
    dispose() {
      unsubscribe();
      tracker.dispose();
      setStatus(null);
    },
  };
}

/** Runs the camera while it is mounted, and sends each pose to the live store. */
export function TrackingCamera({ onError }: { onError(): void }) {
  const { camera } = useServices();
  const { liveStore } = useCanvas();
  const isTorchEnabled = useLiveStore((state) => state.isTorchEnabled);
  const isFocusLocked = useLiveStore((state) => state.isFocusLocked);
  const [tracker, setTracker] = useState<PaperTracker | null>(null);

  useEffect(() => {
    const liveTracker = createLiveTracker(camera, liveStore);
    setTracker(liveTracker);
    return liveTracker.dispose;
  }, [camera, liveStore]);

  if (!tracker) return null;

  return (
    <camera.Preview
      tracker={tracker}
      isTorchEnabled={isTorchEnabled}
      isFocusLocked={isFocusLocked}
      onError={onError}
    />
  );
}

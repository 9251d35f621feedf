import { useEffect, useState } from 'react';
import type { PaperTracker } from '@/services/camera/camera';
import { useServices } from '@/services/services';
import { useCanvas } from '../canvas-context';

/** Runs the camera while it is mounted, and sends each pose to the live store. */
export function TrackingCamera({ onError }: { onError(): void }) {
  const { camera } = useServices();
  const { liveStore } = useCanvas();
  const [tracker, setTracker] = useState<PaperTracker | null>(null);

  useEffect(() => {
    const { applyPose, clearStatus } = liveStore.getState();
    const paperTracker = camera.createPaperTracker({ onPose: applyPose });
    setTracker(paperTracker);
    return () => {
      paperTracker.dispose();
      clearStatus();
    };
  }, [camera, liveStore]);

  if (!tracker) return null;

  return (
    <camera.Preview
      tracker={tracker}
      isTorchEnabled={false}
      isFocusLocked={false}
      onError={onError}
    />
  );
}

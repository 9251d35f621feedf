import { useEffect, useState } from 'react';
import type { CameraService } from '@/services/camera/camera';
import { useServices } from '@/services/services';
import { useSessionStore } from '../canvas-context';

/** 'failed' means that the camera is allowed, but could not start. */
export type CameraProblem = 'denied' | 'blocked' | 'failed';
type CameraStatus = 'off' | 'on' | CameraProblem;

/** Shows the system prompt when the user has never answered it, or when `shouldAskAgain`. */
async function resolveCameraStatus(
  camera: CameraService,
  shouldAskAgain: boolean,
): Promise<CameraStatus> {
  try {
    let permission = await camera.getPermission();
    if (permission === 'undetermined' || shouldAskAgain)
      permission = await camera.requestPermission();
    if (permission === 'granted') return 'on';
    return permission === 'blocked' ? 'blocked' : 'denied';
  } catch {
    return 'failed';
  }
}

/** The camera is off outside the foreground. Each return checks its permission and retries it. */
export function useCameraStatus() {
  const { camera } = useServices();
  const isInForeground = useSessionStore((state) => state.isInForeground);
  const [status, setStatus] = useState<CameraStatus>('off');

  useEffect(() => {
    if (!isInForeground) return;
    // A result that arrives in the background is stale by the next return.
    let isCurrent = true;
    resolveCameraStatus(camera, false).then((nextStatus) => {
      if (isCurrent) setStatus(nextStatus);
    });
    return () => {
      isCurrent = false;
      setStatus('off');
    };
  }, [camera, isInForeground]);

  return {
    cameraStatus: isInForeground ? status : 'off',
    reportFailure: () => setStatus('failed'),
    retryCamera: () => resolveCameraStatus(camera, true).then(setStatus),
  };
}

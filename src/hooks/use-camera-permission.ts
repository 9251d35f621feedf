import { useEffect, useEffectEvent, useRef, useState } from 'react';
import type { AppStatus } from '@/services/app-state';
import type { CameraService } from '@/services/camera/camera';
import type { PermissionStatus } from '@/services/permission';
import { useServices } from '@/services/services';

/** 'blocked' is permanent: only the system settings can change it. */
export type CameraDenial = 'denied' | 'blocked';

type DeniedRequest = { denial: CameraDenial; onGranted(): void };

/** Checks first, because on Android a request can take the app out of the foreground. */
async function ensurePermission(camera: CameraService): Promise<PermissionStatus> {
  const status = await camera.getPermission();
  return status === 'granted' ? status : camera.requestPermission();
}

/** Requests the camera for Live mode. `denial` is the state of a `CameraPermissionSheet`. */
export function useCameraPermission() {
  const { camera, appState } = useServices();
  const [deniedRequest, setDeniedRequest] = useState<DeniedRequest | null>(null);
  const isRequestPending = useRef(false);

  /**
   * Calls `onGranted` once the camera is allowed: at the system prompt, or in the system settings
   * while the denial is still shown.
   */
  async function requestCamera(onGranted: () => void): Promise<void> {
    if (isRequestPending.current) return;
    isRequestPending.current = true;
    const status = await ensurePermission(camera).catch(() => 'denied');
    isRequestPending.current = false;

    if (status === 'granted') onGranted();
    else setDeniedRequest({ denial: status === 'blocked' ? 'blocked' : 'denied', onGranted });
  }

  function dismissDenial(): void {
    setDeniedRequest(null);
  }

  const handleAppStatus = useEffectEvent(async (appStatus: AppStatus) => {
    if (!deniedRequest || appStatus !== 'active') return;
    if ((await camera.getPermission()) !== 'granted') return;
    dismissDenial();
    deniedRequest.onGranted();
  });

  useEffect(() => appState.subscribe(handleAppStatus), [appState]);

  return { denial: deniedRequest?.denial ?? null, requestCamera, dismissDenial };
}

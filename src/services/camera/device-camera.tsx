import { Camera } from 'expo-camera';
import { getPermissionStatus } from '../permission';
import { CAN_LOCK_FOCUS } from './back-camera-view';
import type { CameraService } from './camera';
import { DevicePreview } from './device-preview';
import type { FrameLoopServices } from './frame-loop';
import { createPaperTracker } from './paper-tracker';

export function createDeviceCamera({ appState, clock }: FrameLoopServices): CameraService {
  return {
    getPermission: () => Camera.getCameraPermissionsAsync().then(getPermissionStatus),
    requestPermission: () => Camera.requestCameraPermissionsAsync().then(getPermissionStatus),
    canLockFocus: CAN_LOCK_FOCUS,
    createPaperTracker: ({ onPose }) => createPaperTracker(clock, onPose),
    // biome-ignore lint/correctness/noComponentHookFactories: a service is created once, outside React
    Preview: (props) => <DevicePreview {...props} appState={appState} clock={clock} />,
  };
}

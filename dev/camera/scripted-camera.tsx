import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import type { CameraPreviewProps, CameraService, PoseListener } from '@/services/camera/camera';
import type { PermissionStatus } from '@/services/permission';
import { createScriptedTracker, type ScriptedPose, STEADY_SCRIPT } from './scripted-tracker';
import { createSimulatedPermission, type SimulatedPermissionOptions } from './simulated-permission';

type ScriptedCameraOptions = SimulatedPermissionOptions & { script?: ScriptedPose[] };

type ScriptedCamera = CameraService & {
  setPermission(status: PermissionStatus): void;
  /** Emits a pose at once from every tracker that has not been disposed. */
  emitPose: PoseListener;
  /** Calls the mounted preview's `onError`. */
  failPreview(error?: Error): void;
  /** Returns null while no preview is mounted, that is, while the camera is off. */
  getPreviewProps(): CameraPreviewProps | null;
  /** Returns the number of `resetPose` calls on all trackers. */
  getResetCount(): number;
};

export function createScriptedCamera({
  script = STEADY_SCRIPT,
  ...permissionOptions
}: ScriptedCameraOptions = {}): ScriptedCamera {
  const trackerOptions = new Set<{ onPose: PoseListener }>();
  let previewProps: CameraPreviewProps | null = null;
  let resetCount = 0;

  // biome-ignore lint/correctness/noComponentHookFactories: a service is created once, outside React
  function ScriptedPreview(props: CameraPreviewProps) {
    useEffect(() => {
      previewProps = props;
      return () => {
        previewProps = null;
      };
    }, [props]);

    return <View testID="camera-preview" style={StyleSheet.absoluteFill} />;
  }

  return {
    ...createSimulatedPermission(permissionOptions),
    canLockFocus: true,
    Preview: ScriptedPreview,
    createPaperTracker(options) {
      const tracker = createScriptedTracker(script, options.onPose);
      trackerOptions.add(options);
      return {
        ...tracker,
        resetPose() {
          resetCount += 1;
        },
        dispose() {
          trackerOptions.delete(options);
          tracker.dispose();
        },
      };
    },
    emitPose(corners, status) {
      for (const { onPose } of trackerOptions) onPose(corners, status);
    },
    failPreview(error = new Error('The scripted camera failed to start')) {
      if (!previewProps) throw new Error('failPreview requires a mounted Preview');
      previewProps.onError(error);
    },
    getPreviewProps: () => previewProps,
    getResetCount: () => resetCount,
  };
}

import { useCallback, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { BackCameraView } from './back-camera-view';
import type { CameraPreviewProps } from './camera';
import type { FrameLoopServices } from './frame-loop';
import { CAMERA_RELEASE_DELAY_MS } from './frame-pipeline';
import { TexturePreview } from './texture-preview';

/** Shows the camera with frame reading, and falls back to a plain camera view if that fails. */
export function DevicePreview(props: CameraPreviewProps & FrameLoopServices) {
  const { appState, tracker, isTorchEnabled, isFocusLocked, onError } = props;
  const [hasFrameFailure, setHasFrameFailure] = useState(false);
  const [isReleasingCamera, setIsReleasingCamera] = useState(false);

  const handleFrameFailure = useCallback((error: unknown) => {
    console.warn('Camera frames cannot be read; falling back to a plain preview', error);
    setHasFrameFailure(true);
    setIsReleasingCamera(true);
  }, []);

  useEffect(() => {
    if (hasFrameFailure) tracker.reportFrameFailure();
  }, [hasFrameFailure, tracker]);

  // A video call or another app can take the camera for a while, so each return retries the texture.
  useEffect(() => {
    if (!hasFrameFailure) return;
    return appState.subscribe((status) => {
      if (status !== 'active') return;
      setHasFrameFailure(false);
      setIsReleasingCamera(true);
    });
  }, [appState, hasFrameFailure]);

  // A destroyed Android camera view unbinds every camera in the process, including that of a view
  // mounted in the same commit, so its replacement is mounted after a delay.
  useEffect(() => {
    if (!isReleasingCamera) return;
    const timeoutId = setTimeout(() => setIsReleasingCamera(false), CAMERA_RELEASE_DELAY_MS);
    return () => clearTimeout(timeoutId);
  }, [isReleasingCamera]);

  const cameraViews = hasFrameFailure ? (
    <BackCameraView
      style={StyleSheet.absoluteFill}
      isTorchEnabled={isTorchEnabled}
      isFocusLocked={isFocusLocked}
      onError={onError}
    />
  ) : (
    <TexturePreview
      {...props}
      onFrameFailure={handleFrameFailure}
      onContextLoss={() => setIsReleasingCamera(true)}
    />
  );

  // View flattening can reparent children, which on iOS stops the camera and destroys the context.
  return (
    <View testID="camera-preview" collapsable={false} style={styles.container}>
      {!isReleasingCamera && cameraViews}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { ...StyleSheet.absoluteFill, overflow: 'hidden', pointerEvents: 'none' },
});

import type { CameraView } from 'expo-camera';
import { type ExpoWebGLRenderingContext, GLView } from 'expo-gl';
import {
  useCallback,
  useEffect,
  useEffectEvent,
  useLayoutEffect,
  useRef,
  useState,
  useSyncExternalStore,
} from 'react';
import { type LayoutChangeEvent, PixelRatio, Platform, StyleSheet } from 'react-native';
import type { RgbaFrame } from '@/models/tracking';
import { ANDROID_STREAM_SIZE_PX, BackCameraView } from './back-camera-view';
import type { CameraPreviewProps } from './camera';
import type { FrameLoopServices } from './frame-loop';
import { startFramePipeline } from './frame-pipeline';

/** Covers the start of the camera, the GL context and the texture. */
const START_TIMEOUT_MS = 8000;

/** On Android the texture takes over the camera's surface, which stops the native preview. */
const IS_PREVIEW_DRAWN_IN_GL = Platform.OS === 'android';

type TexturePreviewProps = CameraPreviewProps &
  FrameLoopServices & {
    /** Frames cannot be read, although the camera itself may work. */
    onFrameFailure(error: unknown): void;
    /** Android replaced the GL context, and the camera is attached to the destroyed one. */
    onContextLoss(): void;
  };

/** Shows the camera and passes its frames to `tracker`. */
export function TexturePreview(props: TexturePreviewProps) {
  const { appState, clock } = props;
  const cameraViewRef = useRef<CameraView>(null);
  const glViewRef = useRef<GLView>(null);
  const glViewSizePxRef = useRef({ width: 1, height: 1 });
  const [gl, setGl] = useState<ExpoWebGLRenderingContext | null>(null);
  const [isCameraReady, setIsCameraReady] = useState(false);
  const [hasTexture, setHasTexture] = useState(false);
  const appStatus = useSyncExternalStore(appState.subscribe, appState.getStatus);

  const processFrame = useEffectEvent((frame: RgbaFrame) => props.tracker.processFrame(frame));
  const reportFailure = useEffectEvent(props.onFrameFailure);
  const handleCameraReady = useCallback(() => setIsCameraReady(true), []);

  // A layout effect's cleanup runs before the native views are removed.
  useLayoutEffect(() => {
    if (!gl || !isCameraReady || !glViewRef.current || !cameraViewRef.current) return;
    return startFramePipeline({
      appState,
      clock,
      gl,
      glView: glViewRef.current,
      cameraView: cameraViewRef.current,
      getPreviewSizePx: IS_PREVIEW_DRAWN_IN_GL ? () => glViewSizePxRef.current : undefined,
      onTextureCreate: () => setHasTexture(true),
      onFrame: processFrame,
      onFailure: reportFailure,
    });
  }, [appState, clock, gl, isCameraReady]);

  useEffect(() => {
    if (hasTexture || appStatus !== 'active') return;
    const timeoutId = setTimeout(() => {
      reportFailure(new Error(`The camera texture was not created within ${START_TIMEOUT_MS} ms`));
    }, START_TIMEOUT_MS);
    return () => clearTimeout(timeoutId);
  }, [hasTexture, appStatus]);

  // expo-gl does not update drawingBufferWidth and drawingBufferHeight when the view is resized.
  function handleGlViewLayout({ nativeEvent: { layout } }: LayoutChangeEvent) {
    glViewSizePxRef.current = {
      width: PixelRatio.getPixelSizeForLayoutSize(layout.width),
      height: PixelRatio.getPixelSizeForLayoutSize(layout.height),
    };
  }

  return (
    <>
      <BackCameraView
        ref={cameraViewRef}
        style={IS_PREVIEW_DRAWN_IN_GL ? styles.hiddenCameraView : StyleSheet.absoluteFill}
        isTorchEnabled={props.isTorchEnabled}
        isFocusLocked={props.isFocusLocked}
        onReady={handleCameraReady}
        // A camera that has started once may still work without the texture.
        onError={isCameraReady ? props.onFrameFailure : props.onError}
      />
      <GLView
        ref={glViewRef}
        collapsable={false}
        style={IS_PREVIEW_DRAWN_IN_GL ? styles.visibleGlView : styles.hiddenGlView}
        onLayout={handleGlViewLayout}
        onContextCreate={gl ? props.onContextLoss : setGl}
      />
    </>
  );
}

const styles = StyleSheet.create({
  // Android sizes the camera's buffers to this view, so it must equal the stream in pixels.
  hiddenCameraView: {
    position: 'absolute',
    width: ANDROID_STREAM_SIZE_PX.width / PixelRatio.get(),
    height: ANDROID_STREAM_SIZE_PX.height / PixelRatio.get(),
  },
  // The background covers the camera view until the first frame is drawn.
  visibleGlView: { flex: 1, backgroundColor: 'black' },
  hiddenGlView: { position: 'absolute', width: 1, height: 1 },
});

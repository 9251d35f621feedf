import { CameraView, type CameraViewProps } from 'expo-camera';
import { memo, type Ref, useState } from 'react';
import { Platform, type StyleProp, type ViewStyle } from 'react-native';

/** On Android, `autofocus="on"` only meters the top-left pixel, and CameraX cancels it after 5 s. */
export const CAN_LOCK_FOCUS = Platform.OS === 'ios';

/** In the sensor's landscape orientation. */
export const ANDROID_STREAM_SIZE_PX = { width: 1280, height: 960 };

/** iOS rejects this `pictureSize`, and its default preset is already 4:3. */
const STREAM_PROPS = Platform.select<CameraViewProps>({
  android: {
    ratio: '4:3',
    pictureSize: `${ANDROID_STREAM_SIZE_PX.width}x${ANDROID_STREAM_SIZE_PX.height}`,
  },
});

type BackCameraViewProps = {
  ref?: Ref<CameraView>;
  style: StyleProp<ViewStyle>;
  isTorchEnabled: boolean;
  isFocusLocked: boolean;
  /** On Android this is called again each time the camera reopens. */
  onReady?(): void;
  onError(error: Error): void;
};

export const BackCameraView = memo(function BackCameraView({
  ref,
  style,
  isTorchEnabled,
  isFocusLocked,
  onReady,
  onError,
}: BackCameraViewProps) {
  // iOS applies initial props before its session runs, so torch and focus wait until it does.
  const [isReady, setIsReady] = useState(false);

  function handleCameraReady() {
    setIsReady(true);
    onReady?.();
  }

  return (
    <CameraView
      {...STREAM_PROPS}
      ref={ref}
      style={style}
      facing="back"
      enableTorch={isReady && isTorchEnabled}
      autofocus={isReady && isFocusLocked && CAN_LOCK_FOCUS ? 'on' : 'off'}
      onCameraReady={handleCameraReady}
      onMountError={({ message }) => onError(new Error(message))}
    />
  );
});

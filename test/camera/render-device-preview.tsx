import { act, render, screen } from '@testing-library/react-native';
import { createDeviceCamera } from '@/services/camera/device-camera';
import { systemClock } from '@/services/clock';
import { createTestAppState } from '../services/test-app-state';
import { createGlContextMock, nativeGlModule } from './expo-gl-mock';

export const TEXTURE_ID = 42;

const DISPLAY_FRAME_INTERVAL_MS = 16;

/** The presets' `requestAnimationFrame` has no delay, whereas a phone's follows the display. */
function installFakeDisplay() {
  jest.useFakeTimers();
  globalThis.requestAnimationFrame = (callback) => setTimeout(callback, DISPLAY_FRAME_INTERVAL_MS);
  globalThis.cancelAnimationFrame = (requestId) => clearTimeout(requestId);
}

export const getCameraProps = () => screen.getByTestId('camera-view').props;
export const getGlViewProps = () => screen.getByTestId('gl-view').props;
export const emitCameraReady = () => act(async () => getCameraProps().onCameraReady());
export const emitMountError = (message) =>
  act(async () => getCameraProps().onMountError({ message }));
export const emitSurfaceCreate = (gl) => act(async () => getGlViewProps().onSurfaceCreate(gl));
export const advanceTime = (durationMs) => act(async () => jest.advanceTimersByTime(durationMs));

/** The calling file must mock expo-camera and expo-gl with the modules in this directory. */
export function renderDevicePreview(initialProps = {}) {
  installFakeDisplay();
  nativeGlModule.createCameraTextureAsync.mockReset().mockResolvedValue({ exglObjId: TEXTURE_ID });
  nativeGlModule.destroyObjectAsync.mockReset();

  const gl = createGlContextMock();
  const appState = createTestAppState();
  const { Preview } = createDeviceCamera({ appState, clock: systemClock });
  const props = {
    tracker: { processFrame: jest.fn(), reportFrameFailure: jest.fn() },
    isTorchEnabled: false,
    isFocusLocked: false,
    onError: jest.fn(),
    ...initialProps,
  };
  render(<Preview {...props} />);

  return {
    gl,
    tracker: props.tracker,
    onError: props.onError,
    setProps: (changedProps) => screen.rerender(<Preview {...props} {...changedProps} />),
    setAppStatus: (status) => act(async () => appState.setStatus(status)),
    async startCamera() {
      await emitSurfaceCreate(gl);
      await emitCameraReady();
    },
  };
}

export async function renderStartedPreview(initialProps = {}) {
  const preview = renderDevicePreview(initialProps);
  await preview.startCamera();
  return preview;
}

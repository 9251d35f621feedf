import { screen } from '@testing-library/react-native';
import { createGlContextMock, nativeGlModule } from '../../../test/camera/expo-gl-mock';
import {
  advanceTime,
  emitCameraReady,
  emitMountError,
  emitSurfaceCreate,
  getCameraProps,
  renderDevicePreview,
  renderStartedPreview,
  TEXTURE_ID,
} from '../../../test/camera/render-device-preview';

jest.mock('expo-camera', () => require('../../../test/camera/expo-camera-mock'));
jest.mock('expo-gl', () => require('../../../test/camera/expo-gl-mock'));

const { createCameraTextureAsync, destroyObjectAsync } = nativeGlModule;

beforeEach(() => {
  jest
    .spyOn(console, 'warn')
    .mockReset()
    .mockImplementation(() => {});
});

async function expectPlainPreview(tracker, expectedMessage) {
  await advanceTime(500);
  expect(screen.getByTestId('camera-view')).toHaveStyle({ top: 0, right: 0, bottom: 0, left: 0 });
  expect(screen.queryByTestId('gl-view')).toBeNull();
  expect(tracker.reportFrameFailure).toHaveBeenCalledTimes(1);
  expect(console.warn.mock.calls).toEqual([[expect.any(String), new Error(expectedMessage)]]);
}

describe('falls back to a plain preview when', () => {
  it('the shader program does not link', async () => {
    const { gl, tracker, startCamera } = renderDevicePreview();
    gl.getProgramParameter.mockReturnValue(false);
    gl.getProgramInfoLog.mockReturnValue('Syntax error');

    await startCamera();

    await expectPlainPreview(tracker, 'linkProgram failed: Syntax error');
  });

  it('the texture is rejected', async () => {
    const { tracker, startCamera } = renderDevicePreview();
    createCameraTextureAsync.mockRejectedValue(new Error('Invalid view tag'));

    await startCamera();

    await expectPlainPreview(tracker, 'Invalid view tag');
  });

  it('the texture times out', async () => {
    const { tracker, startCamera } = renderDevicePreview();
    createCameraTextureAsync.mockReturnValue(new Promise(() => {}));

    await startCamera();
    await advanceTime(8000);

    await expectPlainPreview(tracker, 'The camera texture was not created within 8000 ms');
  });

  it('the GL context is never created', async () => {
    const { tracker } = renderDevicePreview();

    await emitCameraReady();
    await advanceTime(8000);

    await expectPlainPreview(tracker, 'The camera texture was not created within 8000 ms');
  });

  it('the camera fails to rebind with the texture', async () => {
    const { tracker } = await renderStartedPreview();

    await emitMountError('Unsupported surface');

    await expectPlainPreview(tracker, 'Unsupported surface');
  });

  it('the texture stays black', async () => {
    const { gl, tracker } = await renderStartedPreview();

    gl.readPixels.mockImplementation((...parameters) => parameters.at(-1).fill(0));
    await advanceTime(4000);

    await expectPlainPreview(tracker, 'The camera texture was black for 60 frames');
  });

  it('the texture stops updating', async () => {
    const { gl, tracker } = await renderStartedPreview();
    await advanceTime(1000);

    gl.readPixels.mockImplementation(() => {});
    await advanceTime(4000);

    await expectPlainPreview(tracker, 'The camera texture was unchanged for 60 frames');
  });

  it('readPixels throws', async () => {
    const { gl, tracker } = await renderStartedPreview();

    gl.readPixels.mockImplementation(() => {
      throw new Error('Out of memory');
    });
    await advanceTime(400);

    await expectPlainPreview(tracker, 'Out of memory');
  });
});

describe('does not fall back', () => {
  it('while frames arrive', async () => {
    const { tracker } = await renderStartedPreview();

    await advanceTime(20_000);

    expect(tracker.reportFrameFailure).not.toHaveBeenCalled();
  });

  it('while an inactive app delays the start', async () => {
    const { tracker, setAppStatus } = renderDevicePreview();

    await setAppStatus('inactive');
    await advanceTime(20_000);

    expect(tracker.reportFrameFailure).not.toHaveBeenCalled();
  });
});

describe('after a frame failure', () => {
  async function renderFailedPreview(initialProps = {}) {
    const preview = await renderStartedPreview(initialProps);
    await emitMountError('Unsupported surface');
    return preview;
  }

  it('mounts no camera view until the previous one is released', async () => {
    await renderFailedPreview();

    await advanceTime(499);

    expect(screen.queryByTestId('camera-view')).toBeNull();
  });

  it('destroys the texture', async () => {
    await renderFailedPreview();

    await advanceTime(500);

    expect(destroyObjectAsync.mock.calls).toEqual([[TEXTURE_ID]]);
  });

  it('enables the torch in the plain preview', async () => {
    await renderFailedPreview({ isTorchEnabled: true });

    await advanceTime(500);
    await emitCameraReady();

    expect(getCameraProps().enableTorch).toBe(true);
  });

  it('calls onError only if the plain preview fails too', async () => {
    const { onError } = await renderFailedPreview();

    await advanceTime(500);
    await emitMountError('Camera is in use');

    expect(onError.mock.calls).toEqual([[new Error('Camera is in use')]]);
  });

  it('reads frames again when the app returns to the foreground', async () => {
    const { tracker, setAppStatus, startCamera } = await renderFailedPreview();

    await setAppStatus('background');
    await setAppStatus('active');
    await advanceTime(500);
    await startCamera();
    await advanceTime(960);

    expect(tracker.processFrame).toHaveBeenCalledTimes(15);
  });
});

it('restarts with new views when the GL context is replaced', async () => {
  await renderStartedPreview();
  const nextViewContext = createGlContextMock();

  await emitSurfaceCreate(createGlContextMock());
  expect(screen.queryByTestId('camera-view')).toBeNull();
  await advanceTime(500);
  await emitSurfaceCreate(nextViewContext);
  await emitCameraReady();
  await advanceTime(960);

  expect(nextViewContext.readPixels).toHaveBeenCalledTimes(15);
});

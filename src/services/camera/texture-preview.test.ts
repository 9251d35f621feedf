import { act, screen } from '@testing-library/react-native';
import { CameraView } from 'expo-camera';
import { nativeGlModule } from '../../../test/camera/expo-gl-mock';
import {
  advanceTime,
  emitCameraReady,
  emitSurfaceCreate,
  getCameraProps,
  renderDevicePreview,
  renderStartedPreview,
  TEXTURE_ID,
} from '../../../test/camera/render-device-preview';

jest.mock('expo-camera', () => require('../../../test/camera/expo-camera-mock'));
jest.mock('expo-gl', () => require('../../../test/camera/expo-gl-mock'));

const { createCameraTextureAsync, destroyObjectAsync } = nativeGlModule;

describe('texture creation', () => {
  it('waits until the camera is ready', async () => {
    const { gl } = renderDevicePreview();
    await emitSurfaceCreate(gl);
    expect(createCameraTextureAsync).not.toHaveBeenCalled();

    await emitCameraReady();

    expect(createCameraTextureAsync).toHaveBeenCalledWith(expect.any(CameraView));
  });

  it('waits until the GL context exists', async () => {
    const { gl } = renderDevicePreview();
    await emitCameraReady();
    expect(createCameraTextureAsync).not.toHaveBeenCalled();

    await emitSurfaceCreate(gl);

    expect(createCameraTextureAsync).toHaveBeenCalledTimes(1);
  });

  it('makes no blocking GL query until the app is active', async () => {
    const { gl, setAppStatus, startCamera } = renderDevicePreview();
    await setAppStatus('inactive');
    await startCamera();
    expect(gl.getProgramParameter).not.toHaveBeenCalled();

    await setAppStatus('active');

    expect(createCameraTextureAsync).toHaveBeenCalledTimes(1);
  });

  it.each(['createTexture', 'createFramebuffer', 'createBuffer', 'createProgram', 'createShader'])(
    'follows the last %s call',
    async (methodName) => {
      const { gl } = await renderStartedPreview();

      await advanceTime(960);

      expect(gl[methodName].mock.invocationCallOrder.at(-1)).toBeLessThan(
        createCameraTextureAsync.mock.invocationCallOrder[0],
      );
    },
  );

  it('is not repeated when the camera reopens', async () => {
    await renderStartedPreview();

    await emitCameraReady();

    expect(createCameraTextureAsync).toHaveBeenCalledTimes(1);
  });
});

describe('frame reading', () => {
  it('passes every fourth display frame to the tracker', async () => {
    const { tracker } = await renderStartedPreview();

    await advanceTime(960);

    expect(tracker.processFrame).toHaveBeenCalledTimes(15);
  });

  it('reuses one buffer', async () => {
    const { tracker } = await renderStartedPreview();

    await advanceTime(960);

    const buffers = new Set(tracker.processFrame.mock.calls.map(([frame]) => frame.data));
    expect(buffers.size).toBe(1);
  });

  it.each(['inactive', 'background'])('stops while the app status is %s', async (status) => {
    const { gl, setAppStatus } = await renderStartedPreview();

    await setAppStatus(status);
    await advanceTime(960);

    expect(gl.readPixels).not.toHaveBeenCalled();
  });

  it('resumes when the app is active again', async () => {
    const { gl, setAppStatus } = await renderStartedPreview();
    await setAppStatus('background');
    await advanceTime(32_000);

    await setAppStatus('active');
    await advanceTime(960);

    expect(gl.readPixels).toHaveBeenCalledTimes(15);
  });

  it('passes frames to a replaced tracker', async () => {
    const { setProps } = await renderStartedPreview();
    const nextTracker = { processFrame: jest.fn() };

    setProps({ tracker: nextTracker });
    await advanceTime(960);

    expect(nextTracker.processFrame).toHaveBeenCalledTimes(15);
  });
});

describe.each(['isTorchEnabled', 'isFocusLocked'])('a change of %s', (propName) => {
  it('retains the texture', async () => {
    const { setProps } = await renderStartedPreview();

    setProps({ [propName]: true });
    await advanceTime(960);

    expect(createCameraTextureAsync).toHaveBeenCalledTimes(1);
    expect(destroyObjectAsync).not.toHaveBeenCalled();
  });

  it('changes no prop that rebinds or resizes the Android camera', async () => {
    const { setProps } = await renderStartedPreview();
    const { facing, ratio, pictureSize, style } = getCameraProps();

    setProps({ [propName]: true });

    const nextProps = getCameraProps();
    expect([nextProps.facing, nextProps.ratio, nextProps.pictureSize, nextProps.style]).toEqual([
      facing,
      ratio,
      pictureSize,
      style,
    ]);
  });
});

describe('unmounting', () => {
  it('stops reading at once', async () => {
    const { gl } = await renderStartedPreview();

    screen.unmount();
    await advanceTime(960);

    expect(gl.readPixels).not.toHaveBeenCalled();
  });

  it('destroys the texture after 500 ms', async () => {
    await renderStartedPreview();

    screen.unmount();
    await advanceTime(499);
    expect(destroyObjectAsync).not.toHaveBeenCalled();
    await advanceTime(1);

    expect(destroyObjectAsync.mock.calls).toEqual([[TEXTURE_ID]]);
  });

  it('destroys a texture whose creation was still pending', async () => {
    const { startCamera } = renderDevicePreview();
    let resolveTexture = null;
    createCameraTextureAsync.mockReturnValue(
      new Promise((resolve) => {
        resolveTexture = resolve;
      }),
    );
    await startCamera();

    screen.unmount();
    await act(async () => resolveTexture({ exglObjId: TEXTURE_ID }));
    await advanceTime(500);

    expect(destroyObjectAsync.mock.calls).toEqual([[TEXTURE_ID]]);
  });
});

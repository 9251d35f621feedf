import { screen } from '@testing-library/react-native';
import { Camera } from 'expo-camera';
import { PixelRatio, Platform } from 'react-native';
import {
  advanceTime,
  emitMountError,
  getCameraProps,
  getGlViewProps,
  renderDevicePreview,
  renderStartedPreview,
} from '../../../test/camera/render-device-preview';
import { createDeviceCamera } from './device-camera';

jest.mock('expo-camera', () => require('../../../test/camera/expo-camera-mock'));
jest.mock('expo-gl', () => require('../../../test/camera/expo-gl-mock'));

it('reports a permanent denial as blocked', async () => {
  Camera.getCameraPermissionsAsync.mockResolvedValue({
    status: 'denied',
    granted: false,
    canAskAgain: false,
  });

  expect(await createDeviceCamera({}).getPermission()).toBe('blocked');
});

it('returns the result of the permission prompt', async () => {
  Camera.requestCameraPermissionsAsync.mockResolvedValue({
    status: 'granted',
    granted: true,
    canAskAgain: true,
  });

  expect(await createDeviceCamera({}).requestPermission()).toBe('granted');
});

it('calls onError when the camera cannot start', async () => {
  const { onError } = renderDevicePreview();

  await emitMountError('Camera is in use');

  expect(onError).toHaveBeenCalledWith(new Error('Camera is in use'));
});

it('enables the torch only once the camera is ready', async () => {
  const { startCamera } = renderDevicePreview({ isTorchEnabled: true });
  expect(getCameraProps().enableTorch).toBe(false);

  await startCamera();

  expect(getCameraProps().enableTorch).toBe(true);
});

it.each(['camera-preview', 'gl-view'])('excludes %s from view flattening', (testId) => {
  renderDevicePreview();

  expect(screen.getByTestId(testId)).toHaveProp('collapsable', false);
});

if (Platform.OS === 'ios') {
  describe('on iOS', () => {
    it('offers the focus lock', () => {
      expect(createDeviceCamera({}).canLockFocus).toBe(true);
    });

    it('locks the focus with a single autofocus', async () => {
      await renderStartedPreview({ isFocusLocked: true });

      expect(getCameraProps().autofocus).toBe('on');
    });

    it('leaves the 4:3 photo preset in place', () => {
      renderDevicePreview();

      expect(getCameraProps().pictureSize).toBeUndefined();
    });

    it('fills the area with the native preview', () => {
      renderDevicePreview();

      expect(screen.getByTestId('camera-view')).toHaveStyle({
        top: 0,
        right: 0,
        bottom: 0,
        left: 0,
      });
    });

    it('presents no GL frame', async () => {
      const { gl } = await renderStartedPreview();

      await advanceTime(960);

      expect(gl.endFrameEXP).not.toHaveBeenCalled();
    });
  });
}

if (Platform.OS === 'android') {
  describe('on Android', () => {
    it('does not offer the focus lock', () => {
      expect(createDeviceCamera({}).canLockFocus).toBe(false);
    });

    it('stays in continuous autofocus when isFocusLocked is set', async () => {
      await renderStartedPreview({ isFocusLocked: true });

      expect(getCameraProps().autofocus).toBe('off');
    });

    it('requests a 4:3 stream of 1280 × 960 pixels', () => {
      renderDevicePreview();

      expect(getCameraProps()).toMatchObject({ ratio: '4:3', pictureSize: '1280x960' });
    });

    it('lays the camera view out at 1280 × 960 physical pixels', () => {
      renderDevicePreview();

      const { width, height } = getCameraProps().style;
      expect([width * PixelRatio.get(), height * PixelRatio.get()]).toEqual([1280, 960]);
    });

    it('presents the GL preview on every second display frame', async () => {
      const { gl } = await renderStartedPreview();

      await advanceTime(960);

      expect(gl.endFrameEXP).toHaveBeenCalledTimes(30);
    });

    it('draws the preview at the new size after a resize', async () => {
      const { gl } = await renderStartedPreview();
      const layout = { width: 900 / PixelRatio.get(), height: 1200 / PixelRatio.get() };

      getGlViewProps().onLayout({ nativeEvent: { layout } });
      await advanceTime(16);

      expect(gl.viewport).toHaveBeenLastCalledWith(0, 0, 900, 1200);
    });
  });
}

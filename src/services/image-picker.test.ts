import { Paths } from 'expo-file-system';
import * as ExpoImagePicker from 'expo-image-picker';
import { createCodedError, PERMISSION_RESPONSES } from '../../test/services/expo-responses';
import { listNativeFiles, writeNativeFile } from '../../test/services/native-file-system';
import { deviceImagePicker } from './image-picker';

jest.mock('expo-image-picker', () => ({
  requestCameraPermissionsAsync: jest.fn(),
  getMediaLibraryPermissionsAsync: jest.fn(),
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
  getPendingResultAsync: jest.fn(),
}));

const PICKED_RESULT = { canceled: false, assets: [{ uri: 'file:///photo.jpg' }] };

beforeEach(() => {
  jest.clearAllMocks();
  ExpoImagePicker.requestCameraPermissionsAsync.mockResolvedValue(PERMISSION_RESPONSES.granted);
});

it('returns the photo from the system camera', async () => {
  ExpoImagePicker.launchCameraAsync.mockResolvedValue(PICKED_RESULT);

  expect(await deviceImagePicker.takePhoto()).toEqual({
    status: 'picked',
    uri: 'file:///photo.jpg',
  });
});

it.each(['denied', 'blocked'])(
  'reports a %s permission without opening the camera',
  async (status) => {
    ExpoImagePicker.requestCameraPermissionsAsync.mockResolvedValue(PERMISSION_RESPONSES[status]);

    expect(await deviceImagePicker.takePhoto()).toEqual({ status });
    expect(ExpoImagePicker.launchCameraAsync).not.toHaveBeenCalled();
  },
);

it.each(['denied', 'blocked'])('reports a %s storage permission on Android 9', async (status) => {
  ExpoImagePicker.launchCameraAsync.mockRejectedValue(
    createCodedError('ERR_USER_REJECTED_PERMISSIONS'),
  );
  ExpoImagePicker.getMediaLibraryPermissionsAsync.mockResolvedValue(PERMISSION_RESPONSES[status]);

  expect(await deviceImagePicker.takePhoto()).toEqual({ status });
});

it('rejects when the device has no camera app', async () => {
  const error = createCodedError('ERR_MISSING_ACTIVITY_TO_HANDLE_INTENT');
  ExpoImagePicker.launchCameraAsync.mockRejectedValue(error);

  await expect(deviceImagePicker.takePhoto()).rejects.toBe(error);
});

it('opens the library for uncompressed images', async () => {
  ExpoImagePicker.launchImageLibraryAsync.mockResolvedValue(PICKED_RESULT);

  await deviceImagePicker.pickPhoto();

  expect(ExpoImagePicker.launchImageLibraryAsync).toHaveBeenCalledWith({
    mediaTypes: ['images'],
    quality: 1,
  });
});

it('reports a cancellation', async () => {
  ExpoImagePicker.launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await deviceImagePicker.pickPhoto()).toEqual({ status: 'cancelled' });
});

it.each([
  [12_000, 9000, 'picked'],
  [16_320, 12_240, 'tooLarge'],
])('reports a photo of %d × %d px as %s', async (width, height, expectedStatus) => {
  const assets = [{ uri: 'file:///photo.jpg', width, height }];
  ExpoImagePicker.launchImageLibraryAsync.mockResolvedValue({ canceled: false, assets });

  expect((await deviceImagePicker.pickPhoto()).status).toBe(expectedStatus);
});

it('returns the URI of a pending photo', async () => {
  ExpoImagePicker.getPendingResultAsync.mockResolvedValue(PICKED_RESULT);

  expect(await deviceImagePicker.getPendingPhotoUri()).toBe('file:///photo.jpg');
});

it('returns null when no photo is pending', async () => {
  ExpoImagePicker.getPendingResultAsync.mockResolvedValue(null);

  expect(await deviceImagePicker.getPendingPhotoUri()).toBeNull();
});

it('rejects when the pending result is an error', async () => {
  ExpoImagePicker.getPendingResultAsync.mockResolvedValue({ code: 'ERR_IO', message: 'Disk full' });

  await expect(deviceImagePicker.getPendingPhotoUri()).rejects.toThrow('ERR_IO Disk full');
});

it('deletes only its own cached copies', () => {
  writeNativeFile(Paths.cache, 'ImagePicker/photo.jpg');
  writeNativeFile(Paths.cache, 'Print/guide.pdf');

  deviceImagePicker.deleteCachedPhotos();

  expect(listNativeFiles(Paths.cache)).toEqual(['Print/guide.pdf']);
});

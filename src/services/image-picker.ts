import * as ExpoImagePicker from 'expo-image-picker';
import { isPhotoTooLarge } from '@/lib/snapshot/image-size';
import { hasErrorCode } from './error-code';
import { deleteCacheDirectory } from './files/cache';
import { getPermissionStatus } from './permission';

/** `uri` is a temporary copy of the photo, with its EXIF data. */
export type PhotoResult =
  { status: 'picked'; uri: string } | { status: 'cancelled' | 'denied' | 'blocked' | 'tooLarge' };

/** A method rejects when there is no camera, or the photo cannot be read or copied. */
export type ImagePicker = {
  /** Requests the camera permission, then opens the system camera. */
  takePhoto(): Promise<PhotoResult>;
  /** Opens the system photo picker, which needs no permission. */
  pickPhoto(): Promise<PhotoResult>;
  /** Returns, once, the photo that was chosen while Android had destroyed the app's activity. */
  getPendingPhotoUri(): Promise<string | null>;
  /** Deletes every temporary copy, a pending photo's included. */
  deleteCachedPhotos(): void;
};

/** At quality 1, Android copies the file instead of decoding it at full size. */
const PICKER_OPTIONS: ExpoImagePicker.ImagePickerOptions = { mediaTypes: ['images'], quality: 1 };

function mapPickerResult(result: ExpoImagePicker.ImagePickerResult): PhotoResult {
  if (result.canceled) return { status: 'cancelled' };
  const [asset] = result.assets;
  return isPhotoTooLarge(asset) ? { status: 'tooLarge' } : { status: 'picked', uri: asset.uri };
}

function mapDenial(response: ExpoImagePicker.PermissionResponse): PhotoResult {
  return { status: getPermissionStatus(response) === 'blocked' ? 'blocked' : 'denied' };
}

export const deviceImagePicker: ImagePicker = {
  async takePhoto() {
    const cameraPermission = await ExpoImagePicker.requestCameraPermissionsAsync();
    if (!cameraPermission.granted) return mapDenial(cameraPermission);

    try {
      return mapPickerResult(await ExpoImagePicker.launchCameraAsync(PICKER_OPTIONS));
    } catch (error) {
      // On Android 9 and older, launching the camera also requests WRITE_EXTERNAL_STORAGE.
      if (!hasErrorCode(error, 'ERR_USER_REJECTED_PERMISSIONS')) throw error;
      const isWriteOnly = true;
      return mapDenial(await ExpoImagePicker.getMediaLibraryPermissionsAsync(isWriteOnly));
    }
  },
  pickPhoto: () => ExpoImagePicker.launchImageLibraryAsync(PICKER_OPTIONS).then(mapPickerResult),
  async getPendingPhotoUri() {
    const result = await ExpoImagePicker.getPendingResultAsync();
    if (!result) return null;
    if ('code' in result) throw new Error(`pending photo failed: ${result.code} ${result.message}`);
    const photo = mapPickerResult(result);
    if (photo.status === 'tooLarge') {
      throw new RangeError('pending photo exceeds MAX_PHOTO_MEGAPIXELS');
    }
    return photo.status === 'picked' ? photo.uri : null;
  },
  deleteCachedPhotos: () => deleteCacheDirectory('ImagePicker'),
};

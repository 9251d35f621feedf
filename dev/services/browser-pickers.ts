import { isPhotoTooLarge } from '@/lib/snapshot/image-size';
import type { Size } from '@/models/geometry';
import type { CameraService } from '@/services/camera/camera';
import type { FilePicker } from '@/services/file-picker';
import type { ImagePicker, PhotoResult } from '@/services/image-picker';
import { createMemoryFileReader } from './memory-file-store';

/** Resolves to null on cancellation. */
function chooseFile(acceptedTypes: string): Promise<File | null> {
  const input = document.createElement('input');
  input.type = 'file';
  input.accept = acceptedTypes;
  input.hidden = true;
  document.body.append(input);

  return new Promise((resolve) => {
    function finishChoice(): void {
      input.remove();
      resolve(input.files?.[0] ?? null);
    }

    input.addEventListener('change', finishChoice);
    input.addEventListener('cancel', finishChoice);
    input.click();
  });
}

/** Resolves to a zero size for a file that is not an image. */
function readImageSize(uri: string): Promise<Size> {
  const image = new Image();
  return new Promise((resolve) => {
    const reportSize = () => resolve({ width: image.naturalWidth, height: image.naturalHeight });
    image.addEventListener('load', reportSize);
    image.addEventListener('error', reportSize);
    image.src = uri;
  });
}

/** As on a phone, taking a photo needs the same permission as the live camera. */
export function createBrowserImagePicker(camera: CameraService): ImagePicker {
  const objectUrls: string[] = [];

  async function pickPhoto(): Promise<PhotoResult> {
    const file = await chooseFile('image/*');
    if (!file) return { status: 'cancelled' };

    const uri = URL.createObjectURL(file);
    objectUrls.push(uri);
    if (isPhotoTooLarge(await readImageSize(uri))) return { status: 'tooLarge' };
    return { status: 'picked', uri };
  }

  return {
    async takePhoto() {
      const permission = await camera.requestPermission();
      if (permission === 'granted') return pickPhoto();
      return { status: permission === 'blocked' ? 'blocked' : 'denied' };
    },
    pickPhoto,
    getPendingPhotoUri: async () => null,
    deleteCachedPhotos() {
      for (const objectUrl of objectUrls.splice(0)) URL.revokeObjectURL(objectUrl);
    },
  };
}

export const browserFilePicker: FilePicker = {
  deleteCachedArchive() {},
  async pickArchive() {
    const file = await chooseFile('.zip');
    if (!file) return { status: 'cancelled' };

    const bytes = new Uint8Array(await file.arrayBuffer());
    return { status: 'picked', fileName: file.name, reader: createMemoryFileReader(bytes) };
  },
};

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

/** As on a phone, taking a photo needs the same permission as the live camera. */
export function createBrowserImagePicker(camera: CameraService): ImagePicker {
  const objectUrls: string[] = [];

  async function pickPhoto(): Promise<PhotoResult> {
    const file = await chooseFile('image/*');
    if (!file) return { status: 'cancelled' };

    const uri = URL.createObjectURL(file);
    objectUrls.push(uri);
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
  async pickArchive() {
    const file = await chooseFile('.zip');
    if (!file) return { status: 'cancelled' };

    const bytes = new Uint8Array(await file.arrayBuffer());
    return { status: 'picked', fileName: file.name, reader: createMemoryFileReader(bytes) };
  },
};

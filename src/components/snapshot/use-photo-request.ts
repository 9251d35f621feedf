import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { removePhotoRequest, writePhotoRequest } from '@/db/snapshot-files';
import { useGuardedWrite } from '@/hooks/use-guarded-write';
import type { PhotoResult } from '@/services/image-picker';
import { clearPhotoCaches } from '@/services/images/photo-cache';
import { useServices } from '@/services/services';

export type PhotoSource = 'camera' | 'library';
export type PhotoProblem = 'denied' | 'blocked' | 'tooLarge' | `${PhotoSource}Failed`;

/** Gets a photo for a layer from the system, and opens the Crop screen with it. */
export function usePhotoRequest(layerId: string, onProblem: (problem: PhotoProblem) => void) {
  const navigation = useNavigation();
  const { fileStore, imagePicker } = useServices();
  const runGuardedWrite = useGuardedWrite();
  const [isPending, setIsPending] = useState(false);

  async function openPicker(source: PhotoSource): Promise<PhotoResult> {
    try {
      return await (source === 'camera' ? imagePicker.takePhoto() : imagePicker.pickPhoto());
    } finally {
      removePhotoRequest(fileStore);
    }
  }

  async function requestPhoto(source: PhotoSource): Promise<void> {
    // Android may kill the app while the picker is open. The next launch reads the request.
    if (!runGuardedWrite(() => writePhotoRequest(fileStore, layerId))) return;

    setIsPending(true);
    const result = await openPicker(source).catch(() => ({ status: `${source}Failed` as const }));
    setIsPending(false);

    // Copying a photo from cloud storage takes long enough for the user to leave the screen.
    if (result.status === 'picked' && navigation.isFocused()) {
      navigation.navigate('Crop', { layerId, photoUri: result.uri });
      return;
    }
    clearPhotoCaches(imagePicker);
    if (result.status !== 'picked' && result.status !== 'cancelled') onProblem(result.status);
  }

  return { isPending, requestPhoto };
}

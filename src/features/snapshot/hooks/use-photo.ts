import { useEffect, useState } from 'react';
import { clearPhotoCaches } from '@/services/images/photo-cache';
import { useServices } from '@/services/services';
import { loadPhoto, type Photo } from '../utils/snapshot-pipeline';

/** With less free space, a photo that fails to load is reported as a full disk. */
const MIN_FREE_BYTE_COUNT = 20_000_000;

type PhotoState =
  | { status: 'loading' }
  | { status: 'failed'; cause: 'unreadable' | 'diskFull' }
  | { status: 'loaded'; photo: Photo };

/** Loads a picked photo, and deletes every temporary copy of it on unmount. */
export function usePhoto(photoUri: string): PhotoState {
  const { fileStore, imagePicker, imageProcessor } = useServices();
  const [state, setState] = useState<PhotoState>({ status: 'loading' });

  useEffect(() => {
    let isMounted = true;

    function finishLoading(nextState: PhotoState): void {
      if (isMounted) setState(nextState);
      else clearPhotoCaches(imageProcessor);
    }

    loadPhoto(imageProcessor, photoUri).then(
      (photo) => finishLoading({ status: 'loaded', photo }),
      () => {
        const isDiskFull = fileStore.getFreeByteCount() < MIN_FREE_BYTE_COUNT;
        finishLoading({ status: 'failed', cause: isDiskFull ? 'diskFull' : 'unreadable' });
      },
    );
    return () => {
      isMounted = false;
      clearPhotoCaches(imagePicker, imageProcessor);
    };
  }, [fileStore, imagePicker, imageProcessor, photoUri]);

  return state;
}

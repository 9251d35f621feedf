import type { ImagePicker } from '../image-picker';

/** Deletes the temporary photos of each service. A failure is retried at the next launch. */
export function clearPhotoCaches(...services: Pick<ImagePicker, 'deleteCachedPhotos'>[]): void {
  for (const service of services) {
    try {
      service.deleteCachedPhotos();
    } catch {
      // Callers are closing a screen or already reporting an error.
    }
  }
}

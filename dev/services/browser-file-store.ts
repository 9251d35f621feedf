import type { FileStore } from '@/services/file-store';
import { createMemoryFileStore } from './memory-file-store';
import type { StorageMap } from './persistent-map';

/** Fails to load as an image, as the URI of a missing file does on a phone. */
const MISSING_FILE_URI = 'data:,';

/** A file store whose URIs are object URLs. */
export function createBrowserFileStore(files: StorageMap<Uint8Array>): FileStore {
  const objectUrls = new WeakMap<Uint8Array, string>();

  return {
    ...createMemoryFileStore(files),
    getUri(path) {
      const bytes = files.get(path);
      if (!bytes) return MISSING_FILE_URI;

      const objectUrl = objectUrls.get(bytes) ?? URL.createObjectURL(new Blob([bytes.slice()]));
      objectUrls.set(bytes, objectUrl);
      return objectUrl;
    },
  };
}

import type { FileStore } from '@/services/file-store';
import type { Sharing } from '@/services/sharing';

/** Downloads the shared file. */
export function createBrowserSharing(
  fileStore: FileStore,
  { isAvailable }: { isAvailable: boolean },
): Sharing {
  return {
    isAvailable: async () => isAvailable,
    async shareFile(path) {
      const link = document.createElement('a');
      link.href = fileStore.getUri(path);
      link.download = path.slice(path.lastIndexOf('/') + 1);
      link.click();
    },
  };
}

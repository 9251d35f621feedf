import { isAvailableAsync, shareAsync } from 'expo-sharing';
import type { FileStore } from './file-store';

export type Sharing = {
  isAvailable(): Promise<boolean>;
  /**
   * Opens the share sheet for a file of the file store. It resolves alike on cancellation and on
   * success, and the receiving app may read the file later, so delete it only at a later launch.
   */
  shareFile(path: string, options: { mimeType: string; dialogTitle: string }): Promise<void>;
};

export function createDeviceSharing(fileStore: FileStore): Sharing {
  return {
    isAvailable: () => isAvailableAsync(),
    async shareFile(path, options) {
      // Android would open the share sheet for a missing file.
      if (!fileStore.hasFile(path)) throw new Error(`path ${path} does not exist`);
      await shareAsync(fileStore.getUri(path), options);
    },
  };
}

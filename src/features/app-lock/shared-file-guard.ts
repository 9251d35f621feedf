import { tryWrite } from '@/db/try-write';
import type { FileStore } from '@/services/file-store';
import type { LockStore } from './lock-store';

/**
 * On iOS an open share sheet stays above the lock screen, and the app cannot dismiss it. This
 * renames the file at `path` while the lock screen is in the foreground, so that the sheet cannot
 * send it. Returns the function that ends the guard and restores the file's name.
 */
export function guardSharedFile(
  fileStore: FileStore,
  lockStore: LockStore,
  path: string,
): () => void {
  const lockedPath = `${path}.locked`;

  function moveIfExists(sourcePath: string, targetPath: string): void {
    if (fileStore.hasFile(sourcePath)) tryWrite(() => fileStore.moveFile(sourcePath, targetPath));
  }

  const unsubscribe = lockStore.subscribe(({ isLocked, appStatus }) => {
    // In the background, the app that the user chose may be reading the file.
    if (isLocked && appStatus !== 'background') moveIfExists(path, lockedPath);
    if (!isLocked) moveIfExists(lockedPath, path);
  });

  return () => {
    unsubscribe();
    moveIfExists(lockedPath, path);
  };
}

import { format } from 'date-fns/format';
import { EXPORTS_DIRECTORY } from '@/db/paths';
import type { FileStore } from '@/services/file-store';
import type { Services } from '@/services/services';

/** Holds the archives that were given to the share sheet, until the next launch. */
const SHARED_DIRECTORY = `${EXPORTS_DIRECTORY}/shared`;

export function createExportFileName(localDate: Date): string {
  return `Onionskin-${format(localDate, 'yyyy-MM-dd-HHmmss')}.zip`;
}

export function getUnsharedPath(fileName: string): string {
  return `${EXPORTS_DIRECTORY}/${fileName}`;
}

function getSharedPath(fileName: string): string {
  return `${SHARED_DIRECTORY}/${fileName}`;
}

export function findExportPath(fileStore: FileStore, fileName: string): string {
  const unsharedPath = getUnsharedPath(fileName);
  return fileStore.hasFile(unsharedPath) ? unsharedPath : getSharedPath(fileName);
}

/** Newest first. */
export function listUnsharedFileNames(fileStore: FileStore): string[] {
  return fileStore
    .listDirectory(EXPORTS_DIRECTORY)
    .filter((name) => name.endsWith('.zip'))
    .sort()
    .reverse();
}

/** Rejects when the share sheet cannot open, and then leaves the file where it was. */
export async function shareExport(
  { fileStore, sharing }: Pick<Services, 'fileStore' | 'sharing'>,
  fileName: string,
  dialogTitle: string,
): Promise<void> {
  const unsharedPath = getUnsharedPath(fileName);
  const sharedPath = getSharedPath(fileName);
  const isFirstShare = fileStore.hasFile(unsharedPath);
  // The receiving app may read the file later, so it cannot move after the sheet has opened.
  if (isFirstShare) fileStore.moveFile(unsharedPath, sharedPath);
  try {
    await sharing.shareFile(sharedPath, { mimeType: 'application/zip', dialogTitle });
  } catch (error) {
    if (isFirstShare) fileStore.moveFile(sharedPath, unsharedPath);
    throw error;
  }
}

export function deleteSharedExports(fileStore: FileStore): void {
  fileStore.deleteDirectory(SHARED_DIRECTORY);
}

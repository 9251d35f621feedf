import { RESTORE_DIRECTORY } from '@/db/paths';
import { tryWrite } from '@/db/try-write';
import type { Archive } from '@/lib/archive/open-archive';
import type { FileStore } from '@/services/file-store';
import { getFileByteCount } from '../utils/storage-space';

export function getStagedPath(snapshotPath: string): string {
  return `${RESTORE_DIRECTORY}/${snapshotPath.replaceAll('/', '_')}`;
}

/** Never throws: the next restore and the next launch each delete what remains. */
export function clearStaging(fileStore: FileStore): void {
  tryWrite(() => fileStore.deleteDirectory(RESTORE_DIRECTORY));
}

/**
 * Copies a snapshot from the archive to the staging directory, unless this device has it. A
 * snapshot's content never changes, so a local file is replaced only when it is truncated.
 */
export function stageSnapshot(
  fileStore: FileStore,
  archive: Archive,
  path: string,
  exportedChecksum: number | undefined,
): 'local' | 'staged' | 'unavailable' {
  const entry = archive.entries.get(path);
  const localByteCount = getFileByteCount(fileStore, path);
  const isRequired = entry !== undefined && entry.byteCount > localByteCount;
  const isUnaltered = exportedChecksum === undefined || exportedChecksum === entry?.checksum;

  const content = isRequired && isUnaltered ? archive.readFile(path) : null;
  if (!content) return localByteCount > 0 ? 'local' : 'unavailable';
  fileStore.writeFile(getStagedPath(path), content);
  return 'staged';
}

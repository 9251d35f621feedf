import type { FileStore } from '@/services/file-store';
import type { Services } from '@/services/services';
import { getSnapshotDirectory } from './paths';

/** Holds an empty file, named by layer id, for each layer that may have unreferenced files. */
const CHANGE_MARKERS_DIRECTORY = 'snapshot-changes';
/** Holds a layer's id while the system camera or photo picker is open for that layer. */
const PHOTO_REQUEST_PATH = 'photo-request.txt';

export const THUMBNAIL_EDGE_PX = 400;

export type SnapshotImages = { snapshot: Uint8Array; thumbnail: Uint8Array };

/** A thumbnail is derived from its snapshot, so it is never exported and may be missing. */
export function getThumbnailPath(snapshotPath: string): string {
  return snapshotPath.replace(/\.jpg$/, '.thumbnail.jpg');
}

/** Writes under a new name, beside the layer's current snapshot. Returns the snapshot's path. */
export function writeSnapshotFiles(
  { fileStore, createId }: Pick<Services, 'fileStore' | 'createId'>,
  layerId: string,
  { snapshot, thumbnail }: SnapshotImages,
): string {
  const snapshotPath = `${getSnapshotDirectory(layerId)}/${createId()}.jpg`;
  fileStore.writeFile(snapshotPath, snapshot);
  fileStore.writeFile(getThumbnailPath(snapshotPath), thumbnail);
  return snapshotPath;
}

export function beginSnapshotChange(fileStore: FileStore, layerId: string): void {
  fileStore.writeFile(`${CHANGE_MARKERS_DIRECTORY}/${layerId}`, '');
}

export function endSnapshotChange(fileStore: FileStore, layerId: string): void {
  fileStore.deleteFile(`${CHANGE_MARKERS_DIRECTORY}/${layerId}`);
}

/** Returns the ids of the layers whose change has begun and not ended. */
export function listSnapshotChanges(fileStore: FileStore): string[] {
  return fileStore.listDirectory(CHANGE_MARKERS_DIRECTORY);
}

/** Deletes every file of a layer but those at `snapshotPaths` and their thumbnails. */
export function deleteOtherSnapshots(
  fileStore: FileStore,
  layerId: string,
  snapshotPaths: readonly string[],
): void {
  const directory = getSnapshotDirectory(layerId);
  const referencedPaths = [...snapshotPaths, ...snapshotPaths.map(getThumbnailPath)];
  if (referencedPaths.length === 0) fileStore.deleteDirectory(directory);

  for (const fileName of fileStore.listDirectory(directory)) {
    const path = `${directory}/${fileName}`;
    if (!referencedPaths.includes(path)) fileStore.deleteFile(path);
  }
}

export function writePhotoRequest(fileStore: FileStore, layerId: string): void {
  fileStore.writeFile(PHOTO_REQUEST_PATH, layerId);
}

/** Deletes the request, and returns its layer id. Returns `null` when there is no request. */
export function removePhotoRequest(fileStore: FileStore): string | null {
  if (!fileStore.hasFile(PHOTO_REQUEST_PATH)) return null;
  const layerId = fileStore.readText(PHOTO_REQUEST_PATH);
  fileStore.deleteFile(PHOTO_REQUEST_PATH);
  return layerId;
}

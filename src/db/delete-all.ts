import type { Services } from '@/services/services';
import {
  DELETE_ALL_MARKER_PATH,
  EXPORTS_DIRECTORY,
  RECOVERY_DIRECTORY,
  RESTORE_DIRECTORY,
  SNAPSHOTS_DIRECTORY,
} from './paths';
import { endSnapshotChange, listSnapshotChanges, removePhotoRequest } from './snapshot-files';
import { tryWrite } from './try-write';

export type StorageServices = Pick<Services, 'keyValueStore' | 'fileStore'>;

const DATA_DIRECTORIES = [
  EXPORTS_DIRECTORY,
  RESTORE_DIRECTORY,
  RECOVERY_DIRECTORY,
  SNAPSHOTS_DIRECTORY,
];

/** Files go first, because `eraseAll` needs free space. */
function eraseStorage({ keyValueStore, fileStore }: StorageServices): void {
  for (const directory of DATA_DIRECTORIES) fileStore.deleteDirectory(directory);
  for (const layerId of listSnapshotChanges(fileStore)) endSnapshotChange(fileStore, layerId);
  removePhotoRequest(fileStore);
  fileStore.clearCache();
  keyValueStore.eraseAll();
  fileStore.deleteFile(DELETE_ALL_MARKER_PATH);
}

/** Continues without the marker file when the disk is too full to hold it. */
export function deleteAllData(services: StorageServices): void {
  tryWrite(() => services.fileStore.writeFile(DELETE_ALL_MARKER_PATH, 'pending'));
  eraseStorage(services);
}

/** Throws on failure, because the next attempt would also delete any page saved in between. */
export function finishInterruptedDeleteAll(services: StorageServices): void {
  if (services.fileStore.hasFile(DELETE_ALL_MARKER_PATH)) eraseStorage(services);
}

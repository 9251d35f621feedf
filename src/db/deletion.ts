import { type JournalStorage, storeLayerCount } from './journal-storage';
import { getEventsKey, getGeometryKey, getGuideParamsKey, getLayerKey, getPageKey } from './keys';
import { getPageFilePath, getSnapshotDirectory } from './paths';
import { recoverPage } from './recovery/recover-page';
import { addTombstones, isValidId, readTombstones } from './recovery/recovery-files';
import { tryWrite } from './try-write';

function deleteSnapshots({ fileStore }: JournalStorage, layerIds: string[]): void {
  for (const layerId of layerIds.filter(isValidId)) {
    fileStore.deleteDirectory(getSnapshotDirectory(layerId));
  }
}

/** Also deletes the page record when no layer remains. */
function deleteLayerRecords(
  storage: JournalStorage,
  pageId: string,
  layerIds: string[],
  deleteRecord: (key: string) => void,
): void {
  const { layerIndex } = storage;
  for (const layerId of layerIds) {
    const entry = layerIndex.getEntry(layerId);
    if (entry) {
      storeLayerCount(storage, layerIndex.countEntries() - 1);
      deleteRecord(getLayerKey(entry));
      layerIndex.removeEntry(entry);
    }
    deleteRecord(getEventsKey(layerId));
    deleteRecord(getGuideParamsKey(layerId));
    deleteRecord(getGeometryKey(layerId));
  }
  if (layerIndex.listPageEntries(pageId).length === 0) deleteRecord(getPageKey(pageId));
}

/** Writes tombstones first, from which `applyTombstones` can finish or repeat the deletion. */
export function deleteLayers(storage: JournalStorage, pageId: string, layerIds: string[]): void {
  const { records, fileStore } = storage;
  const writeTombstones = () => addTombstones(fileStore, pageId, layerIds);

  const hasTombstones = tryWrite(writeTombstones);
  deleteSnapshots(storage, layerIds);
  if (!hasTombstones) {
    // The disk is full. Without tombstones, the recovery file would bring the layers back.
    recoverPage(storage, pageId, 'unreadable');
    fileStore.deleteFile(getPageFilePath(pageId));
    tryWrite(writeTombstones);
  }
  deleteLayerRecords(storage, pageId, layerIds, records.deleteRecord);
}

/** Deletes what an interrupted deletion left of the page's layers, or a rollback brought back. */
export function applyTombstones(storage: JournalStorage, pageId: string): void {
  const layerIds = readTombstones(storage.fileStore, pageId);
  if (layerIds.length === 0) return;
  deleteLayerRecords(storage, pageId, layerIds, storage.records.queueDeletion);
  deleteSnapshots(storage, layerIds);
}

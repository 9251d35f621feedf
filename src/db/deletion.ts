import { z } from 'zod';
import { idSchema } from '@/models/fields';
import type { FileStore } from '@/services/file-store';
import { getEventsKey, getGeometryKey, getGuideParamsKey, getLayerKey, getPageKey } from './keys';
import type { LayerIndex } from './layer-index';
import { parseRecord } from './parse-record';
import { DELETIONS_DIRECTORY, getSnapshotDirectory } from './paths';
import type { RecordStore } from './record-store';

const deletionSchema = z.object({ pageId: idSchema, layerIds: z.array(idSchema) });
type Deletion = z.infer<typeof deletionSchema>;

export type JournalStorage = { records: RecordStore; layerIndex: LayerIndex; fileStore: FileStore };

/** Idempotent, so an interrupted deletion can be applied again. */
function applyDeletion(storage: JournalStorage, { pageId, layerIds }: Deletion): void {
  const { records, layerIndex, fileStore } = storage;
  for (const layerId of layerIds) {
    const entry = layerIndex.getEntry(layerId);
    if (entry) {
      records.deleteRecord(getLayerKey(entry));
      layerIndex.removeEntry(entry);
    }
    records.deleteRecord(getEventsKey(layerId));
    records.deleteRecord(getGuideParamsKey(layerId));
    records.deleteRecord(getGeometryKey(layerId));
    fileStore.deleteDirectory(getSnapshotDirectory(layerId));
  }
  if (layerIndex.listPageEntries(pageId).length === 0) records.deleteRecord(getPageKey(pageId));
}

/**
 * Deletes layers with their files, and their page when no layer remains. A marker file named after
 * `targetId` exists for as long as the deletion is incomplete.
 */
export function runDeletion(storage: JournalStorage, targetId: string, deletion: Deletion): void {
  const markerPath = `${DELETIONS_DIRECTORY}/${targetId}.json`;
  // The marker of a failed attempt also lists the layers that the attempt partly deleted.
  if (!storage.fileStore.hasFile(markerPath)) {
    storage.fileStore.writeFile(markerPath, JSON.stringify(deletion));
  }
  finishPendingDeletions(storage);
}

export function finishPendingDeletions(storage: JournalStorage): void {
  for (const fileName of storage.fileStore.listDirectory(DELETIONS_DIRECTORY)) {
    const markerPath = `${DELETIONS_DIRECTORY}/${fileName}`;
    const deletion = parseRecord(storage.fileStore.readText(markerPath), deletionSchema);
    if (deletion) applyDeletion(storage, deletion);
    storage.fileStore.deleteFile(markerPath);
  }
}

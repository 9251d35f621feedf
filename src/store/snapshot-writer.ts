import {
  beginSnapshotChange,
  deleteOtherSnapshots,
  endSnapshotChange,
  listSnapshotChanges,
  type SnapshotImages,
  writeSnapshotFiles,
} from '@/db/snapshot-files';
import { tryWrite } from '@/db/try-write';
import type { Services } from '@/services/services';
import type { Stores } from './create-stores';

/** Changes the snapshot of an open draft or of a stored layer. */
export function createSnapshotWriter(
  services: Pick<Services, 'fileStore' | 'createId'>,
  { draftStore, journalStore }: Pick<Stores, 'draftStore' | 'journalStore'>,
) {
  const { fileStore } = services;

  function writeRecord(layerId: string, snapshotPath: string | undefined): void {
    const { openDrafts, updateDraft } = draftStore.getState();
    if (openDrafts[layerId]) updateDraft(layerId, { layer: { snapshotPath } });
    else journalStore.getState().updateLayer(layerId, { snapshotPath });
  }

  /** A draft whose write failed references two snapshots: one in memory and one in storage. */
  function finishChange(layerId: string): void {
    const draft = draftStore.getState().openDrafts[layerId];
    const storedLayer = journalStore.getState().readLayer(layerId);
    // A missing or unreadable record does not show that a file is unreferenced.
    if (!storedLayer) return;

    const snapshotPaths = [storedLayer, draft?.layer].flatMap((layer) => layer?.snapshotPath ?? []);
    deleteOtherSnapshots(fileStore, layerId, snapshotPaths);
    if (!draft || draft.isStored) endSnapshotChange(fileStore, layerId);
  }

  /** After a failure the change's marker remains, so the next call tries again. */
  function deleteUnreferencedFiles(): void {
    tryWrite(() => listSnapshotChanges(fileStore).forEach(finishChange));
  }

  /** `null` removes the snapshot. Throws on failure, with the layer and its files unchanged. */
  function setSnapshot(layerId: string, images: SnapshotImages | null): void {
    beginSnapshotChange(fileStore, layerId);
    try {
      writeRecord(layerId, images ? writeSnapshotFiles(services, layerId, images) : undefined);
    } finally {
      deleteUnreferencedFiles();
    }
  }

  return { setSnapshot, deleteUnreferencedFiles };
}

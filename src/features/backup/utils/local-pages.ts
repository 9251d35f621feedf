import type { LocalPage } from '@/lib/archive/merge-page';
import type { Draft, LayerRecords } from '@/models/records';
import { listOpenDrafts } from '@/store/draft-store';
import type { BackupContext } from './backup-context';

// These functions read the journal as the user sees it: a draft whose latest write failed is read
// from memory.

function listUnsavedDrafts({ draftStore }: BackupContext): Draft[] {
  return listOpenDrafts(draftStore.getState()).filter((draft) => !draft.isStored);
}

/** Includes unreadable pages, and reads no record. */
export function listLocalPageIds(context: BackupContext): string[] {
  const storedIds = context.database.journalReader.listLayerEntries().map(({ pageId }) => pageId);
  const unsavedIds = listUnsavedDrafts(context).map(({ page }) => page.id);
  return Array.from(new Set(storedIds.concat(unsavedIds)));
}

export function readLocalPage(context: BackupContext, pageId: string): LocalPage {
  const { journalReader } = context.database;
  const drafts = listUnsavedDrafts(context).filter(({ page }) => page.id === pageId);
  const draftLayers = drafts.map(({ layer }) => layer);
  const storedLayers = journalReader
    .readPageLayers(pageId)
    .filter((layer) => !draftLayers.some(({ id }) => id === layer.id));

  return {
    page: journalReader.readPage(pageId) ?? drafts.at(0)?.page ?? null,
    layers: storedLayers.concat(draftLayers),
  };
}

export function readLocalLayerRecords(
  context: BackupContext,
  layerId: string,
): LayerRecords | null {
  const draft = listUnsavedDrafts(context).find(({ layer }) => layer.id === layerId);
  if (!draft) return context.database.journalReader.readLayerRecords(layerId);

  const { layer, guideParams, geometry, events } = draft;
  return { layer, guideParams, geometry, events };
}

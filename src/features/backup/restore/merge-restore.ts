import type { Archive } from '@/lib/archive/open-archive';
import { getPagePath } from '@/models/archive';
import { type PageDocument, pageDocumentSchema } from '@/models/page-document';
import type { BackupContext } from '../utils/backup-context';
import type { ProgressReporter } from '../utils/progress';
import { getPageChanges } from './page-changes';
import { getStagedPath } from './snapshot-staging';
import type { StagedPage } from './stage-pages';
import type { StagedRestore } from './stage-restore';

function writePreferences(context: BackupContext, { preferences, archive }: StagedRestore): void {
  const { feelings, prompts, settings, journalReader } = context.database;
  try {
    feelings.writeRecords(preferences.feelings);
    prompts.writeRecords(preferences.prompts);
    if (preferences.settings) settings.writeSettings(preferences.settings);
    // Every page will come from this archive, so none of them is unexported.
    if (journalReader.listLayerEntries().length === 0) {
      settings.writeSettings({ ...settings.readSettings(), lastExportedAt: archive.exportedAt });
    }
  } finally {
    context.reloadStores();
  }
}

/**
 * The next save of an open draft would overwrite its restored version. After a failed write, only
 * some layers of `changes` are stored.
 */
function closeReplacedDrafts({ database, draftStore }: BackupContext, changes: PageDocument): void {
  draftStore.getState().closeDrafts((draft) => {
    const restoredLayer = changes.layers.find(({ layer }) => layer.id === draft.layer.id)?.layer;
    if (!restoredLayer) return false;
    return (
      database.journalReader.readLayer(restoredLayer.id)?.updatedAt === restoredLayer.updatedAt
    );
  });
}

/** Moves the snapshots first, so that no record refers to a file that has not arrived. */
function writePage(context: BackupContext, archive: Archive, stagedPage: StagedPage): void {
  const { fileStore, database } = context;
  const path = getPagePath(stagedPage.page.id);
  const document = archive.readJson(path, pageDocumentSchema);
  if (!document) throw new Error(`path ${path} became unreadable after it was staged`);

  for (const snapshotPath of stagedPage.stagedSnapshotPaths) {
    fileStore.moveFile(getStagedPath(snapshotPath), snapshotPath);
  }
  const changes = getPageChanges(context, document);
  if (!changes) return;

  try {
    database.journalWriter.writePageDocument(changes);
  } finally {
    closeReplacedDrafts(context, changes);
  }
}

/** Writes one whole page at a time, so after an interruption the archive can be restored again. */
export async function mergeRestore(
  context: BackupContext,
  restore: StagedRestore,
  reportProgress: ProgressReporter,
): Promise<void> {
  // Layers refer to custom feelings, so those are written first.
  writePreferences(context, restore);

  const changedPages = restore.pages.filter(({ status }) => status !== 'unchanged');
  const unfreezeLayerList = context.journalStore.getState().freezeLayerList();
  try {
    for (const [index, page] of changedPages.entries()) {
      await reportProgress(index / changedPages.length);
      writePage(context, restore.archive, page);
    }
  } finally {
    unfreezeLayerList();
  }
}

import { applyTombstones } from '../deletion';
import { type JournalStorage, readCounter, storeLayerCount } from '../journal-storage';
import { LAYER_COUNT_KEY, RETRY_KEY_PREFIX, REVISION_KEY } from '../keys';
import { PAGE_FILES_DIRECTORY, TOMBSTONES_DIRECTORY } from '../paths';
import { tryWrite } from '../try-write';
import { recoverPreferences, recoverUnreadableSettings } from './preferences-file';
import { type RecoveryScope, recoverPage, repairLayerKey } from './recover-page';
import { listPageIds } from './recovery-files';
import { PREFERENCES_FILE_ID, type Synchronizer } from './synchronizer';

/** One unreadable file must not stop the app from opening, so each later launch retries it. */
function tryRecoverPage(storage: JournalStorage, pageId: string, scope: RecoveryScope): void {
  const retryKey = RETRY_KEY_PREFIX + pageId;
  if (tryWrite(() => recoverPage(storage, pageId, scope))) storage.records.queueDeletion(retryKey);
  else storage.records.queueWrite(retryKey, true);
}

export function retryPageRecoveries(storage: JournalStorage, retryKeys: readonly string[]): void {
  for (const key of retryKeys) {
    tryRecoverPage(storage, key.slice(RETRY_KEY_PREFIX.length), 'unreadable');
  }
}

function recoverEveryPage(storage: JournalStorage, scope: RecoveryScope): void {
  for (const pageId of listPageIds(storage.fileStore, PAGE_FILES_DIRECTORY)) {
    tryRecoverPage(storage, pageId, scope);
  }
  for (const pageId of listPageIds(storage.fileStore, TOMBSTONES_DIRECTORY)) {
    tryWrite(() => applyTombstones(storage, pageId));
  }
}

/** A store without a revision is either new, and has no files to read, or emptied. */
function mayLackLayers(storage: JournalStorage): boolean {
  return (
    readCounter(storage, REVISION_KEY) === 0 ||
    storage.layerIndex.countEntries() < readCounter(storage, LAYER_COUNT_KEY)
  );
}

/**
 * Repairs a damaged store and finishes interrupted changes. An intact store causes no page to be
 * read. The counters are written last, so an interrupted recovery runs again.
 */
export function recoverAtLaunch(
  storage: JournalStorage,
  synchronizer: Synchronizer,
  fileRevision: number,
): void {
  for (const key of storage.layerIndex.malformedKeys) repairLayerKey(storage, key);

  if (readCounter(storage, REVISION_KEY) < fileRevision) {
    recoverPreferences(storage);
    recoverEveryPage(storage, 'all');
    storage.records.queueWrite(REVISION_KEY, fileRevision);
  } else {
    if (synchronizer.isFileDirty(PREFERENCES_FILE_ID)) recoverUnreadableSettings(storage);
    else recoverPreferences(storage);
    if (mayLackLayers(storage)) recoverEveryPage(storage, 'unreadable');
  }
  synchronizer.updateDirtyFiles();
  storeLayerCount(storage);
}

import type { JournalReader } from '../journal-reader';
import { type JournalStorage, readCounter } from '../journal-storage';
import { DIRTY_KEY_PREFIX, REVISION_KEY } from '../keys';
import { tryWrite } from '../try-write';
import { updatePageFile } from './page-file';
import { updatePreferencesFile } from './preferences-file';
import { isValidId, writeRevisionFile } from './recovery-files';

export const PREFERENCES_FILE_ID = 'preferences';

export type Synchronizer = ReturnType<typeof createSynchronizer>;

/**
 * Updates the recovery files after their records change. A `fileId` is a page's id or
 * `PREFERENCES_FILE_ID`. A file is marked dirty in the store until its update has succeeded.
 */
export function createSynchronizer(
  storage: JournalStorage,
  reader: JournalReader,
  dirtyKeys: readonly string[],
) {
  const { records, fileStore } = storage;
  const dirtyFileIds = new Set(dirtyKeys.map((key) => key.slice(DIRTY_KEY_PREFIX.length)));

  function isFileDirty(fileId: string): boolean {
    return dirtyFileIds.has(fileId);
  }

  function updateFile(fileId: string): void {
    if (fileId === PREFERENCES_FILE_ID) updatePreferencesFile(storage);
    else if (isValidId(fileId)) updatePageFile(storage, reader, fileId);
  }

  /** The store's revision goes first, so that only a rollback leaves it below the file's. */
  function commitRevision(): void {
    const revision = readCounter(storage, REVISION_KEY) + 1;
    records.writeJson(REVISION_KEY, revision);
    writeRevisionFile(fileStore, revision);
    for (const fileId of dirtyFileIds) records.deleteRecord(DIRTY_KEY_PREFIX + fileId);
    dirtyFileIds.clear();
  }

  /** Never throws: the records are stored, and the next change or launch retries a failure. */
  function updateDirtyFiles(): void {
    const results = Array.from(dirtyFileIds, (fileId) => tryWrite(() => updateFile(fileId)));
    if (results.length > 0 && results.every(Boolean)) tryWrite(commitRevision);
  }

  function changeRecords(fileId: string, writeChanges: () => void): void {
    dirtyFileIds.add(fileId);
    writeChanges();
    updateDirtyFiles();
  }

  function runWrite(fileId: string, writeRecords: () => void): void {
    records.writeJson(DIRTY_KEY_PREFIX + fileId, true);
    changeRecords(fileId, writeRecords);
  }

  /** Unlike `runWrite`, continues when the store has no space for the dirty marker. */
  function runDeletion(fileId: string, deleteRecords: () => void): void {
    records.queueWrite(DIRTY_KEY_PREFIX + fileId, true);
    changeRecords(fileId, deleteRecords);
  }

  return { isFileDirty, updateDirtyFiles, runWrite, runDeletion };
}

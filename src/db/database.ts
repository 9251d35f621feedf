import { deleteAllData, finishInterruptedDeleteAll, type StorageServices } from './delete-all';
import { ensureFormatVersion } from './format-version';
import { createJournalReader } from './journal-reader';
import { createJournalWriter } from './journal-writer';
import { classifyKeys } from './keys';
import { createLayerIndex } from './layer-index';
import { createPreferenceRepositories } from './preference-repositories';
import { createRecordStore } from './record-store';
import { recoverAtLaunch, retryPageRecoveries } from './recovery/recover-at-launch';
import { readRevisionFile } from './recovery/recovery-files';
import { createSynchronizer, PREFERENCES_FILE_ID } from './recovery/synchronizer';

export type Database = ReturnType<typeof openDatabase>;

/**
 * Lists the store's keys once, and reads no page or layer unless one needs repair.
 * Throws `NewerFormatError`.
 */
export function openDatabase(services: StorageServices) {
  const { keyValueStore, fileStore } = services;
  finishInterruptedDeleteAll(services);

  const { layerKeys, dirtyKeys, retryKeys, preferenceKeys } = classifyKeys(
    keyValueStore.listKeys(),
  );
  const storage = {
    records: createRecordStore(keyValueStore),
    layerIndex: createLayerIndex(layerKeys),
    preferenceKeys: new Set(preferenceKeys),
    fileStore,
  };
  const journalReader = createJournalReader(storage);
  const synchronizer = createSynchronizer(storage, journalReader, dirtyKeys);

  const { formatVersion, revision } = readRevisionFile(fileStore);
  ensureFormatVersion(storage, formatVersion);
  retryPageRecoveries(storage, retryKeys);
  recoverAtLaunch(storage, synchronizer, revision);

  /** Deletes every record and file. This instance then refuses writes, after a failure too. */
  function deleteAll(): void {
    storage.records.closeStore();
    deleteAllData(services);
  }

  return {
    journalReader,
    journalWriter: createJournalWriter(storage, synchronizer),
    ...createPreferenceRepositories(storage, (writeRecords) =>
      synchronizer.runWrite(PREFERENCES_FILE_ID, writeRecords),
    ),
    deleteAll,
  };
}

import { customFeelingSchema } from '@/models/feeling';
import { promptRecordSchema } from '@/models/prompt';
import { DEFAULT_SETTINGS, type Settings, settingsSchema } from '@/models/settings';
import type { Services } from '@/services/services';
import { createCollectionRepository } from './collection-repository';
import { finishPendingDeletions } from './deletion';
import { ensureFormatVersion } from './format-version';
import { createJournalReader } from './journal-reader';
import { createJournalWriter } from './journal-writer';
import { FEELING_KEY_PREFIX, PROMPT_KEY_PREFIX, SETTINGS_KEY } from './keys';
import { createLayerIndex } from './layer-index';
import { createRecordStore, type RecordStore } from './record-store';

export type Database = ReturnType<typeof openDatabase>;

function createSettingsRepository(records: RecordStore) {
  return {
    readSettings: () => records.readRecord(SETTINGS_KEY, settingsSchema) ?? DEFAULT_SETTINGS,
    writeSettings: (settings: Settings) =>
      records.writeRecord(SETTINGS_KEY, settingsSchema, settings),
  };
}

/** Lists the store's keys once, and reads no page or layer. Throws `NewerFormatError`. */
export function openDatabase({
  keyValueStore,
  fileStore,
}: Pick<Services, 'keyValueStore' | 'fileStore'>) {
  ensureFormatVersion(keyValueStore);
  const keys = keyValueStore.listKeys();
  const records = createRecordStore(keyValueStore);
  const storage = { records, layerIndex: createLayerIndex(keys), fileStore };
  finishPendingDeletions(storage);

  return {
    journalReader: createJournalReader(storage),
    journalWriter: createJournalWriter(storage),
    settings: createSettingsRepository(records),
    feelings: createCollectionRepository(records, keys, FEELING_KEY_PREFIX, customFeelingSchema),
    prompts: createCollectionRepository(records, keys, PROMPT_KEY_PREFIX, promptRecordSchema),
  };
}

import type { ZodType } from 'zod';
import { customFeelingSchema } from '@/models/feeling';
import { promptRecordSchema } from '@/models/prompt';
import { DEFAULT_SETTINGS, type Settings, settingsSchema } from '@/models/settings';
import type { JournalStorage } from './journal-storage';
import { FEELING_KEY_PREFIX, PROMPT_KEY_PREFIX, SETTINGS_KEY } from './keys';

/** Omits invalid records, and those whose id disagrees with their key. */
export function readCollection<Value extends { id: string }>(
  { records, preferenceKeys }: JournalStorage,
  keyPrefix: string,
  schema: ZodType<Value>,
): Value[] {
  return Array.from(preferenceKeys)
    .filter((key) => key.startsWith(keyPrefix))
    .flatMap((key) => {
      const value = records.readRecord(key, schema);
      return value && key === keyPrefix + value.id ? [value] : [];
    });
}

/** `runWrite` runs each change, and then updates the recovery file. */
export function createPreferenceRepositories(
  storage: JournalStorage,
  runWrite: (writeRecords: () => void) => void,
) {
  const { records, preferenceKeys } = storage;

  function writePreference<Value>(key: string, schema: ZodType<Value>, value: Value): void {
    records.writeRecord(key, schema, value);
    preferenceKeys.add(key);
  }

  /** A repository for a small set of records that are read together. */
  function createCollection<Value extends { id: string }>(
    keyPrefix: string,
    schema: ZodType<Value>,
  ) {
    return {
      readAll: () => readCollection(storage, keyPrefix, schema),
      writeRecords(values: readonly Value[]): void {
        if (values.length === 0) return;
        runWrite(() => {
          for (const value of values) writePreference(keyPrefix + value.id, schema, value);
        });
      },
    };
  }

  return {
    settings: {
      readSettings: () => records.readRecord(SETTINGS_KEY, settingsSchema) ?? DEFAULT_SETTINGS,
      writeSettings: (settings: Settings) =>
        runWrite(() => writePreference(SETTINGS_KEY, settingsSchema, settings)),
    },
    feelings: createCollection(FEELING_KEY_PREFIX, customFeelingSchema),
    prompts: createCollection(PROMPT_KEY_PREFIX, promptRecordSchema),
  };
}

import { z } from 'zod';
import { customFeelingSchema } from '@/models/feeling';
import { promptRecordSchema } from '@/models/prompt';
import { FORMAT_VERSION } from '@/models/records';
import { settingsSchema } from '@/models/settings';
import type { JournalStorage } from '../journal-storage';
import { FEELING_KEY_PREFIX, PROMPT_KEY_PREFIX, SETTINGS_KEY } from '../keys';
import { PREFERENCES_FILE_PATH } from '../paths';
import { readCollection } from '../preference-repositories';
import { readJsonFile } from './recovery-files';

const preferencesSchema = z.object({
  formatVersion: z.literal(FORMAT_VERSION),
  settings: settingsSchema.nullable(),
  feelings: z.array(customFeelingSchema),
  prompts: z.array(promptRecordSchema),
});
type Preferences = z.infer<typeof preferencesSchema>;

function readStoredPreferences(storage: JournalStorage): Preferences {
  return {
    formatVersion: FORMAT_VERSION,
    settings: storage.records.readRecord(SETTINGS_KEY, settingsSchema),
    feelings: readCollection(storage, FEELING_KEY_PREFIX, customFeelingSchema),
    prompts: readCollection(storage, PROMPT_KEY_PREFIX, promptRecordSchema),
  };
}

function getRecordsByKey({ settings, feelings, prompts }: Preferences): Map<string, unknown> {
  const recordsByKey = new Map<string, unknown>();
  if (settings) recordsByKey.set(SETTINGS_KEY, settings);
  for (const feeling of feelings) recordsByKey.set(FEELING_KEY_PREFIX + feeling.id, feeling);
  for (const prompt of prompts) recordsByKey.set(PROMPT_KEY_PREFIX + prompt.id, prompt);
  return recordsByKey;
}

export function updatePreferencesFile(storage: JournalStorage): void {
  const json = JSON.stringify(readStoredPreferences(storage));
  storage.fileStore.writeFile(PREFERENCES_FILE_PATH, json);
}

/** Copies the settings, custom feelings and prompt changes from their recovery file. */
export function recoverPreferences(storage: JournalStorage): void {
  const { records, preferenceKeys, fileStore } = storage;
  const preferences = readJsonFile(fileStore, PREFERENCES_FILE_PATH, preferencesSchema);
  if (!preferences) return;

  for (const [key, value] of getRecordsByKey(preferences)) {
    records.queueWrite(key, value);
    preferenceKeys.add(key);
  }
}

/** Outdated settings are preferable to the defaults, in which the app lock is off. */
export function recoverUnreadableSettings({ records, fileStore }: JournalStorage): void {
  if (records.readRecord(SETTINGS_KEY, settingsSchema)) return;
  const settings = readJsonFile(fileStore, PREFERENCES_FILE_PATH, preferencesSchema)?.settings;
  if (settings) records.queueWrite(SETTINGS_KEY, settings);
}

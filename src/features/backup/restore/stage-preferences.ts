import { type ZodType, z } from 'zod';
import {
  hasDifferentPreferences,
  mergeSettings,
  selectNewerRecords,
} from '@/lib/archive/merge-preferences';
import type { Archive } from '@/lib/archive/open-archive';
import {
  FEELINGS_PATH,
  PROMPTS_PATH,
  portableSettingsSchema,
  SETTINGS_PATH,
} from '@/models/archive';
import { type CustomFeeling, customFeelingSchema } from '@/models/feeling';
import { type PromptRecord, promptRecordSchema } from '@/models/prompt';
import type { Settings } from '@/models/settings';
import type { BackupContext } from '../utils/backup-context';
import type { Omission } from '../utils/omission';

/** Only the records that the restore will write. */
export type StagedPreferences = {
  feelings: readonly CustomFeeling[];
  prompts: readonly PromptRecord[];
  settings: Settings | null;
};

export function stagePreferences({ database }: BackupContext, archive: Archive) {
  const omissions: Omission[] = [];

  /** Validates each record alone, so that an invalid one costs only itself. */
  function readRecords<Value>(kind: Omission['kind'], path: string, schema: ZodType<Value>) {
    const records = archive.readJson(path, z.array(schema.nullable().catch(null)));
    if (!records || records.includes(null)) omissions.push({ kind, path });
    return (records ?? []).filter((record) => record !== null);
  }

  function stageSettings(): Settings | null {
    const archived = archive.readJson(SETTINGS_PATH, portableSettingsSchema);
    if (!archived) {
      omissions.push({ kind: 'settings', path: SETTINGS_PATH });
      return null;
    }
    const local = database.settings.readSettings();
    const isJournalEmpty = database.journalReader.listLayerEntries().length === 0;
    const merged = mergeSettings(local, archived, { isJournalEmpty });
    return hasDifferentPreferences(merged, local) ? merged : null;
  }

  const archivedFeelings = readRecords('feelings', FEELINGS_PATH, customFeelingSchema);
  const archivedPrompts = readRecords('prompts', PROMPTS_PATH, promptRecordSchema);
  const preferences: StagedPreferences = {
    feelings: selectNewerRecords(database.feelings.readAll(), archivedFeelings),
    prompts: selectNewerRecords(database.prompts.readAll(), archivedPrompts),
    settings: stageSettings(),
  };
  return { preferences, omissions };
}

import type { PortableSettings } from '@/models/archive';
import { DEFAULT_SETTINGS, type Settings } from '@/models/settings';

/** Returns the archived records that are absent from `localRecords` or newer than theirs. */
export function selectNewerRecords<Value extends { id: string; updatedAt: string }>(
  localRecords: readonly Value[],
  archivedRecords: readonly Value[],
): Value[] {
  const localTimestamps = new Map(localRecords.map(({ id, updatedAt }) => [id, updatedAt]));
  return archivedRecords.filter(({ id, updatedAt }) => updatedAt > (localTimestamps.get(id) ?? ''));
}

/** Returns the fields of `settings` whose value is not that of `baseSettings`. */
function selectDifferences(settings: Settings, baseSettings: Settings): Partial<Settings> {
  const baseValues: Record<string, unknown> = baseSettings;
  return Object.fromEntries(
    Object.entries(settings).filter(
      ([name, value]) => JSON.stringify(value) !== JSON.stringify(baseValues[name]),
    ),
  );
}

export function hasDifferentPreferences(settings: Settings, otherSettings: Settings): boolean {
  const { updatedAt, ...preferences } = selectDifferences(settings, otherSettings);
  return Object.keys(preferences).length > 0;
}

/**
 * The newer settings win. On a new phone any one change makes the local settings newer, so while
 * the journal is empty an older archive still supplies each setting that has its default value.
 */
export function mergeSettings(
  local: Settings,
  archived: PortableSettings,
  { isJournalEmpty }: { isJournalEmpty: boolean },
): Settings {
  // An enabled reminder is already scheduled with the operating system, so its time stays too.
  const reminder = local.reminder.isEnabled
    ? local.reminder
    : { ...local.reminder, ...archived.reminder };
  const restoredSettings = { ...local, ...archived, reminder };

  if (archived.updatedAt > local.updatedAt) return restoredSettings;
  if (!isJournalEmpty) return local;
  return { ...restoredSettings, ...selectDifferences(local, DEFAULT_SETTINGS) };
}

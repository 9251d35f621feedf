import type { Database } from '@/db/database';
import type { Draft } from '@/models/records';

/** Writes drafts, skipping each record that is unchanged since its last successful write. */
export function createDraftWriter({ journalWriter }: Database) {
  const storedRecordsByLayerId = new Map<string, Partial<Draft>>();

  function markStored(layerId: string, records: Partial<Draft>): void {
    storedRecordsByLayerId.set(layerId, records);
  }

  function releaseDraft(layerId: string): void {
    storedRecordsByLayerId.delete(layerId);
  }

  /** Returns whether the write succeeded. */
  function tryWriteDraft(draft: Draft): boolean {
    const storedRecords = storedRecordsByLayerId.get(draft.layer.id) ?? {};
    const getChangedRecord = <Name extends keyof Draft>(name: Name) =>
      draft[name] === storedRecords[name] ? undefined : draft[name];

    try {
      journalWriter.writeLayer({
        page: getChangedRecord('page'),
        geometry: getChangedRecord('geometry'),
        events: getChangedRecord('events'),
        guideParams: getChangedRecord('guideParams'),
        layer: draft.layer,
      });
    } catch {
      return false;
    }
    markStored(draft.layer.id, draft);
    return true;
  }

  return { markStored, releaseDraft, tryWriteDraft };
}

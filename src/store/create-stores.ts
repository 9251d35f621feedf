import { openDatabase } from '@/db/database';
import type { Services } from '@/services/services';
import { createDraftStore } from './draft-store';
import { createFeelingStore } from './feeling-store';
import { createJournalStore } from './journal-store';
import { createOverlayStore } from './overlay-store';
import { createPromptStore } from './prompt-store';
import { createSettingsStore } from './settings-store';

export type Stores = ReturnType<typeof createStores>;

export function createStores(
  services: Pick<Services, 'keyValueStore' | 'fileStore' | 'clock' | 'createId'>,
) {
  const database = openDatabase(services);
  const draftStore = createDraftStore(database, services);
  const settingsStore = createSettingsStore(database, services.clock);
  const feelingStore = createFeelingStore(database, services);
  const promptStore = createPromptStore(database, services);

  /** Call this after writing settings, feelings or prompts directly to `database`. */
  function reloadStores(): void {
    settingsStore.setState({ settings: database.settings.readSettings() });
    feelingStore.setState({ customFeelings: database.feelings.readAll() });
    promptStore.setState({ promptRecords: database.prompts.readAll() });
  }

  return {
    database,
    draftStore,
    settingsStore,
    feelingStore,
    promptStore,
    journalStore: createJournalStore(database, services.clock, draftStore),
    overlayStore: createOverlayStore(),
    reloadStores,
  };
}

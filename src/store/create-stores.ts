import { openDatabase } from '@/db/database';
import type { Services } from '@/services/services';
import { createDraftStore } from './draft-store';
import { createFeelingStore } from './feeling-store';
import { createJournalStore } from './journal-store';
import { createOverlayStore } from './overlay-store';
import { createSettingsStore } from './settings-store';

export type Stores = ReturnType<typeof createStores>;

export function createStores(
  services: Pick<Services, 'keyValueStore' | 'fileStore' | 'clock' | 'createId'>,
) {
  const database = openDatabase(services);
  const draftStore = createDraftStore(database, services);

  return {
    database,
    draftStore,
    journalStore: createJournalStore(database, services.clock, draftStore),
    settingsStore: createSettingsStore(database, services.clock),
    feelingStore: createFeelingStore(database),
    overlayStore: createOverlayStore(),
  };
}

import type { Services } from '@/services/services';
import type { Stores } from '@/store/create-stores';

/** What an export or a restore reads and writes. */
export type BackupContext = Pick<Services, 'fileStore' | 'keyValueStore' | 'clock'> &
  Pick<Stores, 'database' | 'draftStore' | 'journalStore' | 'reloadStores'>;

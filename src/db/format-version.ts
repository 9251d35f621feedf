import { FORMAT_VERSION } from '@/models/records';
import { type JournalStorage, readCounter } from './journal-storage';
import { FORMAT_VERSION_KEY } from './keys';

export class NewerFormatError extends Error {
  constructor(formatVersion: number) {
    super(`formatVersion must be at most ${FORMAT_VERSION}, received ${formatVersion}`);
    this.name = 'NewerFormatError';
  }
}

/** Records the format version in a new store, and refuses a store or files that a newer app wrote. */
export function ensureFormatVersion(storage: JournalStorage, fileFormatVersion: number): void {
  const formatVersion = Math.max(readCounter(storage, FORMAT_VERSION_KEY), fileFormatVersion);
  if (formatVersion > FORMAT_VERSION) throw new NewerFormatError(formatVersion);
  storage.records.queueWrite(FORMAT_VERSION_KEY, FORMAT_VERSION);
}

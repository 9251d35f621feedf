import { FORMAT_VERSION } from '@/models/records';
import type { KeyValueStore } from '@/services/key-value-store';
import { FORMAT_VERSION_KEY } from './keys';

export class NewerFormatError extends Error {
  constructor(formatVersion: number) {
    super(`formatVersion must be at most ${FORMAT_VERSION}, received ${formatVersion}`);
    this.name = 'NewerFormatError';
  }
}

/** Records the format version in a new store, and refuses a store that a newer app wrote. */
export function ensureFormatVersion(keyValueStore: KeyValueStore): void {
  const storedVersion = Number(keyValueStore.get(FORMAT_VERSION_KEY));
  if (storedVersion > FORMAT_VERSION) throw new NewerFormatError(storedVersion);
  if (storedVersion !== FORMAT_VERSION) {
    keyValueStore.set(FORMAT_VERSION_KEY, String(FORMAT_VERSION));
  }
}

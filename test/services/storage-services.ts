import { systemClock } from '@/services/clock';
import { createMemoryFileStore } from '../../dev/services/memory-file-store';
import { createMemoryKeyValueStore } from './memory-key-value-store';

export function formatTestId(sequenceNumber: number): string {
  return `${sequenceNumber.toString(16).padStart(8, '0')}-0000-4000-8000-000000000000`;
}

/** The services behind the database and the stores. None of them imports React Native. */
export function createStorageServices() {
  let idCount = 0;

  return {
    keyValueStore: createMemoryKeyValueStore(),
    fileStore: createMemoryFileStore(),
    clock: { ...systemClock, getUtcOffsetMinutes: () => 0 },
    createId() {
      idCount += 1;
      return formatTestId(idCount);
    },
  };
}

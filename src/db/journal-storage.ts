import { z } from 'zod';
import type { FileStore } from '@/services/file-store';
import { LAYER_COUNT_KEY } from './keys';
import type { LayerIndex } from './layer-index';
import type { RecordStore } from './record-store';

export type JournalStorage = {
  records: RecordStore;
  layerIndex: LayerIndex;
  /** Includes the key of every custom feeling and prompt change. */
  preferenceKeys: Set<string>;
  fileStore: FileStore;
};

const counterSchema = z.int().min(0);

/** Returns 0 for a missing or invalid counter. */
export function readCounter({ records }: JournalStorage, key: string): number {
  return records.readRecord(key, counterSchema) ?? 0;
}

/** A launch that finds fewer layer keys than `layerCount` knows that the store dropped one. */
export function storeLayerCount(
  storage: JournalStorage,
  layerCount = storage.layerIndex.countEntries(),
): void {
  if (readCounter(storage, LAYER_COUNT_KEY) === layerCount) return;
  storage.records.queueWrite(LAYER_COUNT_KEY, layerCount);
}

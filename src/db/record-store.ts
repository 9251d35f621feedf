import QuickLRU from 'quick-lru';
import type { ZodType } from 'zod';
import type { KeyValueStore } from '@/services/key-value-store';
import { parseRecord } from './parse-record';

/** Exceeds the number of records that the mounted screens show at one time. */
const MAX_CACHED_RECORD_COUNT = 2000;

export type RecordStore = ReturnType<typeof createRecordStore>;

/**
 * Reads and writes validated JSON records. Reading an unchanged record again returns the same
 * object, so a store selector can read records directly.
 */
export function createRecordStore(keyValueStore: KeyValueStore) {
  const cache = new QuickLRU<string, unknown>({ maxSize: MAX_CACHED_RECORD_COUNT });

  /** Returns `null` for a missing or invalid record. An invalid record stays in the store. */
  function readRecord<Value>(key: string, schema: ZodType<Value>): Value | null {
    if (!cache.has(key)) {
      const json = keyValueStore.get(key);
      cache.set(key, json === undefined ? null : parseRecord(json, schema));
    }
    return cache.get(key) as Value | null;
  }

  function writeJson(key: string, value: unknown): void {
    keyValueStore.set(key, JSON.stringify(value));
    cache.delete(key);
  }

  /** Throws on an invalid `value`, which could not be read back. */
  function writeRecord<Value>(key: string, schema: ZodType<Value>, value: Value): void {
    writeJson(key, schema.parse(value));
  }

  function deleteRecord(key: string): void {
    keyValueStore.delete(key);
    cache.delete(key);
  }

  return { readRecord, writeJson, writeRecord, deleteRecord };
}

import QuickLRU from 'quick-lru';
import type { ZodType } from 'zod';
import type { KeyValueStore } from '@/services/key-value-store';
import { parseRecord } from './parse-record';
import { createWriteQueue } from './write-queue';

/** Exceeds the number of records that the mounted screens show at one time. */
const MAX_CACHED_RECORD_COUNT = 2000;

export type RecordStore = ReturnType<typeof createRecordStore>;

/**
 * Reads and writes validated JSON records. Reading an unchanged record again returns the same
 * object, so a store selector can read records directly.
 */
export function createRecordStore(keyValueStore: KeyValueStore) {
  const queue = createWriteQueue(keyValueStore);
  const cache = new QuickLRU<string, unknown>({ maxSize: MAX_CACHED_RECORD_COUNT });

  /** Returns `null` for a missing or invalid record. An invalid record stays in the store. */
  function readRecord<Value>(key: string, schema: ZodType<Value>): Value | null {
    if (!cache.has(key)) {
      const json = queue.getValue(key);
      cache.set(key, json === undefined ? null : parseRecord(json, schema));
    }
    return cache.get(key) as Value | null;
  }

  function writeJson(key: string, value: unknown): void {
    queue.setValue(key, JSON.stringify(value));
    cache.delete(key);
  }

  /** Throws on an invalid `value`, which could not be read back. */
  function writeRecord<Value>(key: string, schema: ZodType<Value>, value: Value): void {
    const json = JSON.stringify(schema.parse(value));
    queue.setValue(key, json);
    cache.set(key, JSON.parse(json));
  }

  function deleteRecord(key: string): void {
    queue.deleteValue(key);
    cache.delete(key);
  }

  /** Never throws: after a failure, `value` is read from memory and precedes the next write. */
  function queueWrite(key: string, value: unknown): void {
    queue.queueValue(key, JSON.stringify(value));
    cache.delete(key);
  }

  /** Never throws, like `queueWrite`. */
  function queueDeletion(key: string): void {
    queue.queueValue(key, undefined);
    cache.delete(key);
  }

  return {
    readRecord,
    writeJson,
    writeRecord,
    deleteRecord,
    queueWrite,
    queueDeletion,
    /** Makes every later write fail. */
    closeStore: queue.closeQueue,
  };
}

import type { KeyValueStore } from '@/services/key-value-store';
import { tryWrite } from './try-write';

/**
 * Wraps `keyValueStore` for writes that must not fail on a full disk. A queued write is readable at
 * once, and reaches the store in order, before any later `setValue`.
 */
export function createWriteQueue(keyValueStore: KeyValueStore) {
  /** `undefined` is a deletion. */
  const queuedValues = new Map<string, string | undefined>();
  let isClosed = false;

  function flushQueue(): void {
    if (isClosed) throw new Error('the database is closed');
    for (const [key, value] of queuedValues) {
      if (value === undefined) keyValueStore.delete(key);
      else keyValueStore.set(key, value);
      queuedValues.delete(key);
    }
  }

  function getValue(key: string): string | undefined {
    return queuedValues.has(key) ? queuedValues.get(key) : keyValueStore.get(key);
  }

  function setValue(key: string, value: string): void {
    flushQueue();
    keyValueStore.set(key, value);
  }

  /** Bypasses the queue, which may be waiting for the space that this deletion frees. */
  function deleteValue(key: string): void {
    keyValueStore.delete(key);
    queuedValues.delete(key);
  }

  function queueValue(key: string, value: string | undefined): void {
    if (getValue(key) === value) return;
    queuedValues.set(key, value);
    tryWrite(flushQueue);
  }

  function closeQueue(): void {
    isClosed = true;
  }

  return { getValue, setValue, deleteValue, queueValue, closeQueue };
}

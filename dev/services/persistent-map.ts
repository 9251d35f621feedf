import { createStore, entries, promisifyRequest, type UseStore } from 'idb-keyval';
import {
  type Changes,
  canLogChanges,
  readLog,
  type StoredValue,
  writeLog,
} from './write-ahead-log';

/** The part of `Map` that the stores use. */
export type StorageMap<Value> = {
  has(key: string): boolean;
  get(key: string): Value | undefined;
  set(key: string, value: Value): void;
  delete(key: string): void;
  keys(): Iterable<string>;
};

function commitChanges(runTransaction: UseStore, changes: Changes): Promise<void> {
  return runTransaction('readwrite', (objectStore) => {
    for (const [key, value] of changes) {
      if (value === null) objectStore.delete(key);
      else objectStore.put(value, key);
    }
    return promisifyRequest(objectStore.transaction);
  });
}

/**
 * Loads an IndexedDB database into a synchronous map that writes its changes back. A reload aborts
 * open transactions, so uncommitted changes are logged in localStorage as the page unloads.
 */
export async function loadPersistentMap<Value extends StoredValue>(
  name: string,
): Promise<StorageMap<Value> & { waitForWrites(): Promise<void> }> {
  const runTransaction = createStore(name, 'entries');
  const uncommittedChanges: Changes = new Map();
  await commitChanges(runTransaction, readLog(name));
  writeLog(name, uncommittedChanges);

  const values = new Map(await entries<string, Value>(runTransaction));
  let nextBatch: Changes = new Map();
  let lastCommit = Promise.resolve();
  let pendingBatchCount = 0;
  let isUnloading = false;

  async function commitNextBatch(): Promise<void> {
    const commit = commitChanges(runTransaction, nextBatch);
    nextBatch = new Map();
    await commit;

    pendingBatchCount -= 1;
    if (pendingBatchCount > 0) return;
    uncommittedChanges.clear();
    writeLog(name, uncommittedChanges);
  }

  function recordChange(key: string, value: Value | null): void {
    if (nextBatch.size === 0) {
      pendingBatchCount += 1;
      lastCommit = new Promise((resolve) => setTimeout(resolve)).then(commitNextBatch);
    }
    nextBatch.set(key, value);
    uncommittedChanges.set(key, value);
    if (isUnloading) writeLog(name, uncommittedChanges);
  }

  window.addEventListener('pagehide', () => {
    isUnloading = true;
    writeLog(name, uncommittedChanges);
  });

  // The browser asks for confirmation while changes too large for the log are uncommitted.
  window.addEventListener('beforeunload', (event) => {
    if (!canLogChanges(uncommittedChanges)) event.preventDefault();
  });

  return {
    has: (key) => values.has(key),
    get: (key) => values.get(key),
    set(key, value) {
      values.set(key, value);
      recordChange(key, value);
    },
    delete(key) {
      if (values.delete(key)) recordChange(key, null);
    },
    keys: () => values.keys(),
    waitForWrites: () => lastCommit,
  };
}

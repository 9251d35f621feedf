import { openDatabase } from '@/db/database';
import { formatTestId } from './services/storage-services';

/** Returns every listed page with all of its records, as a relaunch reads them, ordered by id. */
export function readPageDocuments(services) {
  const { journalReader } = openDatabase(services);
  const pageIds = new Set(journalReader.listLayerEntries().map((entry) => entry.pageId));
  return Array.from(pageIds).sort().map(journalReader.readPageDocument);
}

/** Returns the key-value store's content, to pass to `replaceStoreContent`. */
export function copyStoreContent({ keyValueStore }) {
  return keyValueStore.listKeys().map((key) => [key, keyValueStore.get(key)]);
}

/** Simulates a rollback of the key-value store to `content`. Files are unchanged. */
export function replaceStoreContent({ keyValueStore }, content) {
  keyValueStore.eraseAll();
  for (const [key, value] of content) keyValueStore.set(key, value);
}

export function renameKey({ keyValueStore }, key, newKey) {
  const value = keyValueStore.get(key);
  keyValueStore.delete(key);
  keyValueStore.set(newKey, value);
}

/** Writes a file in the layer's snapshot directory, and returns its path. */
export function writeSnapshotFile({ fileStore }, layerId) {
  const snapshotPath = `snapshots/${layerId}/${formatTestId(999)}.jpg`;
  fileStore.writeFile(snapshotPath, 'photo');
  return snapshotPath;
}

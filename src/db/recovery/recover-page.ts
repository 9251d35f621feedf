import type { ZodType } from 'zod';
import { guideParamsSchema } from '@/models/guide';
import { guideGeometrySchema } from '@/models/guide-geometry';
import { layerSchema } from '@/models/layer';
import { pageSchema } from '@/models/page';
import { encodedEventLogSchema, encodeEventLog } from '@/models/trace-event';
import type { JournalStorage } from '../journal-storage';
import {
  getEventsKey,
  getGeometryKey,
  getGuideParamsKey,
  getLayerKey,
  getPageKey,
  parseLayerKey,
} from '../keys';
import { isValidId, readPageFile, readTombstones } from './recovery-files';

/** Which of the store's records a recovery file replaces. */
export type RecoveryScope = 'all' | 'unreadable';

/** Copies records from the page's recovery file to the store, except those of deleted layers. */
export function recoverPage(storage: JournalStorage, pageId: string, scope: RecoveryScope): void {
  const { records, layerIndex, fileStore } = storage;
  const document = readPageFile(fileStore, pageId);
  if (!document) return;

  function recoverRecord(key: string, schema: ZodType, value: unknown): void {
    if (scope === 'all' || records.readRecord(key, schema) === null) records.queueWrite(key, value);
  }

  const deletedIds = readTombstones(fileStore, pageId);
  const layers = document.layers.filter(({ layer }) => !deletedIds.includes(layer.id));
  if (layers.length > 0) recoverRecord(getPageKey(pageId), pageSchema, document.page);
  for (const { layer, guideParams, geometry, events } of layers) {
    recoverRecord(getGeometryKey(layer.id), guideGeometrySchema, geometry);
    recoverRecord(getEventsKey(layer.id), encodedEventLogSchema, encodeEventLog(events));
    recoverRecord(getGuideParamsKey(layer.id), guideParamsSchema, guideParams);
    recoverRecord(getLayerKey(layer), layerSchema, layer);
    layerIndex.addEntry(getLayerKey(layer));
  }
}

/**
 * Replaces a layer record that disagrees with its `key` by the copy in the recovery file. Either
 * side may be the corrupt one, so the ids of both are looked up.
 */
export function repairLayerKey(storage: JournalStorage, key: string): void {
  const { records, layerIndex, fileStore } = storage;
  const entry = parseLayerKey(key);
  const candidates = [entry, records.readRecord(key, layerSchema)].filter((ids) => ids !== null);
  const recovered = candidates
    .filter(({ pageId }) => isValidId(pageId))
    .flatMap(({ pageId }) => readPageFile(fileStore, pageId)?.layers ?? [])
    .find(({ layer }) => candidates.some(({ id }) => id === layer.id));
  if (!recovered) return;

  records.queueDeletion(key);
  if (entry) layerIndex.removeEntry(entry);
  recoverPage(storage, recovered.layer.pageId, 'unreadable');
}

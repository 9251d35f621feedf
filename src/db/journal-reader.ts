import type { ZodType } from 'zod';
import { type GuideParams, guideParamsSchema } from '@/models/guide';
import { type GuideGeometry, guideGeometrySchema } from '@/models/guide-geometry';
import { type Layer, layerSchema } from '@/models/layer';
import { type Page, pageSchema } from '@/models/page';
import type { PageDocument } from '@/models/page-document';
import type { LayerRecords } from '@/models/records';
import { encodedEventLogSchema, type TraceEvent } from '@/models/trace-event';
import type { JournalStorage } from './journal-storage';
import { getEventsKey, getGeometryKey, getGuideParamsKey, getLayerKey, getPageKey } from './keys';
import { recoverPage, repairLayerKey } from './recovery/recover-page';
import { tryWrite } from './try-write';

export type JournalReader = ReturnType<typeof createJournalReader>;

/**
 * Each `read` function recovers a missing or invalid record from its page's recovery file, and
 * returns `null` when it cannot. Selectors read during rendering, so no listener is notified.
 */
export function createJournalReader(storage: JournalStorage) {
  const { records, layerIndex } = storage;
  const unrecoverableKeys = new Set<string>();

  function readOrRecover<Value>(pageId: string, key: string, schema: ZodType<Value>) {
    const value = records.readRecord(key, schema);
    if (value !== null || unrecoverableKeys.has(key)) return value;

    tryWrite(() => recoverPage(storage, pageId, 'unreadable'));
    const recoveredValue = records.readRecord(key, schema);
    if (recoveredValue === null) unrecoverableKeys.add(key);
    return recoveredValue;
  }

  function readLayerPart<Value>(layerId: string, key: string, schema: ZodType<Value>) {
    const entry = layerIndex.getEntry(layerId);
    return entry ? readOrRecover(entry.pageId, key, schema) : null;
  }

  function readPage(pageId: string): Page | null {
    return readOrRecover(pageId, getPageKey(pageId), pageSchema);
  }

  function readLayer(layerId: string): Layer | null {
    const entry = layerIndex.getEntry(layerId);
    if (!entry) return null;

    const key = getLayerKey(entry);
    const layer = readOrRecover(entry.pageId, key, layerSchema);
    if (layer && getLayerKey(layer) !== key) tryWrite(() => repairLayerKey(storage, key));
    return layer;
  }

  /** Returns the page's readable layers, drafts included, from the bottom of the stack up. */
  function readPageLayers(pageId: string): Layer[] {
    return layerIndex
      .listPageEntries(pageId)
      .flatMap((entry) => readLayer(entry.id) ?? [])
      .sort((first, second) => first.index - second.index);
  }

  function readGuideParams(layerId: string): GuideParams | null {
    return readLayerPart(layerId, getGuideParamsKey(layerId), guideParamsSchema);
  }

  function readGeometry(layerId: string): GuideGeometry | null {
    return readLayerPart(layerId, getGeometryKey(layerId), guideGeometrySchema);
  }

  function readEvents(layerId: string): readonly TraceEvent[] | null {
    return readLayerPart(layerId, getEventsKey(layerId), encodedEventLogSchema);
  }

  function readLayerRecords(layerId: string): LayerRecords | null {
    const layer = readLayer(layerId);
    const guideParams = readGuideParams(layerId);
    const geometry = readGeometry(layerId);
    const events = readEvents(layerId);
    if (!layer || !guideParams || !geometry || !events) return null;
    return { layer, guideParams, geometry, events };
  }

  /** Includes drafts, and omits a layer with an unreadable record. Returns `null` without layers. */
  function readPageDocument(pageId: string): PageDocument | null {
    const page = readPage(pageId);
    const layers = readPageLayers(pageId).flatMap((layer) => readLayerRecords(layer.id) ?? []);
    return page && layers.length > 0 ? { page, layers } : null;
  }

  return {
    listLayerEntries: layerIndex.listEntries,
    listPageEntries: layerIndex.listPageEntries,
    readPage,
    readLayer,
    readPageLayers,
    readGuideParams,
    readGeometry,
    readEvents,
    readLayerRecords,
    readPageDocument,
  };
}

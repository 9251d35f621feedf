import { type GuideParams, guideParamsSchema } from '@/models/guide';
import { type GuideGeometry, guideGeometrySchema } from '@/models/guide-geometry';
import { type Layer, layerSchema } from '@/models/layer';
import { type Page, pageSchema } from '@/models/page';
import type { PageDocument } from '@/models/page-document';
import type { LayerRecords } from '@/models/records';
import { encodedEventLogSchema, type TraceEvent } from '@/models/trace-event';
import type { JournalStorage } from './deletion';
import { getEventsKey, getGeometryKey, getGuideParamsKey, getLayerKey, getPageKey } from './keys';

export type JournalReader = ReturnType<typeof createJournalReader>;

/** Each `read` function returns `null` for a record that is missing or invalid. */
export function createJournalReader({ records, layerIndex }: JournalStorage) {
  function readPage(pageId: string): Page | null {
    return records.readRecord(getPageKey(pageId), pageSchema);
  }

  function readLayer(layerId: string): Layer | null {
    const entry = layerIndex.getEntry(layerId);
    return entry ? records.readRecord(getLayerKey(entry), layerSchema) : null;
  }

  /** Returns the page's readable layers, drafts included, from the bottom of the stack up. */
  function readPageLayers(pageId: string): Layer[] {
    return layerIndex
      .listPageEntries(pageId)
      .flatMap((entry) => readLayer(entry.id) ?? [])
      .sort((first, second) => first.index - second.index);
  }

  function readGuideParams(layerId: string): GuideParams | null {
    return records.readRecord(getGuideParamsKey(layerId), guideParamsSchema);
  }

  function readGeometry(layerId: string): GuideGeometry | null {
    return records.readRecord(getGeometryKey(layerId), guideGeometrySchema);
  }

  function readEvents(layerId: string): readonly TraceEvent[] | null {
    return records.readRecord(getEventsKey(layerId), encodedEventLogSchema);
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

import { guideParamsSchema } from '@/models/guide';
import { guideGeometrySchema } from '@/models/guide-geometry';
import { type Layer, layerSchema } from '@/models/layer';
import { type Page, pageSchema } from '@/models/page';
import type { PageDocument } from '@/models/page-document';
import type { LayerRecords } from '@/models/records';
import { encodeEventLog } from '@/models/trace-event';
import { type JournalStorage, runDeletion } from './deletion';
import {
  getEventsKey,
  getGeometryKey,
  getGuideParamsKey,
  getLayerKey,
  getPageKey,
  type LayerEntry,
} from './keys';

/** A layer, with those of its other records that are new or changed. */
type LayerWrite = Partial<LayerRecords> & { layer: Layer; page?: Page };

type PageChangeListener = (pageId: string) => void;

/** Every write throws on failure. */
export function createJournalWriter(storage: JournalStorage) {
  const { records, layerIndex } = storage;
  const listeners: PageChangeListener[] = [];

  function addPageChangeListener(listener: PageChangeListener): void {
    listeners.push(listener);
  }

  /** Notifies listeners after a failure too, because some of the writes may have succeeded. */
  function changePage(pageId: string, writeChanges: () => void): void {
    try {
      writeChanges();
    } finally {
      for (const listener of listeners) listener(pageId);
    }
  }

  function writePage(page: Page): void {
    changePage(page.id, () => records.writeRecord(getPageKey(page.id), pageSchema, page));
  }

  /** The layer record goes last, so a layer is listed only once all of its records exist. */
  function writeLayerRecords({ page, layer, guideParams, geometry, events }: LayerWrite): void {
    if (page) records.writeRecord(getPageKey(page.id), pageSchema, page);
    if (geometry) records.writeRecord(getGeometryKey(layer.id), guideGeometrySchema, geometry);
    if (events) records.writeJson(getEventsKey(layer.id), encodeEventLog(events));
    if (guideParams) {
      records.writeRecord(getGuideParamsKey(layer.id), guideParamsSchema, guideParams);
    }
    records.writeRecord(getLayerKey(layer), layerSchema, layer);
    layerIndex.addEntry(getLayerKey(layer));
  }

  function writeLayer(layerWrite: LayerWrite): void {
    changePage(layerWrite.layer.pageId, () => writeLayerRecords(layerWrite));
  }

  /** Writes the page and `layers`, deleted ones too. The page's other layers are unchanged. */
  function writePageDocument({ page, layers }: PageDocument): void {
    changePage(page.id, () => {
      records.writeRecord(getPageKey(page.id), pageSchema, page);
      layers.forEach(writeLayerRecords);
    });
  }

  /** Deleting a page's only layer deletes the page. */
  function deleteLayer({ id, pageId }: Pick<LayerEntry, 'id' | 'pageId'>): void {
    changePage(pageId, () => runDeletion(storage, id, { pageId, layerIds: [id] }));
  }

  function deletePage(pageId: string): void {
    const layerIds = layerIndex.listPageEntries(pageId).map((entry) => entry.id);
    changePage(pageId, () => runDeletion(storage, pageId, { pageId, layerIds }));
  }

  return {
    addPageChangeListener,
    writePage,
    writeLayer,
    writePageDocument,
    deleteLayer,
    deletePage,
  };
}

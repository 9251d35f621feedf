import { guideParamsSchema } from '@/models/guide';
import { guideGeometrySchema } from '@/models/guide-geometry';
import { type Layer, layerSchema } from '@/models/layer';
import { type Page, pageSchema } from '@/models/page';
import type { PageDocument } from '@/models/page-document';
import type { LayerRecords } from '@/models/records';
import { encodeEventLog } from '@/models/trace-event';
import { deleteLayers } from './deletion';
import { type JournalStorage, storeLayerCount } from './journal-storage';
import {
  getEventsKey,
  getGeometryKey,
  getGuideParamsKey,
  getLayerKey,
  getPageKey,
  type LayerEntry,
} from './keys';
import { removeTombstones } from './recovery/recovery-files';
import type { Synchronizer } from './recovery/synchronizer';

/** A layer, with those of its other records that are new or changed. */
type LayerWrite = Partial<LayerRecords> & { layer: Layer; page?: Page };

type PageChangeListener = (pageId: string) => void;

/** Every write throws when its records cannot be stored. */
export function createJournalWriter(storage: JournalStorage, synchronizer: Synchronizer) {
  const { records, layerIndex, fileStore } = storage;
  const listeners: PageChangeListener[] = [];
  /** A failed deletion is finished later, and would then discard any write made in between. */
  const deletedLayerIds = new Set<string>();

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

  function changePageAndFile(pageId: string, writeRecords: () => void): void {
    changePage(pageId, () => synchronizer.runWrite(pageId, writeRecords));
  }

  function writePageRecord(page: Page): void {
    records.writeRecord(getPageKey(page.id), pageSchema, page);
  }

  /** The layer record goes last, so a layer is listed only once all of its records exist. */
  function writeLayerRecords({ page, layer, guideParams, geometry, events }: LayerWrite): void {
    if (deletedLayerIds.has(layer.id)) throw new Error(`layerId ${layer.id} is deleted`);
    if (page) writePageRecord(page);
    if (geometry) records.writeRecord(getGeometryKey(layer.id), guideGeometrySchema, geometry);
    if (events) records.writeJson(getEventsKey(layer.id), encodeEventLog(events));
    if (guideParams) {
      records.writeRecord(getGuideParamsKey(layer.id), guideParamsSchema, guideParams);
    }
    records.writeRecord(getLayerKey(layer), layerSchema, layer);
    layerIndex.addEntry(getLayerKey(layer));
    storeLayerCount(storage);
  }

  function writePage(page: Page): void {
    changePageAndFile(page.id, () => writePageRecord(page));
  }

  /** A draft is in no recovery file, so saving one writes no file. */
  function writeLayer(layerWrite: LayerWrite): void {
    const { pageId, status } = layerWrite.layer;
    const runChange = status === 'draft' ? changePage : changePageAndFile;
    runChange(pageId, () => writeLayerRecords(layerWrite));
  }

  /** Writes the page and `layers`, deleted ones too. The page's other layers are unchanged. */
  function writePageDocument({ page, layers }: PageDocument): void {
    const layerIds = layers.map(({ layer }) => layer.id);
    changePageAndFile(page.id, () => {
      removeTombstones(fileStore, page.id, layerIds);
      for (const layerId of layerIds) deletedLayerIds.delete(layerId);
      writePageRecord(page);
      layers.forEach(writeLayerRecords);
    });
  }

  function deletePageLayers(pageId: string, layerIds: string[]): void {
    for (const layerId of layerIds) deletedLayerIds.add(layerId);
    changePage(pageId, () =>
      synchronizer.runDeletion(pageId, () => deleteLayers(storage, pageId, layerIds)),
    );
  }

  /** Deleting a page's only layer deletes the page. */
  function deleteLayer({ id, pageId }: Pick<LayerEntry, 'id' | 'pageId'>): void {
    deletePageLayers(pageId, [id]);
  }

  function deletePage(pageId: string): void {
    const layerIds = layerIndex.listPageEntries(pageId).map((entry) => entry.id);
    deletePageLayers(pageId, layerIds);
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

import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Database } from '@/db/database';
import type { JournalReader } from '@/db/journal-reader';
import type { Layer, LayerChanges } from '@/models/layer';
import type { Page } from '@/models/page';
import type { Clock } from '@/services/clock';
import type { DraftState } from './draft-store';

/** Selectors call the `read` and `list` functions. The other functions throw on a failed write. */
export type JournalState = JournalReader & {
  /** Increases with each write, which makes selectors read their records again. */
  revision: number;
  updatePageTitle(page: Page, title: string | undefined): void;
  updateLayer(layerId: string, changes: LayerChanges): void;
  deleteLayer(layer: Pick<Layer, 'id' | 'pageId'>): void;
  deletePage(pageId: string): void;
  /**
   * Makes `listLayerEntries` constant until the returned function is called. During a bulk write,
   * the mounted screens would otherwise sort the whole journal after each page.
   */
  freezeLayerList(): () => void;
};

export function createJournalStore(
  { journalReader, journalWriter }: Database,
  clock: Clock,
  draftStore: StoreApi<DraftState>,
) {
  const store = createStore<JournalState>()((set) => ({
    ...journalReader,
    revision: 0,

    updatePageTitle(page, title) {
      journalWriter.writePage({ ...page, title, updatedAt: clock.getTimestamp() });
    },

    updateLayer(layerId, changes) {
      const storedLayer = journalReader.readLayer(layerId);
      if (!storedLayer) throw new Error(`layerId ${layerId} is not in the journal`);
      const updatedAt = clock.getTimestamp();
      journalWriter.writeLayer({ layer: { ...storedLayer, ...changes, updatedAt } });
    },

    deleteLayer(layer) {
      journalWriter.deleteLayer(layer);
      draftStore.getState().closeDrafts((draft) => draft.layer.id === layer.id);
    },

    deletePage(pageId) {
      journalWriter.deletePage(pageId);
      draftStore.getState().closeDrafts((draft) => draft.page.id === pageId);
    },

    freezeLayerList() {
      const entries = journalReader.listLayerEntries();
      set({ listLayerEntries: () => entries });
      return () => set({ listLayerEntries: journalReader.listLayerEntries });
    },
  }));

  journalWriter.addPageChangeListener(() =>
    store.setState(({ revision }) => ({ revision: revision + 1 })),
  );
  return store;
}

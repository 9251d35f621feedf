import { useShallow } from 'zustand/react/shallow';
import { useJournalStore } from '@/store/stores';

/** Reads a page and its layers. Each list of layers runs from the bottom of the stack up. */
export function usePageRecords(pageId: string) {
  const page = useJournalStore((state) => state.readPage(pageId));
  const layers = useJournalStore(useShallow((state) => state.readPageLayers(pageId)));
  const storedLayerCount = useJournalStore((state) => state.listPageEntries(pageId).length);
  const completeLayers = layers.filter((layer) => layer.status === 'complete');
  const hasCompleteLayer = completeLayers.length > 0;

  return {
    /** `null` when the page is deleted, or when it or every one of its layers is unreadable. */
    page: layers.length > 0 ? page : null,
    /** The readable layers, drafts included. */
    layers,
    /** The layers in the page's picture. Drafts appear only while no layer is complete. */
    previewLayers: hasCompleteLayer ? completeLayers : layers,
    /** Includes unreadable layers. Zero once the page is deleted. */
    storedLayerCount,
    hasCompleteLayer,
    hasDraft: completeLayers.length < layers.length,
  };
}

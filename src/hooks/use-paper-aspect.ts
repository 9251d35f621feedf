import { useDraftStore, useJournalStore } from '@/store/stores';

/** Returns the paper aspect of an open draft or a stored layer, and 1 once the layer is deleted. */
export function usePaperAspect(layerId: string): number {
  const draftPage = useDraftStore((state) => state.openDrafts[layerId]?.page);
  const storedPage = useJournalStore((state) => {
    const layer = state.readLayer(layerId);
    return layer && state.readPage(layer.pageId);
  });
  return (draftPage ?? storedPage)?.paperAspect ?? 1;
}

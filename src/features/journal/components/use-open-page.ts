import { useNavigation } from '@react-navigation/native';
import { useEntryNavigation } from '@/hooks/use-entry-navigation';
import { useStores } from '@/store/stores';

/** Returns a function that opens Page Detail, or resumes a page that has only a draft. */
export function useOpenPage() {
  const navigation = useNavigation();
  const { showDraft } = useEntryNavigation();
  const { journalStore } = useStores();

  return function openPage(pageId: string): void {
    const { readPage, readPageLayers } = journalStore.getState();
    const layers = readPage(pageId) ? readPageLayers(pageId) : [];
    const topLayer = layers.at(-1);
    if (topLayer && layers.every((layer) => layer.status === 'draft')) showDraft(topLayer.id);
    else navigation.navigate('PageDetail', { pageId });
  };
}

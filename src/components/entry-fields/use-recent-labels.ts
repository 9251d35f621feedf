import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { mergeLabels } from '@/lib/labels';
import { useStores } from '@/store/stores';

/** Bounds the records read, so that a form opens equally fast in a journal of any size. */
const RECENT_LAYER_COUNT = 60;

/** Returns the tags or materials of recent layers, newest first, as of the screen's last focus. */
export function useRecentLabels(fieldName: 'tags' | 'materials'): string[] {
  const { journalStore } = useStores();

  const readRecentLabels = useCallback(() => {
    const { listLayerEntries, readLayer } = journalStore.getState();
    const recentEntries = listLayerEntries().slice(0, RECENT_LAYER_COUNT);
    return mergeLabels(recentEntries.flatMap(({ id }) => readLayer(id)?.[fieldName] ?? []));
  }, [journalStore, fieldName]);

  const [recentLabels, setRecentLabels] = useState(readRecentLabels);
  useFocusEffect(useCallback(() => setRecentLabels(readRecentLabels()), [readRecentLabels]));
  return recentLabels;
}

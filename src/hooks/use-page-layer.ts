import { useTranslation } from 'react-i18next';
import { useJournalStore } from '@/store/stores';
import { useDateFormat } from './use-date-format';

/** Reads a layer with its page and a header caption. Returns `null` when either is unreadable. */
export function usePageLayer(layerId: string) {
  const { t } = useTranslation();
  const { formatRecordDate } = useDateFormat();
  const layer = useJournalStore((state) => state.readLayer(layerId));
  const page = useJournalStore((state) => layer && state.readPage(layer.pageId));
  const stackIndex = useJournalStore((state) =>
    layer ? state.readPageLayers(layer.pageId).findIndex(({ id }) => id === layerId) : -1,
  );
  if (!layer || !page) return null;

  const layerName = t('entry.layerNumber', { number: stackIndex + 1 });
  return { page, layer, caption: `${layerName} · ${formatRecordDate(layer)}` };
}

import { useTranslation } from 'react-i18next';
import { useEntryLabels } from '@/hooks/use-entry-labels';
import { createExcerpt } from '@/lib/search/excerpt';
import type { Layer } from '@/models/layer';
import type { SearchCriteria } from './find-entries';
import { listLayerTexts } from './search-document';

/** Returns what matched, when a card would not otherwise show it: an excerpt, or a feeling after. */
export function useMatchDescription(
  layer: Layer,
  { terms, filters }: SearchCriteria,
): string | null {
  const { t } = useTranslation();
  const { getFeelingLabel, getMaterialLabel } = useEntryLabels();
  const excerpt = createExcerpt(listLayerTexts(layer, getMaterialLabel), terms);
  if (excerpt) return excerpt;

  const isSelected = (feelingId: string) => filters.feeling.includes(feelingId);
  if (layer.feelingsBefore.some(isSelected) || !layer.feelingsAfter.some(isSelected)) return null;
  const feelings = layer.feelingsAfter.map(getFeelingLabel).join(', ');
  return t('journal.filters.feelingsAfter', { feelings });
}

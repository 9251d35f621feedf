import { useTranslation } from 'react-i18next';
import { useEntryLabels } from '@/hooks/use-entry-labels';
import { INTENTIONS } from '@/models/layer';
import type { FilterName } from '../search/find-entries';

/** Returns a function that gives the display text of a filter's value. */
export function useFilterLabel(filterName: FilterName) {
  const { t } = useTranslation();
  const { getFeelingLabel } = useEntryLabels();

  return function getValueLabel(value: string): string {
    if (filterName === 'feeling') return getFeelingLabel(value);
    const intention = filterName === 'intention' && INTENTIONS.find((id) => id === value);
    return intention ? t(`entry.intentions.${intention}`) : value;
  };
}

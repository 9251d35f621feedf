import { useTranslation } from 'react-i18next';
import { Button } from '@/components/button';
import { Sheet } from '@/components/sheet';
import { INTENTIONS } from '@/models/layer';
import { useFeelingStore } from '@/store/stores';
import type { FilterName } from '../search/find-entries';
import { IndexProgress } from '../search/index-progress';
import type { JournalSearch } from '../search/use-journal-search';
import { FilterChoices, type FilterSelection } from './filter-choices';
import { listFeelingIds } from './filter-options';
import { TagChoices } from './tag-choices';
import { useFilterLabel } from './use-filter-label';

/** Edits one filter. Each change applies at once. */
export function FilterSheet({ name, search }: { name: FilterName; search: JournalSearch }) {
  const { t } = useTranslation();
  const getValueLabel = useFilterLabel(name);
  const customFeelings = useFeelingStore((state) => state.customFeelings);
  const { index, isIndexing, results } = search;
  const selection: FilterSelection = {
    selectedValues: search.criteria.filters[name],
    onChange: (values) => search.setFilter(name, values),
  };
  const confirmLabel =
    results?.pageCount && !isIndexing
      ? t('journal.filters.showPages', { count: results.pageCount })
      : t('common.done');

  function closeSheet(): void {
    search.setOpenFilterName(null);
  }

  return (
    <Sheet
      isOpen
      title={t(`journal.filters.titles.${name}`)}
      onClose={closeSheet}
      footer={
        <>
          <Button label={confirmLabel} onPress={closeSheet} />
          <Button
            variant="plain"
            label={t('journal.filters.clear')}
            isDisabled={selection.selectedValues.length === 0}
            onPress={() => selection.onChange([])}
          />
        </>
      }
    >
      {name === 'tag' ? (
        <TagChoices index={index} isIndexing={isIndexing} {...selection} />
      ) : (
        <FilterChoices
          values={name === 'feeling' ? listFeelingIds(index, customFeelings) : INTENTIONS}
          getLabel={getValueLabel}
          {...selection}
        />
      )}
      {name === 'tag' && isIndexing && <IndexProgress progress={search.indexProgress} />}
    </Sheet>
  );
}

import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Typography } from '@/components/typography';
import { matchesQuery } from '@/lib/labels';
import type { SearchIndex } from '../search/search-document';
import { SearchField } from '../search/search-field';
import { FilterChoices, type FilterSelection } from './filter-choices';
import { listTagOptions } from './filter-options';

/** The remaining tags are found by typing. */
const MAX_LISTED_TAG_COUNT = 24;

type TagChoicesProps = FilterSelection & { index: SearchIndex; isIndexing: boolean };

export function TagChoices({ index, isIndexing, ...selection }: TagChoicesProps) {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const options = useMemo(() => listTagOptions(index), [index]);
  const matchingOptions = options.filter(({ label }) => matchesQuery(label, query));

  function getHint(): string | undefined {
    if (isIndexing) return undefined;
    if (options.length === 0) return t('journal.filters.noTags');
    if (matchingOptions.length === 0) return t('journal.filters.noMatchingTags');
    const count = matchingOptions.length - MAX_LISTED_TAG_COUNT;
    return count > 0 ? t('journal.filters.moreTags', { count }) : undefined;
  }
  const hint = getHint();

  return (
    <>
      {options.length > MAX_LISTED_TAG_COUNT && (
        <SearchField label={t('journal.filters.findTag')} query={query} onChangeQuery={setQuery} />
      )}
      <FilterChoices
        values={matchingOptions.slice(0, MAX_LISTED_TAG_COUNT).map(({ value }) => value)}
        getLabel={(key) => options.find(({ value }) => value === key)?.label ?? key}
        {...selection}
      />
      {hint && <Typography color="textSecondary">{hint}</Typography>}
    </>
  );
}

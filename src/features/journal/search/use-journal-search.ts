import { useDeferredValue, useMemo, useState } from 'react';
import type { LayerEntry } from '@/db/keys';
import { parseQuery } from '@/lib/search/parse-query';
import { countPages, type FilterName, findEntries, hasFilters, NO_FILTERS } from './find-entries';
import { useSearchIndex } from './use-search-index';

export type JournalSearch = ReturnType<typeof useJournalSearch>;

/** The state of the search field and the filters, and the entries that they match. */
export function useJournalSearch(entries: readonly LayerEntry[]) {
  const [query, setQuery] = useState<string | null>(null);
  const [filters, setFilters] = useState(NO_FILTERS);
  const [openFilterName, setOpenFilterName] = useState<FilterName | null>(null);
  const isIndexNeeded = query !== null || openFilterName !== null || hasFilters(filters);
  const { index, indexProgress } = useSearchIndex(isIndexNeeded);

  const deferredQuery = useDeferredValue(query ?? '');
  // Typing may run ahead of the results, but clearing the field applies at once.
  const appliedQuery = query ? deferredQuery : '';
  const criteria = useMemo(
    () => ({ terms: parseQuery(appliedQuery), filters }),
    [appliedQuery, filters],
  );
  const hasCriteria = criteria.terms.length > 0 || hasFilters(filters);
  const results = useMemo(() => {
    if (!hasCriteria) return null;
    const matchingEntries = findEntries(entries, index, criteria);
    return { entries: matchingEntries, pageCount: countPages(matchingEntries) };
  }, [hasCriteria, entries, index, criteria]);

  function setFilter(name: FilterName, values: readonly string[]): void {
    setFilters((currentFilters) => ({ ...currentFilters, [name]: values }));
  }

  function clearCriteria(): void {
    setFilters(NO_FILTERS);
    if (query !== null) setQuery('');
  }

  return {
    /** `null` while the search field is closed. */
    query,
    criteria,
    /** `null` while there is no term or filter. Incomplete while `isIndexing`. */
    results,
    index,
    indexProgress,
    isIndexing: isIndexNeeded && indexProgress < 1,
    openFilterName,
    setQuery,
    setFilter,
    setOpenFilterName,
    clearCriteria,
  };
}

import type { LayerEntry } from '@/db/keys';
import { countIncludedTerms } from '@/lib/search/excerpt';
import type { SearchDocument, SearchIndex } from './search-document';

export const FILTER_NAMES = ['feeling', 'tag', 'intention'] as const;
export type FilterName = (typeof FILTER_NAMES)[number];

/** The selected feeling ids, tag keys and intentions. An empty filter matches every layer. */
export type Filters = Record<FilterName, readonly string[]>;

export const NO_FILTERS: Filters = { feeling: [], tag: [], intention: [] };

/** `terms` come from `parseQuery`. */
export type SearchCriteria = { terms: readonly string[]; filters: Filters };

export function hasFilters(filters: Filters): boolean {
  return FILTER_NAMES.some((name) => filters[name].length > 0);
}

function includesAny(values: readonly string[], selectedValues: readonly string[]): boolean {
  return values.some((value) => selectedValues.includes(value));
}

function matchesFilters(document: SearchDocument, { feeling, tag, intention }: Filters): boolean {
  return (
    (intention.length === 0 || intention.includes(document.intention)) &&
    (feeling.length === 0 || includesAny(document.feelingIds, feeling)) &&
    (tag.length === 0 || includesAny(document.tagKeys, tag))
  );
}

/** Terms may be spread over a page's layers. The layers with the most of them then match. */
function matchesTerms({ text, pageTexts }: SearchDocument, terms: readonly string[]): boolean {
  if (terms.every((term) => text.includes(term))) return true;
  if (pageTexts.length === 1 || terms.length === 1) return false;
  if (!terms.every((term) => pageTexts.some((pageText) => pageText.includes(term)))) return false;

  const termCount = countIncludedTerms(text, terms);
  return pageTexts.every((pageText) => countIncludedTerms(pageText, terms) <= termCount);
}

/** Returns the entries of the indexed layers that meet every criterion, in their given order. */
export function findEntries(
  entries: readonly LayerEntry[],
  { documentsByLayerId }: SearchIndex,
  { terms, filters }: SearchCriteria,
): LayerEntry[] {
  return entries.filter((entry) => {
    const document = documentsByLayerId.get(entry.id);
    return document && matchesFilters(document, filters) && matchesTerms(document, terms);
  });
}

export function countPages(entries: readonly LayerEntry[]): number {
  return new Set(entries.map((entry) => entry.pageId)).size;
}

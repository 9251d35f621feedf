import { BUILT_IN_FEELING_IDS, type CustomFeeling } from '@/models/feeling';
import type { SearchIndex } from '../search/search-document';

export type FilterOption = { value: string; label: string };

/** Lists the built-in and custom feelings. A removed one is listed only while a layer uses it. */
export function listFeelingIds(
  { documentsByLayerId }: SearchIndex,
  customFeelings: readonly CustomFeeling[],
): string[] {
  const documents = Array.from(documentsByLayerId.values());
  const offeredFeelings = customFeelings.filter(
    ({ id, isRemoved }) =>
      !isRemoved || documents.some(({ feelingIds }) => feelingIds.includes(id)),
  );
  return [...BUILT_IN_FEELING_IDS, ...offeredFeelings.map(({ id }) => id)];
}

/** Lists each tag once, whatever its letter case, from the most used to the least. */
export function listTagOptions({ documentsByLayerId }: SearchIndex): FilterOption[] {
  const optionsByKey = new Map<string, FilterOption & { layerCount: number }>();
  for (const { tags, tagKeys } of documentsByLayerId.values()) {
    tagKeys.forEach((key, index) => {
      const option = optionsByKey.get(key);
      if (option) option.layerCount += 1;
      else optionsByKey.set(key, { value: key, label: tags[index], layerCount: 1 });
    });
  }
  return Array.from(optionsByKey.values()).sort(
    (first, second) => second.layerCount - first.layerCount,
  );
}

import { type LayerEntry, parseLayerKey } from './keys';

const NO_ENTRIES: readonly LayerEntry[] = [];

function compareNewestFirst(first: LayerEntry, second: LayerEntry): number {
  if (first.createdAt === second.createdAt) return first.id < second.id ? 1 : -1;
  return first.createdAt < second.createdAt ? 1 : -1;
}

export type LayerIndex = ReturnType<typeof createLayerIndex>;

/** An in-memory index of every layer, built from the store's keys at launch. */
export function createLayerIndex(layerKeys: readonly string[]) {
  const entriesByLayerId = new Map<string, LayerEntry>();
  const entriesByPageId = new Map<string, readonly LayerEntry[]>();
  const malformedKeys: string[] = [];
  let sortedEntries: readonly LayerEntry[] | null = null;

  function getEntry(layerId: string): LayerEntry | undefined {
    return entriesByLayerId.get(layerId);
  }

  /** Returns the same array until the page gains or loses a layer. */
  function listPageEntries(pageId: string): readonly LayerEntry[] {
    return entriesByPageId.get(pageId) ?? NO_ENTRIES;
  }

  /** Newest first. Returns the same array until a layer is added or removed. */
  function listEntries(): readonly LayerEntry[] {
    sortedEntries ??= Array.from(entriesByLayerId.values()).sort(compareNewestFirst);
    return sortedEntries;
  }

  function countEntries(): number {
    return entriesByLayerId.size;
  }

  function addEntry(layerKey: string): void {
    const entry = parseLayerKey(layerKey);
    if (!entry) malformedKeys.push(layerKey);
    if (!entry || entriesByLayerId.has(entry.id)) return;
    entriesByLayerId.set(entry.id, entry);
    entriesByPageId.set(entry.pageId, listPageEntries(entry.pageId).concat(entry));
    sortedEntries = null;
  }

  function removeEntry({ id, pageId }: LayerEntry): void {
    const remainingEntries = listPageEntries(pageId).filter((entry) => entry.id !== id);
    entriesByLayerId.delete(id);
    entriesByPageId.set(pageId, remainingEntries);
    sortedEntries = null;
  }

  Array.from(layerKeys).sort().forEach(addEntry);

  return {
    getEntry,
    listPageEntries,
    listEntries,
    countEntries,
    addEntry,
    removeEntry,
    malformedKeys,
  };
}

import { getLayerKey, type LayerEntry } from '@/db/keys';
import { getSnapshotDirectory } from '@/db/paths';
import { getPagePath } from '@/models/archive';
import type { Layer } from '@/models/layer';
import type { PageDocument } from '@/models/page-document';

function hasOwnSnapshotPath({ id, snapshotPath }: Layer): boolean {
  return snapshotPath === undefined || snapshotPath.startsWith(`${getSnapshotDirectory(id)}/`);
}

/**
 * Returns a function that checks the ids of each page in turn. It rejects a page whose records
 * would overwrite those of another page or layer, on this device or earlier in the archive.
 */
export function createPageValidator(localEntries: readonly LayerEntry[]) {
  const keysByLayerId = new Map(localEntries.map((entry) => [entry.id, getLayerKey(entry)]));

  function hasConsistentKey(layer: Layer): boolean {
    return !keysByLayerId.has(layer.id) || keysByLayerId.get(layer.id) === getLayerKey(layer);
  }

  return function validatePage(path: string, document: PageDocument): boolean {
    const layers = document.layers.map(({ layer }) => layer);
    const isValid =
      path === getPagePath(document.page.id) &&
      new Set(layers.map(({ id }) => id)).size === layers.length &&
      layers.every((layer) => hasConsistentKey(layer) && hasOwnSnapshotPath(layer));
    if (isValid) for (const layer of layers) keysByLayerId.set(layer.id, getLayerKey(layer));
    return isValid;
  };
}

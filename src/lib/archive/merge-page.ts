import type { Layer } from '@/models/layer';
import type { Page } from '@/models/page';
import type { PageDocument } from '@/models/page-document';
import type { LayerRecords } from '@/models/records';

/** The readable records of one page on this device. */
export type LocalPage = { page: Page | null; layers: readonly Layer[] };

type StorageChecks = {
  hasSnapshotFile(snapshotPath: string): boolean;
  /** Returns whether the layer's guide parameters, geometry and events are all readable. */
  hasGuideRecords(layerId: string): boolean;
};

export type SnapshotLayer = Layer & { snapshotPath: string };

export function hasSnapshot(layer: Layer): layer is SnapshotLayer {
  return layer.snapshotPath !== undefined;
}

/** A layer never returns to being a draft, so its status orders versions before any clock does. */
function isNewerLayer(layer: Layer, otherLayer: Layer): boolean {
  if (layer.status !== otherLayer.status) return layer.status === 'complete';
  return layer.updatedAt > otherLayer.updatedAt;
}

/** Returns the archived layers whose snapshot the merged page refers to. */
export function listRequiredSnapshots(local: LocalPage, archived: PageDocument): SnapshotLayer[] {
  return archived.layers
    .map(({ layer }) => layer)
    .filter(hasSnapshot)
    .filter((layer) => {
      const localLayer = local.layers.find(({ id }) => id === layer.id);
      if (!localLayer) return true;
      return isNewerLayer(layer, localLayer) || layer.snapshotPath === localLayer.snapshotPath;
    });
}

/** Returns the layer to write with the archive's guide records, or `null` to write nothing. */
function mergeLayer(local: Layer, archived: Layer, checks: StorageChecks): Layer | null {
  if (!isNewerLayer(archived, local)) {
    const needsRepair = archived.status === local.status && !checks.hasGuideRecords(local.id);
    return needsRepair ? local : null;
  }

  const layer = { ...archived, index: local.index };
  const wouldLoseSnapshot =
    hasSnapshot(archived) &&
    hasSnapshot(local) &&
    !checks.hasSnapshotFile(archived.snapshotPath) &&
    checks.hasSnapshotFile(local.snapshotPath);
  // With the local `updatedAt`, an intact copy of the archive can still supply its snapshot.
  return wouldLoseSnapshot
    ? { ...layer, snapshotPath: local.snapshotPath, updatedAt: local.updatedAt }
    : layer;
}

/** Returns the page with only the layers that must be written, or `null` if nothing changes. */
export function mergePage(
  local: LocalPage,
  archived: PageDocument,
  checks: StorageChecks,
): PageDocument | null {
  const usedIndexes = local.layers.map(({ index }) => index);

  function assignUnusedIndex(layer: Layer): Layer {
    const index = usedIndexes.includes(layer.index) ? Math.max(...usedIndexes) + 1 : layer.index;
    usedIndexes.push(index);
    return { ...layer, index };
  }

  const layers = archived.layers.flatMap((records): LayerRecords[] => {
    const localLayer = local.layers.find(({ id }) => id === records.layer.id);
    const layer = localLayer
      ? mergeLayer(localLayer, records.layer, checks)
      : assignUnusedIndex(records.layer);
    return layer ? [{ ...records, layer }] : [];
  });
  const page =
    local.page && local.page.updatedAt >= archived.page.updatedAt ? local.page : archived.page;
  return page === local.page && layers.length === 0 ? null : { page, layers };
}

import type { Layer } from '@/models/layer';

/** Low enough for the layers beneath a snapshot to show through it. */
const UPPER_SNAPSHOT_OPACITY = 0.6;

/** Returns the opacity that the user set for `layer`, or its default among the stacked `layers`. */
export function getStackOpacity(layer: Layer, layers: readonly Layer[]): number {
  const isAboveVisibleLayer = layers.some(
    ({ index, isVisible }) => isVisible && index < layer.index,
  );
  const defaultOpacity = layer.snapshotPath && isAboveVisibleLayer ? UPPER_SNAPSHOT_OPACITY : 1;
  return layer.stackOpacity ?? defaultOpacity;
}

import type { Layer } from '@/models/layer';

export type NumberedLayer = { layer: Layer; layerNumber: number };

/** Returns the complete layers of a stack. Drafts count towards the numbers, as on their cards. */
export function numberCompleteLayers(layers: readonly Layer[]): NumberedLayer[] {
  return layers
    .map((layer, index) => ({ layer, layerNumber: index + 1 }))
    .filter(({ layer }) => layer.status === 'complete');
}

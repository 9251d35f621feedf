import type { Layer } from '@/models/layer';
import { SeedPreview } from './seed-preview';
import { SnapshotImage } from './snapshot-image';
import { type SnapshotResolution, useSnapshotSource } from './use-snapshot-source';

type LayerPictureProps = {
  layer: Layer;
  paperAspect: number;
  strokeScale?: number;
  resolution?: SnapshotResolution;
};

/** Draws a layer in page coordinates: its snapshot, or its seed preview without a usable one. */
export function LayerPicture({ layer, paperAspect, strokeScale, resolution }: LayerPictureProps) {
  const source = useSnapshotSource(layer, resolution);

  return source ? (
    <SnapshotImage
      source={source}
      paperAspect={paperAspect}
      alignTransform={layer.alignTransform}
    />
  ) : (
    <SeedPreview layer={layer} paperAspect={paperAspect} strokeScale={strokeScale} />
  );
}

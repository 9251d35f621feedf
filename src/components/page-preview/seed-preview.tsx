import { useMemo } from 'react';
import type { Layer } from '@/models/layer';
import { useJournalStore } from '@/store/stores';
import { GuideView } from '../guide-view';
import { getSeedPalette } from './seed-palette';

type SeedPreviewProps = { layer: Layer; paperAspect: number; strokeScale?: number };

/**
 * Draws a layer's guide where the user left it, in the layer's colours and without a paper fill.
 * The guide's own opacity and hidden state are tracing aids, and do not apply.
 */
export function SeedPreview({ layer, paperAspect, strokeScale }: SeedPreviewProps) {
  const geometry = useJournalStore((state) => state.readGeometry(layer.id));
  const guideParams = useJournalStore((state) => state.readGuideParams(layer.id));
  const palette = useMemo(() => getSeedPalette(layer.colors), [layer.colors]);
  if (!geometry) return null;

  return (
    <GuideView
      geometry={geometry}
      paperAspect={paperAspect}
      transform={guideParams?.transform}
      alignTransform={layer.alignTransform}
      palette={palette}
      strokeScale={strokeScale}
    />
  );
}

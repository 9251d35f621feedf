import { useState } from 'react';
import type { Layer } from '@/models/layer';
import type { Page } from '@/models/page';
import { LayerList } from './layer-list';
import { PageActions } from './page-actions';
import { PageOverview } from './page-overview';

type PageContentProps = {
  page: Page;
  layers: readonly Layer[];
  previewLayers: readonly Layer[];
  storedLayerCount: number;
};

export function PageContent({ page, layers, previewLayers, storedLayerCount }: PageContentProps) {
  // The layer whose opacity slider is being dragged. It is saved when the drag ends.
  const [unsavedLayer, setUnsavedLayer] = useState<Layer | null>(null);
  const getShownLayer = (layer: Layer) => (layer.id === unsavedLayer?.id ? unsavedLayer : layer);

  return (
    <>
      <PageOverview
        page={page}
        layers={previewLayers.map(getShownLayer)}
        isAdjustingOpacity={unsavedLayer !== null}
      />
      <PageActions pageId={page.id} layers={layers} />
      <LayerList
        layers={layers.map(getShownLayer)}
        previewLayers={previewLayers}
        storedLayerCount={storedLayerCount}
        onPreview={setUnsavedLayer}
      />
    </>
  );
}

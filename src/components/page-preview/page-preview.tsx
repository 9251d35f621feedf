import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Layer } from '@/models/layer';
import { PaperView } from '../paper-view';
import { LayerPicture } from './layer-picture';
import { getStackOpacity } from './stack-opacity';
import type { SnapshotResolution } from './use-snapshot-source';

export type PagePreviewProps = {
  /** From the bottom of the stack up. */
  layers: readonly Layer[];
  paperAspect: number;
  strokeScale?: number;
  resolution?: SnapshotResolution;
};

/** A sheet of paper, as wide as its parent, with the visible layers stacked on it. */
export function PagePreview({ layers, paperAspect, ...pictureProps }: PagePreviewProps) {
  const { t } = useTranslation();
  const visibleLayers = layers.filter((layer) => layer.isVisible);

  return (
    <PaperView
      accessible
      role="img"
      aria-label={t('pagePreview.label', { count: visibleLayers.length })}
      paperAspect={paperAspect}
    >
      {visibleLayers.map((layer) => (
        <View
          key={layer.id}
          style={[StyleSheet.absoluteFill, { opacity: getStackOpacity(layer, layers) }]}
        >
          <LayerPicture layer={layer} paperAspect={paperAspect} {...pictureProps} />
        </View>
      ))}
    </PaperView>
  );
}

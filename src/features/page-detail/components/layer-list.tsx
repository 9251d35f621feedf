import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { Banner } from '@/components/banner';
import { getStackOpacity } from '@/components/page-preview/stack-opacity';
import type { Layer } from '@/models/layer';
import { DraftCard } from './draft-card';
import { LayerCard } from './layer-card';

type LayerListProps = {
  /** The readable layers, from the bottom of the stack up. */
  layers: readonly Layer[];
  /** The layers in the page's picture. */
  previewLayers: readonly Layer[];
  storedLayerCount: number;
  onPreview(layer: Layer | null): void;
};

/** Shows a card for each layer, the top of the stack first. */
export function LayerList({ layers, previewLayers, storedLayerCount, onPreview }: LayerListProps) {
  const { t } = useTranslation();
  const unreadableLayerCount = storedLayerCount - layers.length;
  const cards = layers.map((layer, index) =>
    layer.status === 'draft' ? (
      <DraftCard key={layer.id} layer={layer} layerNumber={index + 1} />
    ) : (
      <LayerCard
        key={layer.id}
        layer={layer}
        layerNumber={index + 1}
        isOnlyLayer={storedLayerCount === 1}
        opacity={getStackOpacity(layer, previewLayers)}
        onPreview={onPreview}
      />
    ),
  );

  return (
    <View style={styles.list}>
      {unreadableLayerCount > 0 && (
        <Banner
          icon="alert-circle-outline"
          message={t('pageDetail.unreadableLayers', { count: unreadableLayerCount })}
        />
      )}
      {cards.reverse()}
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  list: { gap: theme.spacing[3] },
}));

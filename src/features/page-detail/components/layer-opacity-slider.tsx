import { useTranslation } from 'react-i18next';
import { OpacitySlider } from '@/components/opacity-slider';
import { useGuardedWrite } from '@/hooks/use-guarded-write';
import type { Layer } from '@/models/layer';
import { useJournalStore } from '@/store/stores';

export type LayerOpacitySliderProps = {
  layer: Layer;
  layerNumber: number;
  opacity: number;
  /** Receives the layer with its unsaved opacity during a drag, and `null` at the end. */
  onPreview(layer: Layer | null): void;
};

export function LayerOpacitySlider({
  layer,
  layerNumber,
  opacity,
  onPreview,
}: LayerOpacitySliderProps) {
  const { t } = useTranslation();
  const updateLayer = useJournalStore((state) => state.updateLayer);
  const runGuardedWrite = useGuardedWrite();

  function saveOpacity(stackOpacity: number): void {
    runGuardedWrite(() => updateLayer(layer.id, { stackOpacity }));
    onPreview(null);
  }

  return (
    <OpacitySlider
      accessibilityLabel={t('pageDetail.layerOpacity', { number: layerNumber })}
      opacity={opacity}
      onChange={(stackOpacity) => onPreview({ ...layer, stackOpacity })}
      onChangeEnd={saveOpacity}
    />
  );
}

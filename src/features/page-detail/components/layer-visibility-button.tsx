import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/icon-button';
import { useGuardedWrite } from '@/hooks/use-guarded-write';
import type { Layer } from '@/models/layer';
import { useJournalStore } from '@/store/stores';

type LayerVisibilityButtonProps = { layer: Layer; layerNumber: number };

export function LayerVisibilityButton({ layer, layerNumber }: LayerVisibilityButtonProps) {
  const { t } = useTranslation();
  const updateLayer = useJournalStore((state) => state.updateLayer);
  const runGuardedWrite = useGuardedWrite();
  const labelKey = layer.isVisible ? 'pageDetail.hideLayer' : 'pageDetail.showLayer';

  return (
    <IconButton
      icon={layer.isVisible ? 'eye-outline' : 'eye-off-outline'}
      color={layer.isVisible ? 'textPrimary' : 'textSecondary'}
      accessibilityLabel={t(labelKey, { number: layerNumber })}
      onPress={() => runGuardedWrite(() => updateLayer(layer.id, { isVisible: !layer.isVisible }))}
    />
  );
}

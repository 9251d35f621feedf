import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { DeletionConfirmation } from '@/components/deletion-confirmation';
import { IconButton } from '@/components/icon-button';
import type { Layer } from '@/models/layer';
import { useJournalStore } from '@/store/stores';

type DeleteLayerButtonProps = { layer: Layer; layerNumber: number; isOnlyLayer: boolean };

export function DeleteLayerButton({ layer, layerNumber, isOnlyLayer }: DeleteLayerButtonProps) {
  const { t } = useTranslation();
  const deleteLayer = useJournalStore((state) => state.deleteLayer);
  const [isConfirming, setIsConfirming] = useState(false);
  const textKey = isOnlyLayer ? 'pageDetail.deleteOnlyLayer' : 'pageDetail.deleteLayer';

  return (
    <>
      <IconButton
        icon="trash-outline"
        color="textSecondary"
        accessibilityLabel={t('pageDetail.deleteLayer.action', { number: layerNumber })}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <DeletionConfirmation
          title={t(`${textKey}.title`, { number: layerNumber })}
          message={t(`${textKey}.message`)}
          confirmLabel={t(`${textKey}.confirm`)}
          onDelete={() => deleteLayer(layer)}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}

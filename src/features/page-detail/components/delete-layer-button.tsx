import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '@/components/confirm-sheet';
import { IconButton } from '@/components/icon-button';
import { useGuardedWrite } from '@/hooks/use-guarded-write';
import type { Layer } from '@/models/layer';
import { useJournalStore } from '@/store/stores';

type DeleteLayerButtonProps = { layer: Layer; layerNumber: number; isOnlyLayer: boolean };

export function DeleteLayerButton({ layer, layerNumber, isOnlyLayer }: DeleteLayerButtonProps) {
  const { t } = useTranslation();
  const deleteLayer = useJournalStore((state) => state.deleteLayer);
  const runGuardedWrite = useGuardedWrite();
  const [isConfirming, setIsConfirming] = useState(false);
  const textKey = isOnlyLayer ? 'pageDetail.deleteOnlyLayer' : 'pageDetail.deleteLayer';

  function confirmDeletion(): void {
    runGuardedWrite(() => deleteLayer(layer));
    setIsConfirming(false);
  }

  return (
    <>
      <IconButton
        icon="trash-outline"
        color="textSecondary"
        accessibilityLabel={t('pageDetail.deleteLayer.action', { number: layerNumber })}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmSheet
        isOpen={isConfirming}
        title={t(`${textKey}.title`, { number: layerNumber })}
        message={t(`${textKey}.message`)}
        confirmLabel={t(`${textKey}.confirm`)}
        onConfirm={confirmDeletion}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}

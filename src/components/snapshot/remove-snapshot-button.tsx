import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useGuardedWrite } from '@/hooks/use-guarded-write';
import { useSnapshotWriter } from '@/hooks/use-snapshot-writer';
import { Button } from '../button';
import { ConfirmSheet } from '../confirm-sheet';

export function RemoveSnapshotButton({ layerId }: { layerId: string }) {
  const { t } = useTranslation();
  const { setSnapshot } = useSnapshotWriter();
  const runGuardedWrite = useGuardedWrite();
  const [isConfirming, setIsConfirming] = useState(false);

  function removeSnapshot(): void {
    setIsConfirming(false);
    runGuardedWrite(() => setSnapshot(layerId, null), t('common.deletionFailed'));
  }

  return (
    <>
      <Button
        variant="plain"
        icon="trash-outline"
        label={t('snapshot.remove')}
        accessibilityLabel={t('snapshot.removeLabel')}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmSheet
        isOpen={isConfirming}
        title={t('snapshot.removal.title')}
        message={t('snapshot.removal.message')}
        confirmLabel={t('snapshot.remove')}
        onConfirm={removeSnapshot}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}

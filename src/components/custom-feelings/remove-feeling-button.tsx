import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useGuardedWrite } from '@/hooks/use-guarded-write';
import type { CustomFeeling } from '@/models/feeling';
import { useFeelingStore } from '@/store/stores';
import { Button } from '../button';
import { ConfirmSheet } from '../confirm-sheet';

type RemoveFeelingButtonProps = { feeling: CustomFeeling; onRemoved(feelingId: string): void };

export function RemoveFeelingButton({ feeling, onRemoved }: RemoveFeelingButtonProps) {
  const { t } = useTranslation();
  const runGuardedWrite = useGuardedWrite();
  const updateFeeling = useFeelingStore((state) => state.updateFeeling);
  const [isConfirming, setIsConfirming] = useState(false);

  function removeFeeling(): void {
    if (runGuardedWrite(() => updateFeeling(feeling, { isRemoved: true }))) onRemoved(feeling.id);
  }

  return (
    <>
      <Button
        isCompact
        variant="danger"
        icon="trash-outline"
        label={t('customFeelings.remove.action')}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmSheet
        isOpen={isConfirming}
        title={t('customFeelings.remove.title')}
        message={t('customFeelings.remove.message', { label: feeling.label })}
        confirmLabel={t('customFeelings.remove.confirm')}
        onConfirm={removeFeeling}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}

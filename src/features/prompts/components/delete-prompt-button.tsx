import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/button';
import { ConfirmSheet } from '@/components/confirm-sheet';
import { useGuardedWrite } from '@/hooks/use-guarded-write';
import { usePromptStore } from '@/store/stores';

type DeletePromptButtonProps = { promptId: string; onDeleted(): void };

export function DeletePromptButton({ promptId, onDeleted }: DeletePromptButtonProps) {
  const { t } = useTranslation();
  const runGuardedWrite = useGuardedWrite();
  const deleteCustomPrompt = usePromptStore((state) => state.deleteCustomPrompt);
  const [isConfirming, setIsConfirming] = useState(false);

  function deletePrompt(): void {
    if (runGuardedWrite(() => deleteCustomPrompt(promptId), t('common.deletionFailed')))
      onDeleted();
  }

  return (
    <>
      <Button
        isCompact
        variant="danger"
        icon="trash-outline"
        label={t('prompts.delete.action')}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmSheet
        isOpen={isConfirming}
        title={t('prompts.delete.title')}
        message={t('prompts.delete.message')}
        confirmLabel={t('prompts.delete.confirm')}
        onConfirm={deletePrompt}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}

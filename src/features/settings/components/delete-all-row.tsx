import { Image } from 'expo-image';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '@/components/confirm-sheet';
import { ListRow } from '@/components/list-row';
import { tryWrite } from '@/db/try-write';
import { useServices } from '@/services/services';
import { useRecreateStores, useStores } from '@/store/stores';

function useDeleteAll() {
  const { t } = useTranslation();
  const { reminderScheduler } = useServices();
  const { database } = useStores();
  const recreateStores = useRecreateStores();

  return async function deleteAll(): Promise<void> {
    // Reminders go first, because the launch after an interruption deletes only stored data.
    const [cancellation] = await Promise.allSettled([
      reminderScheduler.cancelReminders(),
      Image.clearMemoryCache(),
    ]);
    // The stores are recreated after a failure too, which retries the deletion.
    if (!tryWrite(database.deleteAll)) recreateStores(t('deleteAll.failed'));
    else if (cancellation.status === 'rejected') recreateStores(t('deleteAll.remindersFailed'));
    else recreateStores(t('deleteAll.done'));
  };
}

export function DeleteAllRow() {
  const { t } = useTranslation();
  const deleteAll = useDeleteAll();
  const [status, setStatus] = useState<'idle' | 'confirming' | 'deleting'>('idle');

  function confirmDeletion(): void {
    setStatus('deleting');
    deleteAll();
  }

  return (
    <>
      <ListRow
        isDestructive
        icon="trash-outline"
        label={t('deleteAll.label')}
        accessory={null}
        isDisabled={status === 'deleting'}
        onPress={() => setStatus('confirming')}
      />
      <ConfirmSheet
        isOpen={status === 'confirming'}
        title={t('deleteAll.title')}
        message={t('deleteAll.message')}
        confirmLabel={t('deleteAll.confirm')}
        onConfirm={confirmDeletion}
        onCancel={() => setStatus('idle')}
      />
    </>
  );
}

import { useTranslation } from 'react-i18next';
import { useGuardedWrite } from '@/hooks/use-guarded-write';
import type { Layer } from '@/models/layer';
import { useJournalStore } from '@/store/stores';
import { ConfirmSheet } from './confirm-sheet';

type DraftDiscardConfirmationProps = { draftLayer: Layer; onClose(): void };

/** A sheet that is open while mounted, and deletes `draftLayer` once the user confirms. */
export function DraftDiscardConfirmation({ draftLayer, onClose }: DraftDiscardConfirmationProps) {
  const { t } = useTranslation();
  const deleteLayer = useJournalStore((state) => state.deleteLayer);
  const runGuardedWrite = useGuardedWrite();

  function discardDraft(): void {
    runGuardedWrite(() => deleteLayer(draftLayer));
    onClose();
  }

  return (
    <ConfirmSheet
      isOpen
      title={t('journal.discardDraft.title')}
      message={t('journal.discardDraft.message')}
      confirmLabel={t('journal.discardDraft.confirm')}
      onConfirm={discardDraft}
      onCancel={onClose}
    />
  );
}

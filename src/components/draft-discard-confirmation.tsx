import { useTranslation } from 'react-i18next';
import type { Layer } from '@/models/layer';
import { useJournalStore } from '@/store/stores';
import { DeletionConfirmation } from './deletion-confirmation';

type DraftDiscardConfirmationProps = { draftLayer: Layer; onClose(): void };

/** A sheet that is open while mounted, and deletes `draftLayer` once the user confirms. */
export function DraftDiscardConfirmation({ draftLayer, onClose }: DraftDiscardConfirmationProps) {
  const { t } = useTranslation();
  const deleteLayer = useJournalStore((state) => state.deleteLayer);

  return (
    <DeletionConfirmation
      title={t('journal.discardDraft.title')}
      message={t('journal.discardDraft.message')}
      confirmLabel={t('journal.discardDraft.confirm')}
      onDelete={() => deleteLayer(draftLayer)}
      onClose={onClose}
    />
  );
}

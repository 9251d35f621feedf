import { useTranslation } from 'react-i18next';
import { useGuardedWrite } from '@/hooks/use-guarded-write';
import { ConfirmSheet } from './confirm-sheet';

type DeletionConfirmationProps = {
  title: string;
  message: string;
  confirmLabel: string;
  /** Throws on a failed write, which is then reported to the user. */
  onDelete(): void;
  /** Called after a confirmation and after a cancellation. */
  onClose(): void;
};

/** A sheet that is open while mounted, and calls `onDelete` once the user confirms. */
export function DeletionConfirmation({ onDelete, onClose, ...texts }: DeletionConfirmationProps) {
  const { t } = useTranslation();
  const runGuardedWrite = useGuardedWrite();

  function confirmDeletion(): void {
    runGuardedWrite(onDelete, t('common.deletionFailed'));
    onClose();
  }

  return <ConfirmSheet isOpen onConfirm={confirmDeletion} onCancel={onClose} {...texts} />;
}

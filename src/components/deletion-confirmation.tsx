import { useGuardedWrite } from '@/hooks/use-guarded-write';
import { ConfirmSheet } from './confirm-sheet';
import { DoubleTapGuard } from './double-tap-guard';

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
  const runGuardedWrite = useGuardedWrite();

  function confirmDeletion(): void {
    runGuardedWrite(onDelete);
    onClose();
  }

  return (
    <>
      <ConfirmSheet isOpen onConfirm={confirmDeletion} onCancel={onClose} {...texts} />
      <DoubleTapGuard />
    </>
  );
}

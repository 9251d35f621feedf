import { useTranslation } from 'react-i18next';
import { Button } from './button';
import { Sheet } from './sheet';
import { Typography } from './typography';

type ConfirmSheetProps = {
  isOpen: boolean;
  title: string;
  message: string;
  confirmLabel: string;
  onConfirm(): void;
  onCancel(): void;
};

/** Asks before a destructive action. */
export function ConfirmSheet({
  isOpen,
  title,
  message,
  confirmLabel,
  onConfirm,
  onCancel,
}: ConfirmSheetProps) {
  const { t } = useTranslation();

  return (
    <Sheet
      isOpen={isOpen}
      title={title}
      onClose={onCancel}
      footer={
        <>
          <Button variant="danger" label={confirmLabel} onPress={onConfirm} />
          <Button variant="plain" label={t('common.cancel')} onPress={onCancel} />
        </>
      }
    >
      <Typography color="textSecondary">{message}</Typography>
    </Sheet>
  );
}

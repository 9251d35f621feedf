import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '@/components/confirm-sheet';

type DiscardTextSheetProps = { isOpen: boolean; onConfirm(): void; onCancel(): void };

export function DiscardTextSheet(sheetProps: DiscardTextSheetProps) {
  const { t } = useTranslation();

  return (
    <ConfirmSheet
      title={t('checkIn.discardText.title')}
      message={t('checkIn.discardText.message')}
      confirmLabel={t('checkIn.discardText.confirm')}
      {...sheetProps}
    />
  );
}

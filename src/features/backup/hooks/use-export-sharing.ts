import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '@/services/services';
import { useOverlayStore } from '@/store/stores';
import { shareExport } from '../export/export-files';

export function useExportSharing(fileName: string) {
  const { t } = useTranslation();
  const { fileStore, sharing } = useServices();
  const showToast = useOverlayStore((state) => state.showToast);
  const [isAvailable, setIsAvailable] = useState(true);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const [isShared, setIsShared] = useState(false);
  const [hasFailed, setHasFailed] = useState(false);

  useEffect(() => {
    sharing.isAvailable().then(setIsAvailable, () => setIsAvailable(false));
  }, [sharing]);

  async function openShareSheet(): Promise<void> {
    setIsSheetOpen(true);
    try {
      await shareExport({ fileStore, sharing }, fileName, t('backup.export.share'));
      setIsShared(true);
    } catch {
      setHasFailed(true);
      showToast(t('backup.export.shareFailed'));
    }
    setIsSheetOpen(false);
  }

  return { isAvailable, isSheetOpen, isShared, hasFailed, openShareSheet };
}

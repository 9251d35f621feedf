import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { useOverlayStore } from '@/store/stores';

/** Returns a function that runs a write, shows a message when it throws, and reports success. */
export function useGuardedWrite() {
  const { t } = useTranslation();
  const showToast = useOverlayStore((state) => state.showToast);

  return useCallback(
    (writeChanges: () => void, failureMessage: string = t('common.writeFailed')): boolean => {
      try {
        writeChanges();
        return true;
      } catch {
        showToast(failureMessage);
        return false;
      }
    },
    [showToast, t],
  );
}

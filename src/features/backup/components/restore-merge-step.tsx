import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '@/components/confirm-sheet';
import { useExitConfirmation } from '@/hooks/use-exit-confirmation';
import { ProgressStep } from './progress-step';

/** Leaving the screen stops the merge, so Cancel and Back both ask first. */
export function RestoreMergeStep({ progress }: { progress: number }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const exitConfirmation = useExitConfirmation(true);

  return (
    <>
      <ProgressStep
        title={t('backup.restore.merging')}
        symbol="downArrow"
        progress={progress}
        onCancel={navigation.goBack}
      />
      <ConfirmSheet
        {...exitConfirmation}
        title={t('backup.restore.stop.title')}
        message={t('backup.restore.stop.message')}
        confirmLabel={t('backup.restore.stop.confirm')}
      />
    </>
  );
}

import { useTranslation } from 'react-i18next';
import type { RootStackScreenProps } from '@/navigation/types';
import { ProgressStep } from './components/progress-step';
import { RestoreMergeStep } from './components/restore-merge-step';
import { RestorePreviewStep } from './components/restore-preview-step';
import { RestoreResultStep } from './components/restore-result-step';
import { RestoreStartStep } from './components/restore-start-step';
import { useRestore } from './hooks/use-restore';

export function RestoreScreen({ navigation }: RootStackScreenProps<'Restore'>) {
  const { t } = useTranslation();
  const { runningTask, failure, stagedRestore, mergedRestore, ...actions } = useRestore();

  if (mergedRestore) {
    const openJournal = () => navigation.popTo('Tabs', { screen: 'Journal' });
    return <RestoreResultStep restore={mergedRestore} onOpenJournal={openJournal} />;
  }
  if (stagedRestore) {
    return (
      <RestorePreviewStep
        restore={stagedRestore}
        onConfirm={actions.startMerge}
        onChooseFile={actions.chooseArchive}
      />
    );
  }
  if (runningTask?.name === 'merge') return <RestoreMergeStep progress={runningTask.progress} />;
  if (runningTask?.name === 'staging') {
    return (
      <ProgressStep
        title={t('backup.restore.staging')}
        symbol="downArrow"
        progress={runningTask.progress}
        onCancel={actions.cancelTask}
      />
    );
  }
  return <RestoreStartStep failure={failure} onChooseFile={actions.chooseArchive} />;
}

import { useTranslation } from 'react-i18next';
import { Button } from '@/components/button';
import { summarizeRestore } from '../restore/restore-summary';
import type { StagedRestore } from '../restore/stage-restore';
import { BackupStep } from './backup-step';
import { OmissionList } from './omission-list';
import { RestoreChanges } from './restore-changes';

type RestoreResultStepProps = { restore: StagedRestore; onOpenJournal(): void };

export function RestoreResultStep({ restore, onOpenJournal }: RestoreResultStepProps) {
  const { t } = useTranslation();
  const isComplete = restore.omissions.length === 0;

  return (
    <BackupStep
      title={t('backup.restore.result.title')}
      message={t(isComplete ? 'backup.restore.result.complete' : 'backup.restore.result.partial')}
      symbol={isComplete ? 'checkMark' : undefined}
      footer={<Button label={t('backup.restore.openJournal')} onPress={onOpenJournal} />}
    >
      <OmissionList omissions={restore.omissions} />
      <RestoreChanges summary={summarizeRestore(restore)} />
    </BackupStep>
  );
}

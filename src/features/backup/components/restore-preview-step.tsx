import { useTranslation } from 'react-i18next';
import { Button } from '@/components/button';
import { Section } from '@/components/section';
import { summarizeRestore } from '../restore/restore-summary';
import type { StagedRestore } from '../restore/stage-restore';
import { ArchiveContents } from './archive-contents';
import { BackupStep } from './backup-step';
import { DoneButton } from './done-button';
import { OmissionList } from './omission-list';
import { RestoreChanges } from './restore-changes';

type RestorePreviewStepProps = {
  restore: StagedRestore;
  onConfirm(restore: StagedRestore): void;
  onChooseFile(): void;
};

export function RestorePreviewStep({ restore, onConfirm, onChooseFile }: RestorePreviewStepProps) {
  const { t } = useTranslation();
  const summary = summarizeRestore(restore);
  const step = summary.hasChanges ? 'preview' : 'noChanges';

  return (
    <BackupStep
      title={t(`backup.restore.${step}.title`)}
      message={t(`backup.restore.${step}.message`)}
      footer={
        <>
          {summary.hasChanges ? (
            <Button label={t('backup.restore.confirm')} onPress={() => onConfirm(restore)} />
          ) : (
            <DoneButton />
          )}
          <Button
            variant="plain"
            label={t('backup.restore.chooseAnother')}
            onPress={onChooseFile}
          />
        </>
      }
    >
      <OmissionList omissions={restore.omissions} />
      <Section label={t('backup.restore.contentsLabel')}>
        <ArchiveContents summary={summary} />
      </Section>
      {summary.hasChanges && (
        <Section label={t('backup.restore.changesLabel')}>
          <RestoreChanges summary={summary} />
        </Section>
      )}
    </BackupStep>
  );
}

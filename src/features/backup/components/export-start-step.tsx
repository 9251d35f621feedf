import { useTranslation } from 'react-i18next';
import { Button } from '@/components/button';
import { RowGroup } from '@/components/row-group';
import { Typography } from '@/components/typography';
import { useJournalStore, useSetting } from '@/store/stores';
import type { TaskFailure } from '../hooks/use-backup-task';
import { useDateTimeFormat } from '../hooks/use-date-time-format';
import { BackupStep } from './backup-step';
import { SummaryRow } from './summary-row';
import { UnsharedExports } from './unshared-exports';

type ExportStartStepProps = { failure: TaskFailure | null; onStart(): void };

export function ExportStartStep({ failure, onStart }: ExportStartStepProps) {
  const { t } = useTranslation();
  const formatDateTime = useDateTimeFormat();
  const lastExportedAt = useSetting('lastExportedAt');
  const entries = useJournalStore((state) => state.listLayerEntries());
  const pageCount = new Set(entries.map(({ pageId }) => pageId)).size;

  return (
    <BackupStep
      title={t('backup.export.title')}
      message={t('backup.export.message')}
      symbol="upArrow"
      failure={failure}
      footer={<Button label={t('backup.export.start')} onPress={onStart} />}
    >
      <RowGroup>
        <SummaryRow label={t('backup.summary.pages')} value={pageCount} />
        <SummaryRow
          label={t('backup.summary.lastExported')}
          value={lastExportedAt ? formatDateTime(lastExportedAt) : t('backup.summary.never')}
        />
      </RowGroup>
      <Typography variant="caption" color="textSecondary">
        {t('backup.export.privacy')}
      </Typography>
      <UnsharedExports />
    </BackupStep>
  );
}

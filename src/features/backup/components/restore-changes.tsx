import { useTranslation } from 'react-i18next';
import { RowGroup } from '@/components/row-group';
import type { RestoreSummary } from '../restore/restore-summary';
import { SummaryRow } from './summary-row';

const COUNT_NAMES = [
  'newPageCount',
  'updatedPageCount',
  'unchangedPageCount',
  'feelingCount',
  'promptCount',
] as const;

export function RestoreChanges({ summary }: { summary: RestoreSummary }) {
  const { t } = useTranslation();

  return (
    <RowGroup>
      {COUNT_NAMES.filter((name) => summary[name] > 0).map((name) => (
        <SummaryRow key={name} label={t(`backup.changes.${name}`)} value={summary[name]} />
      ))}
      {summary.hasSettingChanges && (
        <SummaryRow label={t('backup.changes.settings')} value={t('backup.changes.fromExport')} />
      )}
    </RowGroup>
  );
}

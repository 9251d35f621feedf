import { useTranslation } from 'react-i18next';
import { RowGroup } from '@/components/row-group';
import { useDateFormat } from '@/hooks/use-date-format';
import { getLocalDate } from '@/lib/local-date';
import { useDateTimeFormat } from '../hooks/use-date-time-format';
import type { RestoreSummary } from '../restore/restore-summary';
import { SummaryRow } from './summary-row';

export function ArchiveContents({ summary }: { summary: RestoreSummary }) {
  const { t } = useTranslation();
  const { formatDate } = useDateFormat();
  const formatDateTime = useDateTimeFormat();
  const dates = [summary.oldestPage, summary.newestPage].flatMap((page) =>
    page ? formatDate(getLocalDate(page), 'dayMonthYear') : [],
  );
  const dateRange = Array.from(new Set(dates)).join(' – ');

  return (
    <RowGroup>
      <SummaryRow label={t('backup.summary.exported')} value={formatDateTime(summary.exportedAt)} />
      <SummaryRow label={t('backup.summary.pages')} value={summary.pageCount} />
      <SummaryRow label={t('backup.summary.snapshots')} value={summary.snapshotCount} />
      {dates.length > 0 && <SummaryRow label={t('backup.summary.dates')} value={dateRange} />}
    </RowGroup>
  );
}

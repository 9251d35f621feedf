import { Sheet } from '@/components/sheet';
import type { LayerEntry } from '@/db/keys';
import { useDateFormat } from '@/hooks/use-date-format';
import { getLocalDate } from '@/lib/local-date';
import { PageRow } from '../components/page-row';
import type { SearchCriteria } from '../search/find-entries';
import { listFirstPageEntries } from '../utils/journal-rows';

type DaySheetProps = {
  /** At least one layer, all of one day. */
  entries: readonly LayerEntry[];
  today: Date;
  criteria: SearchCriteria;
  onClose(): void;
};

export function DaySheet({ entries, onClose, ...rowProps }: DaySheetProps) {
  const { formatDate } = useDateFormat();

  return (
    <Sheet isOpen title={formatDate(getLocalDate(entries[0]), 'dayMonthYear')} onClose={onClose}>
      {listFirstPageEntries(entries).map((entry) => (
        <PageRow key={entry.pageId} entry={entry} {...rowProps} />
      ))}
    </Sheet>
  );
}

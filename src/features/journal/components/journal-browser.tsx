import { ScreenLayout } from '@/components/screen-layout';
import type { LayerEntry } from '@/db/keys';
import { useSetting } from '@/store/stores';
import { JournalCalendar } from '../calendar/journal-calendar';
import { NoResults } from '../search/no-results';
import { useJournalSearch } from '../search/use-journal-search';
import { JournalHeader } from './journal-header';
import { JournalList } from './journal-list';

/** The screen of a journal that has pages: the search and filters, over a list or a calendar. */
export function JournalBrowser({ entries }: { entries: readonly LayerEntry[] }) {
  const search = useJournalSearch(entries);
  const { results, criteria } = search;
  const EntriesView = useSetting('journalView') === 'list' ? JournalList : JournalCalendar;
  const hasNoResults = results?.pageCount === 0 && !search.isIndexing;

  return (
    <ScreenLayout isScrollable={hasNoResults} header={<JournalHeader search={search} />}>
      {hasNoResults ? (
        <NoResults criteria={criteria} onClear={search.clearCriteria} />
      ) : (
        <EntriesView
          entries={results?.entries ?? entries}
          criteria={criteria}
          isFiltered={results !== null}
        />
      )}
    </ScreenLayout>
  );
}

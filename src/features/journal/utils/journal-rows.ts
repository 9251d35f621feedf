import type { LayerEntry } from '@/db/keys';
import { getLocalDate } from '@/lib/local-date';

const MIN_DAYS_IN_MONTH = 28;

/** A page row's `entry` is the layer that its card shows. A month row shares the next row's. */
export type JournalRow = { type: 'month' | 'page'; entry: LayerEntry };

/** Returns the entry's local month as "2027-01". */
function getMonthKey(entry: LayerEntry): string {
  const utcDay = Number(entry.createdAt.slice(8, 10));
  // A UTC offset changes the month only on its first or last day, so most entries need no `Date`.
  const isMidMonth = utcDay > 1 && utcDay < MIN_DAYS_IN_MONTH;
  const timestamp = isMidMonth ? entry.createdAt : getLocalDate(entry).toISOString();
  return timestamp.slice(0, 7);
}

/** Returns the first entry of each page. */
export function listFirstPageEntries(entries: readonly LayerEntry[]): LayerEntry[] {
  const listedPageIds = new Set<string>();
  return entries.filter(({ pageId }) => {
    const isFirstEntry = !listedPageIds.has(pageId);
    listedPageIds.add(pageId);
    return isFirstEntry;
  });
}

/** Lists each page once, at its first entry, under month headings. `entries` is newest first. */
export function buildJournalRows(entries: readonly LayerEntry[]): JournalRow[] {
  const rows: JournalRow[] = [];
  let previousMonthKey: string | null = null;

  for (const entry of listFirstPageEntries(entries)) {
    const monthKey = getMonthKey(entry);
    if (monthKey !== previousMonthKey) rows.push({ type: 'month', entry });
    previousMonthKey = monthKey;
    rows.push({ type: 'page', entry });
  }
  return rows;
}

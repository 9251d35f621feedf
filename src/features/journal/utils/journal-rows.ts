import type { LayerEntry } from '@/db/keys';
import { getLocalDate } from '@/lib/local-date';

/** A page row's `entry` is the layer that its card shows. A month row shares the next row's. */
export type JournalRow = { type: 'month' | 'page'; entry: LayerEntry };

function getMonthIndex(entry: LayerEntry): number {
  const date = getLocalDate(entry);
  return date.getFullYear() * 12 + date.getMonth();
}

/** Lists each page once, at its first entry, under month headings. `entries` is newest first. */
export function buildJournalRows(entries: readonly LayerEntry[]): JournalRow[] {
  const rows: JournalRow[] = [];
  const listedPageIds = new Set<string>();
  let previousMonthIndex: number | null = null;

  for (const entry of entries) {
    if (listedPageIds.has(entry.pageId)) continue;
    listedPageIds.add(entry.pageId);

    const monthIndex = getMonthIndex(entry);
    if (monthIndex !== previousMonthIndex) rows.push({ type: 'month', entry });
    previousMonthIndex = monthIndex;
    rows.push({ type: 'page', entry });
  }
  return rows;
}

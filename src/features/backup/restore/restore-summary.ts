import type { StagedPage } from './stage-pages';
import type { StagedRestore } from './stage-restore';

export type RestoreSummary = ReturnType<typeof summarizeRestore>;

/** Counts what an archive holds, and what restoring it changes. */
export function summarizeRestore({ archive, pages, preferences }: StagedRestore) {
  const countPages = (status: StagedPage['status']) =>
    pages.filter((page) => page.status === status).length;
  const pagesByDate = pages
    .map(({ page }) => page)
    .sort((first, second) => (first.createdAt < second.createdAt ? -1 : 1));
  const changeCounts = {
    newPageCount: countPages('new'),
    updatedPageCount: countPages('updated'),
    feelingCount: preferences.feelings.length,
    promptCount: preferences.prompts.length,
  };
  const hasSettingChanges = preferences.settings !== null;

  return {
    exportedAt: archive.exportedAt,
    pageCount: pages.length,
    snapshotCount: pages.reduce((total, { snapshotCount }) => total + snapshotCount, 0),
    oldestPage: pagesByDate.at(0),
    newestPage: pagesByDate.at(-1),
    unchangedPageCount: countPages('unchanged'),
    ...changeCounts,
    hasSettingChanges,
    hasChanges: hasSettingChanges || Object.values(changeCounts).some((count) => count > 0),
  };
}

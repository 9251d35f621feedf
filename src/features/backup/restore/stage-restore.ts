import { type Archive, openArchive } from '@/lib/archive/open-archive';
import type { ByteSource } from '@/lib/archive/zip-format';
import { getPagePath, PAGE_PATH_PATTERN } from '@/models/archive';
import type { BackupContext } from '../utils/backup-context';
import { listLocalPageIds } from '../utils/local-pages';
import type { Omission } from '../utils/omission';
import type { ProgressReporter } from '../utils/progress';
import { assertFreeSpace } from '../utils/storage-space';
import { clearStaging } from './snapshot-staging';
import { type StagedPage, stagePages } from './stage-pages';
import { type StagedPreferences, stagePreferences } from './stage-preferences';

/** A page is stored in its recovery file and in MMKV, whose file doubles when it grows. */
const PAGE_STORAGE_FACTOR = 3;

export type StagedRestore = {
  archive: Archive;
  pages: readonly StagedPage[];
  preferences: StagedPreferences;
  omissions: readonly Omission[];
};

/** Counts only what this device lacks, so an interrupted restore can be repeated. */
function estimateRequiredByteCount(context: BackupContext, archive: Archive): number {
  const localPagePaths = new Set(listLocalPageIds(context).map(getPagePath));
  let requiredByteCount = 0;
  for (const [path, { byteCount }] of archive.entries) {
    if (localPagePaths.has(path)) continue;
    if (PAGE_PATH_PATTERN.test(path)) requiredByteCount += byteCount * PAGE_STORAGE_FACTOR;
    else if (!context.fileStore.hasFile(path)) requiredByteCount += byteCount;
  }
  return requiredByteCount;
}

/**
 * Validates an archive and extracts the snapshots that the journal lacks. It writes only to the
 * staging directory. `source` must stay open until `mergeRestore` has finished.
 */
export async function stageRestore(
  context: BackupContext,
  source: ByteSource,
  reportProgress: ProgressReporter,
): Promise<StagedRestore> {
  const archive = openArchive(source);
  clearStaging(context.fileStore);
  assertFreeSpace(context.fileStore, estimateRequiredByteCount(context, archive));

  const { pages, omissions: pageOmissions } = await stagePages(context, archive, reportProgress);
  const { preferences, omissions: preferenceOmissions } = stagePreferences(context, archive);
  return { archive, pages, preferences, omissions: preferenceOmissions.concat(pageOmissions) };
}

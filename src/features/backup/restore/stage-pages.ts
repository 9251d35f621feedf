import { hasSnapshot, listRequiredSnapshots } from '@/lib/archive/merge-page';
import type { Archive } from '@/lib/archive/open-archive';
import { archiveIndexSchema, getPagePath, INDEX_PATH, PAGE_PATH_PATTERN } from '@/models/archive';
import type { Page } from '@/models/page';
import { type PageDocument, pageDocumentSchema } from '@/models/page-document';
import type { BackupContext } from '../utils/backup-context';
import { readLocalPage } from '../utils/local-pages';
import { createOrigin, type Omission } from '../utils/omission';
import type { ProgressReporter } from '../utils/progress';
import { getPageChanges } from './page-changes';
import { createPageValidator } from './page-validation';
import { stageSnapshot } from './snapshot-staging';

/** A validated page. Its layers stay in the archive until the merge, to bound memory. */
export type StagedPage = {
  page: Page;
  status: 'new' | 'updated' | 'unchanged';
  /** The page's snapshots in the archive, less those found to be missing or damaged. */
  snapshotCount: number;
  stagedSnapshotPaths: readonly string[];
};

export async function stagePages(
  context: BackupContext,
  archive: Archive,
  reportProgress: ProgressReporter,
) {
  const archiveIndex = archive.readJson(INDEX_PATH, archiveIndexSchema);
  const omissions: Omission[] = archiveIndex ? [] : [{ kind: 'index', path: INDEX_PATH }];

  function stagePage(document: PageDocument): StagedPage {
    const { page, layers } = document;
    const local = readLocalPage(context, page.id);
    const stagedSnapshotPaths: string[] = [];
    let snapshotCount = layers.filter(({ layer }) => hasSnapshot(layer)).length;

    for (const layer of listRequiredSnapshots(local, document)) {
      const path = layer.snapshotPath;
      const checksum = archiveIndex?.snapshotChecksums[path];
      const result = stageSnapshot(context.fileStore, archive, path, checksum);
      if (result === 'staged') stagedSnapshotPaths.push(path);
      if (result === 'unavailable') {
        omissions.push({ kind: 'snapshot', path, origin: createOrigin(layer, page.title) });
        snapshotCount -= 1;
      }
    }

    const stagedPage = { page, snapshotCount, stagedSnapshotPaths };
    if (local.layers.length === 0) return { ...stagedPage, status: 'new' };
    const hasChanges = stagedSnapshotPaths.length > 0 || getPageChanges(context, document) !== null;
    return { ...stagedPage, status: hasChanges ? 'updated' : 'unchanged' };
  }

  const indexedPages = new Map(archiveIndex?.pages.map((page) => [getPagePath(page.id), page]));
  const filePaths = Array.from(archive.entries.keys()).filter((path) =>
    PAGE_PATH_PATTERN.test(path),
  );
  const paths = Array.from(new Set([...indexedPages.keys(), ...filePaths]));
  const validatePage = createPageValidator(context.database.journalReader.listLayerEntries());
  const pages: StagedPage[] = [];

  for (const [index, path] of paths.entries()) {
    await reportProgress(index / paths.length);
    const document = archive.readJson(path, pageDocumentSchema);
    if (document && validatePage(path, document)) pages.push(stagePage(document));
    else omissions.push({ kind: 'page', path, origin: indexedPages.get(path) });
  }
  return { pages, omissions };
}

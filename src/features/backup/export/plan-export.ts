import { FEELING_KEY_PREFIX, PROMPT_KEY_PREFIX, SETTINGS_KEY } from '@/db/keys';
import { hasSnapshot, type SnapshotLayer } from '@/lib/archive/merge-page';
import { FEELINGS_PATH, getPagePath, PROMPTS_PATH, SETTINGS_PATH } from '@/models/archive';
import type { Layer } from '@/models/layer';
import type { Page } from '@/models/page';
import { DEFAULT_SETTINGS } from '@/models/settings';
import type { BackupContext } from '../utils/backup-context';
import { listLocalPageIds, readLocalPage } from '../utils/local-pages';
import { createOrigin, type Omission } from '../utils/omission';
import type { ProgressReporter } from '../utils/progress';
import { getFileByteCount } from '../utils/storage-space';

export type PlannedPage = { page: Page; layers: readonly Layer[] };
export type PlannedSnapshot = { path: string; byteCount: number; origin: Omission['origin'] };

export type ExportPlan = {
  pages: PlannedPage[];
  snapshots: PlannedSnapshot[];
  /** Grows while the archive is written, which reads the guides and the snapshots' content. */
  omissions: Omission[];
};

/** The repositories skip an invalid record, so only the stored keys reveal that one exists. */
function listPreferenceOmissions({ keyValueStore, database }: BackupContext): Omission[] {
  const keys = keyValueStore.listKeys();
  const countKeys = (prefix: string) => keys.filter((key) => key.startsWith(prefix)).length;
  const omissions: Omission[] = [];

  if (database.feelings.readAll().length < countKeys(FEELING_KEY_PREFIX)) {
    omissions.push({ kind: 'feelings', path: FEELINGS_PATH });
  }
  if (database.prompts.readAll().length < countKeys(PROMPT_KEY_PREFIX)) {
    omissions.push({ kind: 'prompts', path: PROMPTS_PATH });
  }
  if (keys.includes(SETTINGS_KEY) && database.settings.readSettings() === DEFAULT_SETTINGS) {
    omissions.push({ kind: 'settings', path: SETTINGS_PATH });
  }
  return omissions;
}

/** Lists what the archive will hold. It reads no guide, event log or snapshot, so it is quick. */
export async function planExport(
  context: BackupContext,
  reportProgress: ProgressReporter,
): Promise<ExportPlan> {
  const omissions = listPreferenceOmissions(context);
  const pages: PlannedPage[] = [];
  const snapshots: PlannedSnapshot[] = [];

  function planSnapshot(page: Page, layer: SnapshotLayer): void {
    const path = layer.snapshotPath;
    const origin = createOrigin(layer, page.title);
    const byteCount = getFileByteCount(context.fileStore, path);
    if (byteCount > 0) snapshots.push({ path, byteCount, origin });
    else omissions.push({ kind: 'snapshot', path, origin });
  }

  function planPage(pageId: string): void {
    const path = getPagePath(pageId);
    const { page, layers } = readLocalPage(context, pageId);
    const entries = context.database.journalReader.listPageEntries(pageId);
    if (!page || layers.length === 0) {
      omissions.push({ kind: 'page', path, origin: page ?? entries.at(0) });
      return;
    }

    pages.push({ page, layers });
    for (const layer of layers.filter(hasSnapshot)) planSnapshot(page, layer);
    for (const entry of entries.filter(({ id }) => !layers.some((layer) => layer.id === id))) {
      omissions.push({ kind: 'layer', path, origin: createOrigin(entry, page.title) });
    }
  }

  const pageIds = listLocalPageIds(context);
  for (const [index, pageId] of pageIds.entries()) {
    await reportProgress(index / pageIds.length);
    planPage(pageId);
  }
  return { pages, snapshots, omissions };
}

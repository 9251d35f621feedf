import { mergePage } from '@/lib/archive/merge-page';
import type { PageDocument } from '@/models/page-document';
import type { BackupContext } from '../utils/backup-context';
import { readLocalLayerRecords, readLocalPage } from '../utils/local-pages';

/** Returns the records that restoring `archived` would write now, or `null` for none. */
export function getPageChanges(
  context: BackupContext,
  archived: PageDocument,
): PageDocument | null {
  return mergePage(readLocalPage(context, archived.page.id), archived, {
    hasSnapshotFile: (path) => context.fileStore.hasFile(path),
    hasGuideRecords: (layerId) => readLocalLayerRecords(context, layerId) !== null,
  });
}

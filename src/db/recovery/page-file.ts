import { serializePageDocument } from '@/models/page-document';
import { applyTombstones } from '../deletion';
import type { JournalReader } from '../journal-reader';
import type { JournalStorage } from '../journal-storage';
import { getPageFilePath } from '../paths';
import { recoverPage } from './recover-page';

/** Finishes the page's deletions, and copies its complete layers to its recovery file. */
export function updatePageFile(
  storage: JournalStorage,
  reader: JournalReader,
  pageId: string,
): void {
  const { layerIndex, fileStore } = storage;
  applyTombstones(storage, pageId);

  const layerCount = layerIndex.listPageEntries(pageId).length;
  let document = reader.readPageDocument(pageId);
  if (layerCount > 0 && document?.layers.length !== layerCount) {
    // Unlike the reader, this throws on an I/O error, before the only valid copy is overwritten.
    recoverPage(storage, pageId, 'unreadable');
    document = reader.readPageDocument(pageId);
  }

  const layers = document?.layers.filter(({ layer }) => layer.status === 'complete') ?? [];
  if (document && layers.length > 0) {
    fileStore.writeFile(getPageFilePath(pageId), serializePageDocument({ ...document, layers }));
  } else {
    fileStore.deleteFile(getPageFilePath(pageId));
  }
}

import { type ZodType, z } from 'zod';
import { idSchema } from '@/models/fields';
import { type PageDocument, pageDocumentSchema } from '@/models/page-document';
import { FORMAT_VERSION } from '@/models/records';
import type { FileStore } from '@/services/file-store';
import { parseRecord } from '../parse-record';
import { getPageFilePath, getTombstonePath, REVISION_FILE_PATH } from '../paths';

const revisionFileSchema = z.object({ formatVersion: z.int(), revision: z.int().min(0) });
const tombstoneFileSchema = z.array(z.string());

/** Returns `null` for a missing or invalid file. */
export function readJsonFile<Value>(
  fileStore: FileStore,
  path: string,
  schema: ZodType<Value>,
): Value | null {
  return fileStore.hasFile(path) ? parseRecord(fileStore.readText(path), schema) : null;
}

/** An id that comes from a key or a file name may be corrupt, and then unusable in a path. */
export function isValidId(id: string): boolean {
  return idSchema.safeParse(id).success;
}

/** Returns the id of each page that has a file in `directory`. */
export function listPageIds(fileStore: FileStore, directory: string): string[] {
  return fileStore
    .listDirectory(directory)
    .map((fileName) => fileName.replace('.json', ''))
    .filter(isValidId);
}

export function readPageFile(fileStore: FileStore, pageId: string): PageDocument | null {
  return readJsonFile(fileStore, getPageFilePath(pageId), pageDocumentSchema);
}

export function readRevisionFile(fileStore: FileStore): z.infer<typeof revisionFileSchema> {
  const content = readJsonFile(fileStore, REVISION_FILE_PATH, revisionFileSchema);
  return content ?? { formatVersion: FORMAT_VERSION, revision: 0 };
}

export function writeRevisionFile(fileStore: FileStore, revision: number): void {
  const content = { formatVersion: FORMAT_VERSION, revision };
  fileStore.writeFile(REVISION_FILE_PATH, JSON.stringify(content));
}

/** Returns the ids of the page's deleted layers. */
export function readTombstones(fileStore: FileStore, pageId: string): string[] {
  return readJsonFile(fileStore, getTombstonePath(pageId), tombstoneFileSchema) ?? [];
}

function writeTombstones(fileStore: FileStore, pageId: string, layerIds: string[]): void {
  if (layerIds.length === 0) fileStore.deleteFile(getTombstonePath(pageId));
  else fileStore.writeFile(getTombstonePath(pageId), JSON.stringify(layerIds));
}

export function addTombstones(fileStore: FileStore, pageId: string, layerIds: string[]): void {
  const deletedIds = new Set([...readTombstones(fileStore, pageId), ...layerIds]);
  writeTombstones(fileStore, pageId, Array.from(deletedIds));
}

export function removeTombstones(fileStore: FileStore, pageId: string, layerIds: string[]): void {
  const deletedIds = readTombstones(fileStore, pageId);
  const remainingIds = deletedIds.filter((layerId) => !layerIds.includes(layerId));
  if (remainingIds.length < deletedIds.length) writeTombstones(fileStore, pageId, remainingIds);
}

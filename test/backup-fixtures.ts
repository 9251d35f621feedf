import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import { exportJournal } from '@/features/backup/export/export-journal';
import { mergeRestore } from '@/features/backup/restore/merge-restore';
import { stageRestore } from '@/features/backup/restore/stage-restore';
import { createStores } from '@/store/create-stores';
import { createMemoryFileReader } from '../dev/services/memory-file-store';
import { storeLayerFixture } from './fixtures';
import { formatTestId } from './services/storage-services';

const TIMESTAMP = '2027-01-02T10:00:00.000Z';

/** Contains the signatures of ZIP records, as any large photo may. */
export const SNAPSHOT_BYTES = Uint8Array.from([
  0xff, 0xd8, 0x50, 0x4b, 3, 4, 0x50, 0x4b, 7, 8, 0x50, 0x4b, 1, 2, 0x50, 0x4b, 5, 6, 0xff, 0xd9,
]);

export const CUSTOM_FEELING_FIXTURE = {
  id: formatTestId(0xf001),
  label: 'Saudade',
  builtIn: false,
  elements: ['wave'],
  isRemoved: false,
  createdAt: TIMESTAMP,
  updatedAt: TIMESTAMP,
};

export const CUSTOM_PROMPT_FIXTURE = {
  id: formatTestId(0xf002),
  builtIn: false,
  text: 'Use the other hand.',
  category: 'speed',
  enabled: true,
  saved: false,
  createdAt: TIMESTAMP,
  updatedAt: TIMESTAMP,
};

export async function ignoreProgress() {}

/** Opens the stores on `services`, as a launch does. */
export function createBackupContext(services) {
  return { ...services, ...createStores(services) };
}

export function storeLayerWithSnapshot(services, fields = {}, content = SNAPSHOT_BYTES) {
  const layer = storeLayerFixture(services, fields);
  const snapshotPath = `snapshots/${layer.id}/${services.createId()}.jpg`;
  services.fileStore.writeFile(snapshotPath, content);
  createStores(services).database.journalWriter.writeLayer({ layer: { ...layer, snapshotPath } });
  return { ...layer, snapshotPath };
}

export async function exportArchiveBytes(services, context = createBackupContext(services)) {
  const { fileName } = await exportJournal(context, ignoreProgress);
  return services.fileStore.readBytes(`exports/${fileName}`);
}

/** Stages and merges an archive, and returns what was staged. */
export async function restoreArchiveBytes(
  services,
  bytes,
  context = createBackupContext(services),
) {
  const restore = await stageRestore(context, createMemoryFileReader(bytes), ignoreProgress);
  await mergeRestore(context, restore, ignoreProgress);
  return restore;
}

/** Unpacks an archive, and zips it again with `replacements` by path. `null` removes a file. */
export function replaceArchiveFiles(bytes, replacements) {
  const files = Object.entries({ ...unzipSync(bytes), ...replacements })
    .filter(([, content]) => content !== null)
    .map(([path, content]) => [path, typeof content === 'string' ? strToU8(content) : content]);
  return zipSync(Object.fromEntries(files));
}

export function readArchiveJson(bytes, path) {
  return JSON.parse(strFromU8(unzipSync(bytes)[path]));
}

function sortById(records) {
  return records.sort((first, second) => first.id.localeCompare(second.id));
}

/** Returns everything that the user made, as a relaunch reads it. */
export function readJournalContents(services) {
  const { journalReader, feelings, prompts, settings } = createStores(services).database;
  const pageIds = new Set(journalReader.listLayerEntries().map(({ pageId }) => pageId));
  const pages = Array.from(pageIds, journalReader.readPageDocument);
  const snapshots = pages
    .flatMap(({ layers }) => layers.map(({ layer }) => layer.snapshotPath))
    .filter((path) => path && services.fileStore.hasFile(path))
    .map((path) => [path, Array.from(services.fileStore.readBytes(path))]);
  const { lastExportedAt, updatedAt, ...preferences } = settings.readSettings();

  return {
    pages,
    snapshots: Object.fromEntries(snapshots),
    feelings: sortById(feelings.readAll()),
    prompts: sortById(prompts.readAll()),
    preferences,
  };
}

import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import JSZip from 'jszip';
import { createMemoryFileReader } from '../../../../dev/services/memory-file-store';
import {
  CUSTOM_FEELING_FIXTURE,
  createBackupContext,
  exportArchiveBytes,
  ignoreProgress,
  readArchiveJson,
  readJournalContents,
  replaceArchiveFiles,
  restoreArchiveBytes,
  SNAPSHOT_BYTES,
  storeLayerWithSnapshot,
} from '../../../../test/backup-fixtures';
import { storeLayerFixture } from '../../../../test/fixtures';
import { createStorageServices } from '../../../../test/services/storage-services';
import { interceptWrites } from '../../../../test/write-faults';
import { stageRestore } from './stage-restore';

const CREATED_AT = '2027-01-05T09:00:00.000Z';

/** Exports two pages. `layer` is on the older one, and has the only snapshot. */
async function createExport() {
  const services = createStorageServices();
  const layer = storeLayerWithSnapshot(services, { createdAt: CREATED_AT, note: 'Café' });
  const otherLayer = storeLayerFixture(services, { createdAt: '2027-01-06T09:00:00.000Z' });
  const bytes = await exportArchiveBytes(services);
  const pagePath = `pages/${layer.pageId}.json`;
  return { bytes, layer, otherLayer, pagePath, contents: readJournalContents(services) };
}

async function restoreOnNewPhone(bytes) {
  const services = createStorageServices();
  const { omissions } = await restoreArchiveBytes(services, bytes);
  return { omissions, contents: readJournalContents(services) };
}

function zipEntries(entries) {
  return zipSync(Object.fromEntries(entries));
}

function addPrefix(entries, prefix) {
  return entries.map(([path, content]) => [prefix + path, content]);
}

function convertToWindowsText([path, content]) {
  if (!path.endsWith('.json')) return [path, content];
  const text = JSON.stringify(JSON.parse(strFromU8(content)), null, 4).replaceAll('\n', '\r\n');
  return [path, strToU8(`\ufeff${text}\r\n`)];
}

function zipLikeFinder(entries) {
  const metadataEntries = entries.map(([path]) => [
    `__MACOSX/Journal/${path.replace(/[^/]+$/, '._$&')}`,
    strToU8('metadata'),
  ]);
  const directoryEntries = [...entries, ['pages/.DS_Store', strToU8('metadata')]];
  return zipEntries([...metadataEntries, ...addPrefix(directoryEntries, 'Journal/')]);
}

function zipWithJszip(entries, options) {
  const zip = new JSZip();
  for (const [path, content] of entries) zip.file(path, content);
  return zip.generateAsync({ type: 'uint8array', ...options });
}

it.each([
  ['deflated', zipEntries],
  ['inside a directory', (entries) => zipEntries(addPrefix(entries, 'Copias/Año 日記/'))],
  ['under "./"', (entries) => zipEntries(addPrefix(entries, './'))],
  ['in another order', (entries) => zipEntries(entries.reverse())],
  ['with __MACOSX', zipLikeFinder],
  ['with a BOM and CRLF in its JSON', (entries) => zipEntries(entries.map(convertToWindowsText))],
  ['with data descriptors', (entries) => zipWithJszip(entries, { streamFiles: true })],
  ['with a comment', (entries) => zipWithJszip(entries, { comment: 'From my old phone' })],
  [
    'with backslashes',
    (entries) => zipEntries(entries.map(([path, bytes]) => [path.replaceAll('/', '\\'), bytes])),
  ],
])('restores the same journal from an archive zipped again %s', async (_, zipAgain) => {
  const { bytes, contents } = await createExport();

  const result = await restoreOnNewPhone(await zipAgain(Object.entries(unzipSync(bytes))));

  expect(result).toEqual({ omissions: [], contents });
});

function corruptSnapshotInPlace(bytes) {
  const corruptBytes = bytes.slice();
  corruptBytes[Buffer.from(bytes).indexOf(SNAPSHOT_BYTES)] ^= 1;
  return corruptBytes;
}

it.each([
  ['missing', (bytes, path) => replaceArchiveFiles(bytes, { [path]: null })],
  ['damaged in the archive', corruptSnapshotInPlace],
  ['damaged before zipping', (bytes, path) => replaceArchiveFiles(bytes, { [path]: 'other' })],
])('names a snapshot that is %s, and restores the rest', async (_, damageSnapshot) => {
  const { bytes, layer, contents } = await createExport();

  const result = await restoreOnNewPhone(damageSnapshot(bytes, layer.snapshotPath));

  expect(result.omissions).toMatchObject([{ kind: 'snapshot', origin: { createdAt: CREATED_AT } }]);
  expect(result.contents).toEqual({ ...contents, snapshots: {} });
});

it.each([
  ['is missing', () => null],
  ['is truncated', (json) => json.slice(0, -20)],
  ['is not UTF-8', (json) => new Uint8Array(Buffer.from(json, 'latin1'))],
  ['has an invalid field', (json) => json.replace('"intensityBefore":3', '"intensityBefore":9')],
  ['reuses the id of another layer', (json, id, otherId) => json.replaceAll(id, otherId)],
  [
    'refers to the files of another layer',
    (json, id, otherId) => json.replace(`snapshots/${id}`, `snapshots/${otherId}`),
  ],
])('names a page that %s, and restores the rest', async (_, damagePage) => {
  const { bytes, layer, otherLayer, pagePath } = await createExport();
  const json = JSON.stringify(readArchiveJson(bytes, pagePath));
  const replacements = { [pagePath]: damagePage(json, layer.id, otherLayer.id) };

  const { omissions, contents } = await restoreOnNewPhone(replaceArchiveFiles(bytes, replacements));

  expect(omissions).toMatchObject([{ kind: 'page', origin: { createdAt: CREATED_AT } }]);
  expect(contents.pages).toMatchObject([{ page: { id: otherLayer.pageId } }]);
});

it.each(['index', 'settings', 'feelings', 'prompts'])(
  'names a damaged %s.json, and restores the rest',
  async (kind) => {
    const { bytes, contents } = await createExport();
    const path = `${kind}.json`;

    const result = await restoreOnNewPhone(replaceArchiveFiles(bytes, { [path]: '{' }));

    expect(result).toEqual({ omissions: [{ kind, path }], contents });
  },
);

it('restores the valid feelings of a list that has an invalid one', async () => {
  const { bytes } = await createExport();
  const replacements = { 'feelings.json': JSON.stringify([{ id: 1 }, CUSTOM_FEELING_FIXTURE]) };

  const { omissions, contents } = await restoreOnNewPhone(replaceArchiveFiles(bytes, replacements));

  expect(omissions).toMatchObject([{ kind: 'feelings' }]);
  expect(contents.feelings).toMatchObject([{ label: 'Saudade' }]);
});

it('writes only to the staging directory', async () => {
  const { bytes } = await createExport();
  const onWrite = jest.fn();
  const context = createBackupContext(interceptWrites(createStorageServices(), onWrite));
  onWrite.mockClear();

  await stageRestore(context, createMemoryFileReader(bytes), ignoreProgress);

  expect(onWrite.mock.calls.flat()).toEqual([
    'deleteDirectory restore',
    expect.stringMatching(/^writeFile restore\//),
  ]);
});

it('refuses an archive that would fill the phone', async () => {
  const services = createStorageServices();
  storeLayerWithSnapshot(services, {}, new Uint8Array(2_000_000));
  const otherServices = createStorageServices();
  otherServices.fileStore.getFreeByteCount = () => 21_000_000;

  const restore = restoreArchiveBytes(otherServices, await exportArchiveBytes(services));

  await expect(restore).rejects.toMatchObject({ name: 'InsufficientSpaceError' });
});

it('requires no space for the snapshots that the phone already has', async () => {
  const services = createStorageServices();
  storeLayerWithSnapshot(services, {}, new Uint8Array(2_000_000));
  const bytes = await exportArchiveBytes(services);
  services.fileStore.getFreeByteCount = () => 21_000_000;

  const { pages } = await restoreArchiveBytes(services, bytes);

  expect(pages).toMatchObject([{ status: 'unchanged' }]);
});

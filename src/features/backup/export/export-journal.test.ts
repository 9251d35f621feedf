import { unzipSync } from 'fflate';
import { getEventsKey, getLayerKey, getPageKey } from '@/db/keys';
import {
  createBackupContext,
  exportArchiveBytes,
  ignoreProgress,
  readArchiveJson,
  SNAPSHOT_BYTES,
  storeLayerWithSnapshot,
} from '../../../../test/backup-fixtures';
import {
  CHECK_IN_FIXTURE,
  failMethod,
  makeRecordUnrecoverable,
  storeLayerFixture,
} from '../../../../test/fixtures';
import { createStorageServices, formatTestId } from '../../../../test/services/storage-services';
import { exportJournal } from './export-journal';

const CREATED_AT = '2027-01-05T09:00:00.000Z';

function runExport(services, reportProgress = ignoreProgress) {
  return exportJournal(createBackupContext(services), reportProgress);
}

function mockFileByteCount(services, byteCount) {
  jest.spyOn(services.fileStore, 'openReader').mockReturnValue({ byteCount, close() {} });
}

it('writes the JSON files and the snapshot, and no thumbnail', async () => {
  const services = createStorageServices();
  const { pageId, snapshotPath } = storeLayerWithSnapshot(services);
  services.fileStore.writeFile(snapshotPath.replace('.jpg', '.thumbnail.jpg'), SNAPSHOT_BYTES);

  expect(Object.keys(unzipSync(await exportArchiveBytes(services)))).toEqual([
    'onionskin.json',
    'feelings.json',
    'prompts.json',
    'settings.json',
    `pages/${pageId}.json`,
    snapshotPath,
    'index.json',
  ]);
});

it('names the file after the local date and time', async () => {
  const services = createStorageServices();
  services.clock = {
    getTimestamp: () => '2027-01-07T21:40:05.000Z',
    getUtcOffsetMinutes: () => 780,
  };

  expect((await runExport(services)).fileName).toBe('Onionskin-2027-01-08-104005.zip');
});

it('includes a draft that exists only in memory', async () => {
  const services = createStorageServices();
  const context = createBackupContext(services);
  failMethod(services.keyValueStore, 'set');
  context.draftStore.getState().createDraft({ ...CHECK_IN_FIXTURE, note: 'Unsaved' });

  const bytes = await exportArchiveBytes(services, context);

  const document = readArchiveJson(bytes, `pages/${formatTestId(1)}.json`);
  expect(document.layers[0].layer.note).toBe('Unsaved');
});

it('exports the text of a layer whose event log is unreadable', async () => {
  const services = createStorageServices();
  const layer = storeLayerFixture(services, { note: 'Still here' });
  makeRecordUnrecoverable(services, getEventsKey(layer.id));

  const bytes = await exportArchiveBytes(services);

  expect(readArchiveJson(bytes, `pages/${layer.pageId}.json`).layers).toMatchObject([
    { layer: { note: 'Still here' }, events: [] },
  ]);
});

describe('omissions', () => {
  it.each([
    ['page', (layer) => getPageKey(layer.pageId)],
    ['layer', getLayerKey],
    ['guide', (layer) => getEventsKey(layer.id)],
  ])('name an unreadable %s by its date', async (kind, getKey) => {
    const services = createStorageServices();
    const layer = storeLayerFixture(services, { createdAt: CREATED_AT });
    storeLayerFixture(services, { pageId: layer.pageId, createdAt: '2027-01-06T09:00:00.000Z' });
    makeRecordUnrecoverable(services, getKey(layer));

    const { omissions } = await runExport(services);

    expect(omissions).toMatchObject([{ kind, origin: { createdAt: CREATED_AT } }]);
  });

  it.each([
    ['feelings', `feeling/${formatTestId(1)}`],
    ['prompts', `prompt/${formatTestId(1)}`],
    ['settings', 'settings'],
  ])('name unreadable %s', async (kind, key) => {
    const services = createStorageServices();
    services.keyValueStore.set(key, '{"id":');

    expect((await runExport(services)).omissions).toMatchObject([{ kind }]);
  });

  it('name a missing snapshot', async () => {
    const services = createStorageServices();
    services.fileStore.deleteFile(storeLayerWithSnapshot(services).snapshotPath);

    expect((await runExport(services)).omissions).toMatchObject([{ kind: 'snapshot' }]);
  });

  it('name a snapshot whose content cannot be read', async () => {
    const services = createStorageServices();
    storeLayerWithSnapshot(services);
    const context = createBackupContext(services);
    failMethod(services.fileStore, 'readBytes');
    mockFileByteCount(services, SNAPSHOT_BYTES.length);

    const { omissions } = await exportJournal(context, ignoreProgress);

    expect(omissions).toMatchObject([{ kind: 'snapshot' }]);
  });
});

it('refuses an oversized snapshot before it opens a file', async () => {
  const services = createStorageServices();
  storeLayerWithSnapshot(services);
  mockFileByteCount(services, 32_000_001);
  const openWriter = jest.spyOn(services.fileStore, 'openWriter');

  await expect(runExport(services)).rejects.toMatchObject({ code: 'tooLarge' });
  expect(openWriter).not.toHaveBeenCalled();
});

it('leaves no file when content exceeds a limit that its estimate met', async () => {
  const services = createStorageServices();
  storeLayerWithSnapshot(services, {}, new Uint8Array(32_000_001));
  mockFileByteCount(services, 1);

  await expect(runExport(services)).rejects.toMatchObject({ code: 'tooLarge' });
  expect(services.fileStore.listDirectory('exports')).toEqual([]);
});

it('refuses an export that would fill the phone', async () => {
  const services = createStorageServices();
  storeLayerWithSnapshot(services);
  mockFileByteCount(services, 30_000_000);
  services.fileStore.getFreeByteCount = () => 40_000_000;

  await expect(runExport(services)).rejects.toMatchObject({ name: 'InsufficientSpaceError' });
});

it('aborts the writer when cancelled halfway', async () => {
  const services = createStorageServices();
  const writer = { appendBytes: jest.fn(), commit: jest.fn(), abort: jest.fn() };
  services.fileStore.openWriter = () => writer;
  async function cancelHalfway(fraction) {
    if (fraction > 0.5) throw new Error('signal was aborted');
  }

  await expect(runExport(services, cancelHalfway)).rejects.toThrow('signal was aborted');
  expect(writer.abort).toHaveBeenCalledTimes(1);
  expect(writer.commit).not.toHaveBeenCalled();
});

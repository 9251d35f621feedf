import { getEventsKey } from '@/db/keys';
import {
  CUSTOM_FEELING_FIXTURE,
  createBackupContext,
  exportArchiveBytes,
  readJournalContents,
  restoreArchiveBytes,
  SNAPSHOT_BYTES,
  storeLayerWithSnapshot,
} from '../../../../test/backup-fixtures';
import {
  failMethod,
  makeRecordUnrecoverable,
  readJournal,
  storeLayerFixture,
} from '../../../../test/fixtures';
import { createStorageServices } from '../../../../test/services/storage-services';
import { interceptWrites } from '../../../../test/write-faults';

function setJanuaryDay(services, day) {
  services.clock.getTimestamp = () => new Date(Date.UTC(2027, 0, day)).toISOString();
}

/** Returns a phone with an open draft from 1 January, and an archive of its edit on 2 January. */
async function createDivergedDraft() {
  const [services, otherServices] = [createStorageServices(), createStorageServices()];
  const fields = { draftStep: 'canvas', createdAt: '2027-01-01T00:00:00.000Z' };
  const { id: layerId } = storeLayerFixture(services, fields);
  await restoreArchiveBytes(otherServices, await exportArchiveBytes(services));

  setJanuaryDay(otherServices, 2);
  const otherDrafts = createBackupContext(otherServices).draftStore.getState();
  otherDrafts.openDraft(layerId);
  otherDrafts.updateDraft(layerId, { layer: { note: 'Archived' } });

  const context = createBackupContext(services);
  context.draftStore.getState().openDraft(layerId);
  return {
    services,
    otherServices,
    context,
    layerId,
    bytes: await exportArchiveBytes(otherServices),
  };
}

it('keeps the pages that the archive lacks', async () => {
  const services = createStorageServices();
  const bytes = await exportArchiveBytes(services);
  storeLayerFixture(services);

  await restoreArchiveBytes(services, bytes);

  expect(readJournal(services).listLayerEntries()).toHaveLength(1);
});

it.each([
  ['a deleted page', (services, layer) => readJournal(services).deletePage(layer.pageId)],
  ['a missing snapshot', ({ fileStore }, layer) => fileStore.deleteFile(layer.snapshotPath)],
  [
    'a truncated snapshot',
    ({ fileStore }, layer) => fileStore.writeFile(layer.snapshotPath, SNAPSHOT_BYTES.slice(0, 5)),
  ],
  [
    'an unreadable event log',
    (services, layer) => makeRecordUnrecoverable(services, getEventsKey(layer.id)),
  ],
])('restores %s', async (_, damageJournal) => {
  const services = createStorageServices();
  const layer = storeLayerWithSnapshot(services);
  const expectedContents = readJournalContents(services);
  const bytes = await exportArchiveBytes(services);
  damageJournal(services, layer);

  await restoreArchiveBytes(services, bytes);

  expect(readJournalContents(services)).toEqual(expectedContents);
});

it('does not restore a snapshot that was removed after the export', async () => {
  const services = createStorageServices();
  setJanuaryDay(services, 1);
  const layer = storeLayerWithSnapshot(services);
  const bytes = await exportArchiveBytes(services);
  setJanuaryDay(services, 2);
  readJournal(services).updateLayer(layer.id, { snapshotPath: undefined });
  services.fileStore.deleteFile(layer.snapshotPath);

  await restoreArchiveBytes(services, bytes);

  expect(services.fileStore.hasFile(layer.snapshotPath)).toBe(false);
});

it('writes no record or snapshot when an archive is restored again', async () => {
  const [services, otherServices] = [createStorageServices(), createStorageServices()];
  storeLayerWithSnapshot(otherServices);
  const bytes = await exportArchiveBytes(otherServices);
  await restoreArchiveBytes(services, bytes);
  const onWrite = jest.fn();

  await restoreArchiveBytes(interceptWrites(services, onWrite), bytes);

  expect(onWrite.mock.calls.flat()).toEqual(['deleteDirectory restore']);
});

it('stops an open draft from overwriting its newer, restored version', async () => {
  const { services, context, layerId, bytes } = await createDivergedDraft();

  await restoreArchiveBytes(services, bytes, context);
  context.draftStore.getState().updateDraft(layerId, { layer: { durationSec: 5 } });

  expect(readJournal(services).readLayer(layerId).note).toBe('Archived');
});

it('stops an open draft from overwriting its restored version after a later write fails', async () => {
  const { services, otherServices, context, layerId } = await createDivergedDraft();
  const { pageId } = readJournal(services).readLayer(layerId);
  const addedLayer = storeLayerFixture(
    { ...otherServices, createId: services.createId },
    { pageId },
  );
  const bytes = await exportArchiveBytes(otherServices);
  const setValue = services.keyValueStore.set;
  services.keyValueStore.set = (key, value) => {
    if (key.endsWith(addedLayer.id)) throw new Error('no space left on device');
    setValue(key, value);
  };

  await expect(restoreArchiveBytes(services, bytes, context)).rejects.toThrow('no space');
  context.draftStore.getState().updateDraft(layerId, { layer: { durationSec: 5 } });

  expect(readJournal(services).readLayer(layerId).note).toBe('Archived');
});

it('keeps an older draft that exists only in memory when the disk stays full', async () => {
  const { services, context, layerId, bytes } = await createDivergedDraft();
  setJanuaryDay(services, 1);
  failMethod(services.keyValueStore, 'set');
  context.draftStore.getState().updateDraft(layerId, { layer: { note: 'Unsaved' } });

  await expect(restoreArchiveBytes(services, bytes, context)).rejects.toThrow('no space');

  expect(context.draftStore.getState().openDraft(layerId).layer.note).toBe('Unsaved');
});

it('keeps a newer draft that exists only in memory', async () => {
  const { services, context, layerId, bytes } = await createDivergedDraft();
  setJanuaryDay(services, 3);
  const failingSet = failMethod(services.keyValueStore, 'set');
  context.draftStore.getState().updateDraft(layerId, { layer: { note: 'Unsaved' } });
  failingSet.mockRestore();

  await restoreArchiveBytes(services, bytes, context);

  expect(context.draftStore.getState().openDraft(layerId).layer.note).toBe('Unsaved');
});

it('shows restored feelings without a relaunch', async () => {
  const [services, otherServices] = [createStorageServices(), createStorageServices()];
  createBackupContext(otherServices).database.feelings.writeRecords([CUSTOM_FEELING_FIXTURE]);
  const context = createBackupContext(services);

  await restoreArchiveBytes(services, await exportArchiveBytes(otherServices), context);

  expect(context.feelingStore.getState().customFeelings).toMatchObject([{ label: 'Saudade' }]);
});

it("takes the archive's date as the last export of an empty journal", async () => {
  const [services, otherServices] = [createStorageServices(), createStorageServices()];
  setJanuaryDay(otherServices, 4);

  await restoreArchiveBytes(services, await exportArchiveBytes(otherServices));

  const { settings } = createBackupContext(services).settingsStore.getState();
  expect(settings.lastExportedAt).toBe('2027-01-04T00:00:00.000Z');
});

it('gives subscribers one new list of layers for the whole merge', async () => {
  const [services, otherServices] = [createStorageServices(), createStorageServices()];
  for (let index = 0; index < 3; index += 1) storeLayerFixture(otherServices);
  const context = createBackupContext(services);
  const layerCounts = new Set();
  context.journalStore.subscribe((state) => layerCounts.add(state.listLayerEntries().length));

  await restoreArchiveBytes(services, await exportArchiveBytes(otherServices), context);

  expect(Array.from(layerCounts)).toEqual([0, 3]);
});

import { DEFAULT_SETTINGS } from '@/models/settings';
import { failMethod, listRecordKeys, readJournal, storeLayerFixture } from '../../test/fixtures';
import { createStorageServices } from '../../test/services/storage-services';
import { copyStoreContent, replaceStoreContent, writeSnapshotFile } from '../../test/storage-state';
import { openDatabase } from './database';

let services;
let layer;

beforeEach(() => {
  services = createStorageServices();
  layer = storeLayerFixture(services);
});

/** Returns the function that frees the disk again. */
function fillDisk() {
  const spies = [
    failMethod(services.keyValueStore, 'set'),
    failMethod(services.fileStore, 'writeFile'),
  ];
  return () => {
    for (const spy of spies) spy.mockRestore();
  };
}

describe('with an emptied store', () => {
  it('reads recovered pages', () => {
    services.keyValueStore.eraseAll();
    fillDisk();

    expect(readJournal(services).readPageLayers(layer.pageId)).toEqual([layer]);
  });

  it('keeps the app lock on', () => {
    openDatabase(services).settings.writeSettings({ ...DEFAULT_SETTINGS, isAppLockEnabled: true });
    services.keyValueStore.eraseAll();
    fillDisk();

    expect(openDatabase(services).settings.readSettings().isAppLockEnabled).toBe(true);
  });

  it('keeps an edit made once there is space', () => {
    services.keyValueStore.eraseAll();
    const freeDisk = fillDisk();
    const journal = readJournal(services);
    freeDisk();

    journal.updateLayer(layer.id, { note: 'Edited' });

    expect(readJournal(services).readLayerRecords(layer.id).layer.note).toBe('Edited');
  });
});

describe('deletion', () => {
  it('removes the records of a page', () => {
    const freeDisk = fillDisk();

    readJournal(services).deletePage(layer.pageId);
    freeDisk();
    openDatabase(services);

    expect(listRecordKeys(services)).toEqual([]);
  });

  it('removes the snapshot even when no record can be deleted', () => {
    const snapshotPath = writeSnapshotFile(services, layer.id);
    fillDisk();
    failMethod(services.keyValueStore, 'delete');

    expect(() => readJournal(services).deletePage(layer.pageId)).toThrow('no space left');
    expect(services.fileStore.hasFile(snapshotPath)).toBe(false);
  });

  it('removes one layer and keeps the other', () => {
    const topLayer = storeLayerFixture(services, { pageId: layer.pageId });
    fillDisk();

    readJournal(services).deleteLayer(topLayer);

    expect(readJournal(services).readPageLayers(layer.pageId)).toEqual([layer]);
  });

  it('survives a rollback when it has freed space', () => {
    const earlierContent = copyStoreContent(services);
    const freeDisk = fillDisk();
    jest.spyOn(services.fileStore, 'deleteDirectory').mockImplementationOnce(freeDisk);

    readJournal(services).deletePage(layer.pageId);
    replaceStoreContent(services, earlierContent);

    expect(readJournal(services).listLayerEntries()).toEqual([]);
  });

  it('hides a page that a rollback brought back', () => {
    const earlierContent = copyStoreContent(services);
    readJournal(services).deletePage(layer.pageId);
    replaceStoreContent(services, earlierContent);
    fillDisk();
    failMethod(services.keyValueStore, 'delete');

    expect(readJournal(services).listLayerEntries()).toEqual([]);
  });

  it('refuses an edit to a layer whose deletion is unfinished', () => {
    const journal = readJournal(services);
    const deleteSpy = failMethod(services.keyValueStore, 'delete');
    expect(() => journal.deleteLayer(layer)).toThrow('no space left');
    deleteSpy.mockRestore();

    expect(() => journal.updateLayer(layer.id, { note: 'Edited' })).toThrow('is deleted');
  });
});

describe('when only the recovery file cannot be written', () => {
  it('keeps an edit', () => {
    failMethod(services.fileStore, 'writeFile');

    readJournal(services).updateLayer(layer.id, { note: 'Edited' });

    expect(readJournal(services).readLayer(layer.id).note).toBe('Edited');
  });

  it('keeps a changed setting', () => {
    openDatabase(services).settings.writeSettings(DEFAULT_SETTINGS);
    failMethod(services.fileStore, 'writeFile');

    openDatabase(services).settings.writeSettings({ ...DEFAULT_SETTINGS, theme: 'dark' });

    expect(openDatabase(services).settings.readSettings().theme).toBe('dark');
  });

  it('writes the file with the next change to any record', () => {
    const database = openDatabase(services);
    const writeSpy = failMethod(services.fileStore, 'writeFile');
    database.journalWriter.writeLayer({ layer: { ...layer, note: 'Edited' } });
    writeSpy.mockRestore();

    database.settings.writeSettings(DEFAULT_SETTINGS);
    services.keyValueStore.eraseAll();

    expect(readJournal(services).readLayer(layer.id).note).toBe('Edited');
  });
});

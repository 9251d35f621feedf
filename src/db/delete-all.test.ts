import { DEFAULT_SETTINGS } from '@/models/settings';
import { createMemoryFileStore } from '../../dev/services/memory-file-store';
import { failMethod, storeLayerFixture } from '../../test/fixtures';
import { createStorageServices } from '../../test/services/storage-services';
import { readPageDocuments, writeSnapshotFile } from '../../test/storage-state';
import { FAULT_KINDS, injectFaultAtEachWrite } from '../../test/write-faults';
import { openDatabase } from './database';
import { beginSnapshotChange, writePhotoRequest } from './snapshot-files';

const NEW_INSTALLATION = { keys: ['formatVersion'], paths: [] };

function createServices() {
  const files = new Map();
  const services = { ...createStorageServices(), files, fileStore: createMemoryFileStore(files) };
  const layer = storeLayerFixture(services, { createdAt: '2026-06-01T08:00:00.000Z' });
  writeSnapshotFile(services, layer.id);
  const deletedLayer = storeLayerFixture(services);
  const database = openDatabase(services);
  database.journalWriter.deleteLayer(deletedLayer);
  database.settings.writeSettings({ ...DEFAULT_SETTINGS, isAppLockEnabled: true });
  services.fileStore.writeFile('exports/journal.zip', 'archive');
  services.fileStore.writeFile('restore/pages/page.json', 'page');
  beginSnapshotChange(services.fileStore, layer.id);
  writePhotoRequest(services.fileStore, layer.id);
  return services;
}

function listStorageAfterRelaunch(services) {
  openDatabase(services);
  return { keys: services.keyValueStore.listKeys(), paths: Array.from(services.files.keys()) };
}

it('leaves the storage of a new installation', () => {
  const services = createServices();

  openDatabase(services).deleteAll();

  expect(listStorageAfterRelaunch(services)).toEqual(NEW_INSTALLATION);
});

it.each([
  ['keyValueStore', 'eraseAll'],
  ['fileStore', 'clearCache'],
])('calls %s.%s', (serviceName, methodName) => {
  const services = createServices();
  const methodSpy = jest.spyOn(services[serviceName], methodName);

  openDatabase(services).deleteAll();

  expect(methodSpy).toHaveBeenCalledTimes(1);
});

it('deletes everything on a full disk', () => {
  const services = createServices();
  failMethod(services.fileStore, 'writeFile');

  openDatabase(services).deleteAll();

  expect(listStorageAfterRelaunch(services)).toEqual(NEW_INSTALLATION);
});

it('refuses a late write through the same database', () => {
  const services = createServices();
  const [document] = readPageDocuments(services);
  const database = openDatabase(services);

  database.deleteAll();

  expect(() => database.journalWriter.writePageDocument(document)).toThrow('database is closed');
});

it.each(FAULT_KINDS)(
  'deletes everything or nothing after the %s of any write',
  async (faultKind) => {
    const validStates = [listStorageAfterRelaunch(createServices()), NEW_INSTALLATION];

    await injectFaultAtEachWrite(faultKind, {
      createServices,
      runOperation: (services) => openDatabase(services).deleteAll(),
      verifyStorage: (services) =>
        expect(validStates).toContainEqual(listStorageAfterRelaunch(services)),
    });
  },
);

import {
  CUSTOM_FEELING_FIXTURE,
  CUSTOM_PROMPT_FIXTURE,
  createBackupContext,
  exportArchiveBytes,
  readJournalContents,
  restoreArchiveBytes,
  SNAPSHOT_BYTES,
  storeLayerWithSnapshot,
} from '../../../../test/backup-fixtures';
import { readJournal, storeLayerFixture } from '../../../../test/fixtures';
import { createStorageServices } from '../../../../test/services/storage-services';
import { FAULT_KINDS, injectFaultAtEachWrite } from '../../../../test/write-faults';

/** Each call gives the same records and ids. */
function createOriginalPhone() {
  const services = createStorageServices();
  services.clock.getTimestamp = () => '2027-01-01T00:00:00.000Z';
  const editedLayer = storeLayerWithSnapshot(services);
  const draftLayer = storeLayerFixture(services, { draftStep: 'canvas' });
  const deletedLayer = storeLayerWithSnapshot(services);
  return { services, editedLayer, draftLayer, deletedLayer };
}

function createLocalServices() {
  const { services, deletedLayer } = createOriginalPhone();
  readJournal(services).deletePage(deletedLayer.pageId);
  return services;
}

/** The original phone a day later, with one change of each kind that a restore merges. */
function createArchivedServices() {
  const { services, editedLayer, draftLayer } = createOriginalPhone();
  services.clock.getTimestamp = () => '2027-01-02T00:00:00.000Z';
  const { pageId } = storeLayerWithSnapshot(services);
  storeLayerFixture(services, { pageId });

  const { database, journalStore, draftStore, settingsStore } = createBackupContext(services);
  const snapshotPath = `snapshots/${editedLayer.id}/${services.createId()}.jpg`;
  services.fileStore.writeFile(snapshotPath, SNAPSHOT_BYTES);
  journalStore.getState().updateLayer(editedLayer.id, { note: 'Edited', snapshotPath });
  draftStore.getState().openDraft(draftLayer.id);
  draftStore.getState().completeDraft(draftLayer.id);
  database.feelings.writeRecords([CUSTOM_FEELING_FIXTURE]);
  database.prompts.writeRecords([CUSTOM_PROMPT_FIXTURE]);
  settingsStore.getState().updateSettings({ theme: 'light' });
  return services;
}

/** Returns each listed layer with its page, its other records and its snapshot. */
function readWholeLayers(services) {
  const journal = readJournal(services);
  return journal.listLayerEntries().map(({ id, pageId }) => {
    const records = journal.readLayerRecords(id);
    const snapshotPath = records?.layer.snapshotPath;
    const snapshot = snapshotPath && Array.from(services.fileStore.readBytes(snapshotPath));
    return { page: journal.readPage(pageId), records, snapshot };
  });
}

describe.each(FAULT_KINDS)('after a write %s during a restore', (faultKind) => {
  async function injectFaults(verifyStorage) {
    const bytes = await exportArchiveBytes(createArchivedServices());
    await injectFaultAtEachWrite(faultKind, {
      createServices: createLocalServices,
      runOperation: (services) => restoreArchiveBytes(services, bytes),
      verifyStorage: (services) => verifyStorage(services, bytes),
    });
  }

  it('each layer survives whole, in its local or its archived version', async () => {
    const localEntries = readJournal(createLocalServices()).listLayerEntries();
    const versions = [createLocalServices(), createArchivedServices()].flatMap(readWholeLayers);

    await injectFaults((services) => {
      const entries = readJournal(services).listLayerEntries();
      expect(entries).toEqual(expect.arrayContaining(localEntries));
      expect(versions).toEqual(expect.arrayContaining(readWholeLayers(services)));
    });
  });

  it('a second restore completes the journal', async () => {
    const expectedContents = readJournalContents(createArchivedServices());

    await injectFaults(async (services, bytes) => {
      await restoreArchiveBytes(services, bytes);
      expect(readJournalContents(services)).toEqual(expectedContents);
    });
  });
});

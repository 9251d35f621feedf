import { createStores } from '@/store/create-stores';
import { createMemoryFileStore } from '../../dev/services/memory-file-store';
import { CHECK_IN_FIXTURE, readJournal, storeLayerFixture } from '../../test/fixtures';
import { createMemoryKeyValueStore } from '../../test/services/memory-key-value-store';
import { createStorageServices, formatTestId } from '../../test/services/storage-services';
import { readPageDocuments, writeSnapshotFile } from '../../test/storage-state';
import { FAULT_KINDS, injectFaultAtEachWrite } from '../../test/write-faults';

const TIMESTAMP = '2026-06-01T08:00:00.000Z';
const NEW_LAYER_ID = formatTestId(100);

const initialRecords = new Map();
const initialFiles = new Map();
let layer;
let draft;

function createServices(records, files) {
  return {
    ...createStorageServices(),
    keyValueStore: createMemoryKeyValueStore(records),
    fileStore: createMemoryFileStore(files),
    clock: { getTimestamp: () => TIMESTAMP, getUtcOffsetMinutes: () => 0 },
  };
}

// A page with two complete layers and their snapshots, and a page with only a draft.
beforeAll(() => {
  const services = createServices(initialRecords, initialFiles);
  layer = storeLayerFixture(services);
  const topLayer = storeLayerFixture(services, { pageId: layer.pageId });
  draft = storeLayerFixture(services, { draftStep: 'reflection' });
  for (const { id } of [layer, topLayer]) {
    readJournal(services).updateLayer(id, { snapshotPath: writeSnapshotFile(services, id) });
  }
});

function copyInitialJournal() {
  const services = createServices(new Map(initialRecords), new Map(initialFiles));
  return { ...services, createId: () => NEW_LAYER_ID };
}

function openStores(services) {
  const { draftStore, journalStore } = createStores(services);
  return { drafts: draftStore.getState(), journal: journalStore.getState() };
}

/** Each operation calls `onStep` at every intermediate state in which it may stop. */
const OPERATIONS = {
  save({ drafts }) {
    drafts.openDraft(draft.id);
    drafts.completeDraft(draft.id, { reflection: 'Lighter' });
  },
  'edit layer': ({ journal }) => journal.updateLayer(layer.id, { note: 'Edited' }),
  'edit title': ({ journal }) => journal.updatePageTitle(journal.readPage(layer.pageId), 'Rain'),
  'add layer'({ drafts, journal }, onStep) {
    const layerId = drafts.createDraft(CHECK_IN_FIXTURE, journal.readPage(layer.pageId));
    onStep?.();
    drafts.completeDraft(layerId);
  },
  'delete layer': ({ journal }) => journal.deleteLayer(layer),
  'delete page': ({ journal }) => journal.deletePage(layer.pageId),
  'discard draft': ({ journal }) => journal.deleteLayer(draft),
};

function readState(services) {
  return {
    pages: readPageDocuments(services),
    layerEntries: readJournal(services).listLayerEntries(),
    snapshotDirectories: services.fileStore.listDirectory('snapshots'),
  };
}

function listValidStates(runOperation) {
  const services = copyInitialJournal();
  const states = [readState(services)];
  runOperation(openStores(services), () => states.push(readState(services)));
  return [...states, readState(services)];
}

function listCompleteLayers(services) {
  return readPageDocuments(services).flatMap(({ page, layers }) =>
    layers
      .filter((records) => records.layer.status === 'complete')
      .map((records) => ({ page, ...records })),
  );
}

describe.each(FAULT_KINDS)('after the %s of any write', (faultKind) => {
  describe.each(Object.entries(OPERATIONS))('of %s', (_name, runOperation) => {
    function verifyEachFault(verifyStorage) {
      return injectFaultAtEachWrite(faultKind, {
        createServices: copyInitialJournal,
        runOperation: (services) => runOperation(openStores(services)),
        verifyStorage,
      });
    }

    it('a relaunch finds the journal as it was before or after', async () => {
      const validStates = listValidStates(runOperation);

      await verifyEachFault((services) => expect(validStates).toContainEqual(readState(services)));
    });

    it('a relaunch brings the recovery files up to date', async () => {
      await verifyEachFault((services) => {
        const expectedLayers = listCompleteLayers(services);
        services.keyValueStore.eraseAll();

        expect(listCompleteLayers(services)).toEqual(expectedLayers);
      });
    });

    it('a relaunch lists no directory', async () => {
      await verifyEachFault((services) => {
        const listSpy = jest.spyOn(services.fileStore, 'listDirectory');
        readJournal(services);

        expect(listSpy).not.toHaveBeenCalled();
      });
    });
  });
});

import { createStores } from '@/store/create-stores';
import {
  CHECK_IN_FIXTURE,
  makeRecordUnrecoverable,
  readJournal,
  storeLayerFixture,
} from '../../../test/fixtures';
import { createStorageServices } from '../../../test/services/storage-services';
import {
  copyStoreContent,
  readPageDocuments,
  renameKey,
  replaceStoreContent,
  writeSnapshotFile,
} from '../../../test/storage-state';
import { FAULT_KINDS, injectFaultAtEachWrite, interceptWrites } from '../../../test/write-faults';
import { openDatabase } from '../database';
import { NewerFormatError } from '../format-version';
import { getEventsKey, getGeometryKey, getGuideParamsKey, getLayerKey, getPageKey } from '../keys';
import { getPageFilePath } from '../paths';

let services;
let layer;

beforeEach(() => {
  services = createStorageServices();
  layer = storeLayerFixture(services, { createdAt: '2026-06-01T08:00:00.000Z', note: 'Rain 🌧️' });
});

describe('at launch', () => {
  it('recovers a page into an emptied store', () => {
    services.keyValueStore.eraseAll();

    expect(readJournal(services).readLayer(layer.id).note).toBe('Rain 🌧️');
  });

  it('recovers a rolled-back edit that was made with the clock set back', () => {
    const earlierContent = copyStoreContent(services);
    services.clock.getTimestamp = () => '2020-01-01T00:00:00.000Z';
    readJournal(services).updateLayer(layer.id, { note: 'Edited' });

    replaceStoreContent(services, earlierContent);

    expect(readJournal(services).readLayer(layer.id).note).toBe('Edited');
  });

  it('deletes a page that a rollback brought back', () => {
    const earlierContent = copyStoreContent(services);
    readJournal(services).deletePage(layer.pageId);

    replaceStoreContent(services, earlierContent);

    expect(readJournal(services).listLayerEntries()).toEqual([]);
  });

  it('recovers a dropped layer key', () => {
    services.keyValueStore.delete(getLayerKey(layer));

    expect(readJournal(services).readPageLayers(layer.pageId)).toEqual([layer]);
  });

  it('keeps a stored page whose recovery file is invalid', () => {
    services.fileStore.writeFile(getPageFilePath(layer.pageId), '{"page":');
    services.keyValueStore.delete('revision');

    expect(readJournal(services).readPageLayers(layer.pageId)).toEqual([layer]);
  });

  it('keeps the photo of a draft that the store lost', () => {
    const draft = storeLayerFixture(services, { draftStep: 'reflection' });
    const snapshotPath = writeSnapshotFile(services, draft.id);
    services.keyValueStore.eraseAll();

    openDatabase(services);

    expect(services.fileStore.hasFile(snapshotPath)).toBe(true);
  });

  it('refuses recovery files with a newer format version', () => {
    services.keyValueStore.eraseAll();
    services.fileStore.writeFile('recovery/revision.json', '{"formatVersion":2,"revision":9}');

    expect(() => openDatabase(services)).toThrow(NewerFormatError);
  });

  it('reads no page file when the store is intact', () => {
    const readSpy = jest.spyOn(services.fileStore, 'readText');

    openDatabase(services);

    expect(readSpy.mock.calls).toEqual([['recovery/revision.json']]);
  });

  it('writes nothing once the store is recovered', () => {
    services.keyValueStore.eraseAll();
    openDatabase(services);
    const onWrite = jest.fn();

    openDatabase(interceptWrites(services, onWrite));

    expect(onWrite).not.toHaveBeenCalled();
  });
});

it.each(FAULT_KINDS)('repeats a recovery after the %s of any write', async (faultKind) => {
  function createRolledBackServices() {
    const newServices = createStorageServices();
    const deletedLayer = storeLayerFixture(newServices, { note: 'Deleted' });
    const earlierContent = copyStoreContent(newServices);
    storeLayerFixture(newServices, { note: 'Added' });
    readJournal(newServices).deleteLayer(deletedLayer);
    replaceStoreContent(newServices, earlierContent);
    return newServices;
  }

  await injectFaultAtEachWrite(faultKind, {
    createServices: createRolledBackServices,
    runOperation: openDatabase,
    verifyStorage(relaunchedServices) {
      const documents = readPageDocuments(relaunchedServices);

      expect(documents.map(({ layers }) => layers[0].layer.note)).toEqual(['Added']);
    },
  });
});

describe('with an emptied store and an I/O error in one page file', () => {
  let otherLayer;
  let readSpy;

  beforeEach(() => {
    otherLayer = storeLayerFixture(services);
    services.keyValueStore.eraseAll();
    const { readText } = services.fileStore;
    readSpy = jest.spyOn(services.fileStore, 'readText').mockImplementation((path) => {
      if (path === getPageFilePath(layer.pageId)) throw new Error('input/output error');
      return readText(path);
    });
  });

  it('recovers the other pages', () => {
    expect(readJournal(services).readLayer(otherLayer.id)).toEqual(otherLayer);
  });

  it('recovers that page at a later launch', () => {
    openDatabase(services);
    readSpy.mockRestore();

    expect(readJournal(services).readLayer(layer.id)).toEqual(layer);
  });
});

describe('on read', () => {
  it.each([
    ['page', () => getPageKey(layer.pageId)],
    ['layer', () => getLayerKey(layer)],
    ['guide', () => getGuideParamsKey(layer.id)],
    ['geometry', () => getGeometryKey(layer.id)],
    ['events', () => getEventsKey(layer.id)],
  ])('rewrites an invalid %s record', (_name, getKey) => {
    const expectedJson = services.keyValueStore.get(getKey());
    services.keyValueStore.set(getKey(), '{"id":');

    readPageDocuments(services);

    expect(services.keyValueStore.get(getKey())).toBe(expectedJson);
  });

  it('notifies no listener', () => {
    services.keyValueStore.set(getLayerKey(layer), '{"id":');
    const { journalStore } = createStores(services);

    journalStore.getState().readLayer(layer.id);

    expect(journalStore.getState().revision).toBe(0);
  });

  it('returns the same recovered object each time', () => {
    services.keyValueStore.set(getLayerKey(layer), '{"id":');
    const journal = readJournal(services);

    expect(journal.readLayer(layer.id)).toBe(journal.readLayer(layer.id));
  });

  it('leaves an unrecoverable record untouched', () => {
    makeRecordUnrecoverable(services, getLayerKey(layer));

    readPageDocuments(services);

    expect(services.keyValueStore.get(getLayerKey(layer))).toBe('{"id":');
  });

  it('keeps a layer with an invalid record in the file when its page changes', () => {
    services.keyValueStore.set(getEventsKey(layer.id), '[[');

    storeLayerFixture(services, { pageId: layer.pageId });
    services.keyValueStore.eraseAll();

    expect(readJournal(services).readPageLayers(layer.pageId)).toHaveLength(2);
  });
});

it.each([
  ['an invalid date', '2026-06', '2026-96'],
  ['another date', '2026-06', '2026-05'],
  ['an invalid offset', '/0/', '/x/'],
  ['a missing separator', 'Z/', 'Z'],
  ['another page id', '/00000001', '/0000000f'],
  ['another layer id', '/00000002', '/0000000f'],
])('repairs a layer key with %s', (_name, text, corruptText) => {
  const key = getLayerKey(layer);
  renameKey(services, key, key.replace(text, corruptText));

  const journal = readJournal(services);
  journal.readLayer(journal.listLayerEntries()[0].id);

  expect(readJournal(services).listLayerEntries().map(getLayerKey)).toEqual([key]);
});

it('writes no file for a draft', () => {
  const drafts = createStores(services).draftStore.getState();
  const writeSpy = jest.spyOn(services.fileStore, 'writeFile');

  const layerId = drafts.createDraft(
    CHECK_IN_FIXTURE,
    readJournal(services).readPage(layer.pageId),
  );
  drafts.updateDraft(layerId, { layer: { draftStep: 'canvas' } });

  expect(writeSpy).not.toHaveBeenCalled();
});

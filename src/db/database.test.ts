import { failMethod, listRecordKeys, readJournal, storeLayerFixture } from '../../test/fixtures';
import { createStorageServices } from '../../test/services/storage-services';
import { openDatabase } from './database';
import { NewerFormatError } from './format-version';
import { getLayerKey } from './keys';

let services;
let layer;

beforeEach(() => {
  services = createStorageServices();
  layer = storeLayerFixture(services, { createdAt: '2026-06-01T08:00:00.000Z' });
});

it('lists layers newest first', () => {
  storeLayerFixture(services, { createdAt: '2027-01-01T08:00:00.000Z' });
  storeLayerFixture(services, { createdAt: '2025-01-01T08:00:00.000Z' });

  const entries = readJournal(services).listLayerEntries();

  expect(entries.map((entry) => entry.createdAt.slice(0, 4))).toEqual(['2027', '2026', '2025']);
});

it('refuses a store with a newer format version', () => {
  services.keyValueStore.set('formatVersion', '2');

  expect(() => openDatabase(services)).toThrow(NewerFormatError);
});

it('refuses to write a record that could not be read back', () => {
  expect(() => readJournal(services).updateLayer(layer.id, { intensityBefore: 6 })).toThrow(
    'intensityBefore',
  );
});

describe('with an invalid draft record', () => {
  let invalidKey;

  beforeEach(() => {
    const draft = storeLayerFixture(services, { pageId: layer.pageId, draftStep: 'canvas' });
    invalidKey = getLayerKey(draft);
    services.keyValueStore.set(invalidKey, '{"id":');
  });

  it('reads the other layers', () => {
    expect(readJournal(services).readPageLayers(layer.pageId)).toEqual([layer]);
  });

  it('leaves the record untouched', () => {
    readJournal(services).readPageLayers(layer.pageId);

    expect(services.keyValueStore.get(invalidKey)).toBe('{"id":');
  });
});

describe('deletion', () => {
  it('removes every record of a page', () => {
    storeLayerFixture(services, { pageId: layer.pageId });

    readJournal(services).deletePage(layer.pageId);

    expect(listRecordKeys(services)).toEqual([]);
  });

  it('removes the files of a layer', () => {
    services.fileStore.writeFile(`snapshots/${layer.id}/photo.jpg`, 'content');

    readJournal(services).deleteLayer(layer);

    expect(services.fileStore.listDirectory('snapshots')).toEqual([]);
  });

  it('removes the page with its only layer', () => {
    readJournal(services).deleteLayer(layer);

    expect(readJournal(services).readPage(layer.pageId)).toBeNull();
  });

  it('keeps the page while another layer remains', () => {
    storeLayerFixture(services, { pageId: layer.pageId });

    readJournal(services).deleteLayer(layer);

    expect(readJournal(services).readPage(layer.pageId).id).toBe(layer.pageId);
  });

  it('finishes an interrupted deletion at the next launch', () => {
    const deleteSpy = failMethod(services.keyValueStore, 'delete');
    expect(() => readJournal(services).deletePage(layer.pageId)).toThrow();
    deleteSpy.mockRestore();

    openDatabase(services);

    expect(listRecordKeys(services)).toEqual([]);
  });
});

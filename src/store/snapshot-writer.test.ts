import { strToU8 } from 'fflate';
import { getLayerKey } from '@/db/keys';
import { beginSnapshotChange, writeSnapshotFiles } from '@/db/snapshot-files';
import { failMethod, readJournal, storeLayerFixture } from '../../test/fixtures';
import { createStorageServices } from '../../test/services/storage-services';
import { createStores } from './create-stores';
import { createSnapshotWriter } from './snapshot-writer';

const OLD_IMAGES = { snapshot: strToU8('old'), thumbnail: strToU8('old thumbnail') };
const NEW_IMAGES = { snapshot: strToU8('new'), thumbnail: strToU8('new thumbnail') };

let services;
let stores;
let writer;
let layer;

function openStores() {
  stores = createStores(services);
  writer = createSnapshotWriter(services, stores);
}

function storeLayerWithSnapshot(fields) {
  services = createStorageServices();
  layer = storeLayerFixture(services, fields);
  openStores();
  stores.draftStore.getState().openDraft(layer.id);
  writer.setSnapshot(layer.id, OLD_IMAGES);
}

function readLayerFiles() {
  const directory = `snapshots/${layer.id}`;
  const { listDirectory, readText } = services.fileStore;
  return listDirectory(directory).map((fileName) => readText(`${directory}/${fileName}`));
}

function readStoredSnapshot() {
  return services.fileStore.readText(readJournal(services).readLayer(layer.id).snapshotPath);
}

describe.each([
  ['complete layer', {}],
  ['draft', { draftStep: 'reflection' }],
])('for a %s', (_name, fields) => {
  beforeEach(() => storeLayerWithSnapshot(fields));

  it('references the new snapshot after a retake', () => {
    writer.setSnapshot(layer.id, NEW_IMAGES);

    expect(readStoredSnapshot()).toBe('new');
  });

  it('deletes the previous files after a retake', () => {
    writer.setSnapshot(layer.id, NEW_IMAGES);

    expect(readLayerFiles()).toEqual(['new', 'new thumbnail']);
  });

  it('has no path after a removal', () => {
    writer.setSnapshot(layer.id, null);

    expect(readJournal(services).readLayer(layer.id).snapshotPath).toBeUndefined();
  });

  it('has only the previous files when the disk fills between two files', () => {
    const { writeFile } = services.fileStore;
    jest.spyOn(services.fileStore, 'writeFile').mockImplementation((path, content) => {
      if (content === NEW_IMAGES.thumbnail) throw new Error('no space left on device');
      writeFile(path, content);
    });

    expect(() => writer.setSnapshot(layer.id, NEW_IMAGES)).toThrow('no space');
    expect(readLayerFiles()).toEqual(['old', 'old thumbnail']);
  });
});

it("preserves a complete layer's snapshot when its record cannot be written", () => {
  storeLayerWithSnapshot();
  failMethod(services.keyValueStore, 'set');

  expect(() => writer.setSnapshot(layer.id, NEW_IMAGES)).toThrow('no space');
  expect(readLayerFiles()).toEqual(['old', 'old thumbnail']);
});

it("preserves both snapshots while a draft's record cannot be written", () => {
  storeLayerWithSnapshot({ draftStep: 'reflection' });
  failMethod(services.keyValueStore, 'set');

  writer.setSnapshot(layer.id, NEW_IMAGES);

  expect(readLayerFiles()).toEqual(['old', 'old thumbnail', 'new', 'new thumbnail']);
});

it('deletes the previous files later when their deletion fails', () => {
  storeLayerWithSnapshot();
  const failure = failMethod(services.fileStore, 'deleteFile');
  writer.setSnapshot(layer.id, NEW_IMAGES);
  failure.mockRestore();

  writer.deleteUnreferencedFiles();

  expect(readLayerFiles()).toEqual(['new', 'new thumbnail']);
});

describe('after the app is killed between the files and the record', () => {
  beforeEach(() => {
    storeLayerWithSnapshot({ draftStep: 'reflection' });
    beginSnapshotChange(services.fileStore, layer.id);
    writeSnapshotFiles(services, layer.id, NEW_IMAGES);
  });

  it('deletes the unreferenced files', () => {
    openStores();

    writer.deleteUnreferencedFiles();

    expect(readLayerFiles()).toEqual(['old', 'old thumbnail']);
  });

  it('deletes nothing when the record is missing', () => {
    services.keyValueStore.delete(getLayerKey(layer));
    openStores();

    writer.deleteUnreferencedFiles();

    expect(readLayerFiles()).toHaveLength(4);
  });

  it('deletes nothing when the record is unreadable', () => {
    services.keyValueStore.set(getLayerKey(layer), '{');
    openStores();

    writer.deleteUnreferencedFiles();

    expect(readLayerFiles()).toHaveLength(4);
  });
});

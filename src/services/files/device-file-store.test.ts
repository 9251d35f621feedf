import { Directory, File, Paths } from 'expo-file-system';
import {
  listNativeFiles,
  resetFileSystem,
  writeNativeFile,
} from '../../../test/services/native-file-system';
import { createDeviceFileStore } from './device-file-store';

let fileStore;

beforeEach(() => {
  jest.restoreAllMocks();
  resetFileSystem();
  fileStore = createDeviceFileStore();
});

function mockWriteBytes(writeBytes) {
  jest.spyOn(File.prototype, 'open').mockReturnValue({ writeBytes, close() {} });
}

function throwDiskFull() {
  throw new Error('No space left on device');
}

describe('writing', () => {
  it('stores text in any script, in directories that it creates', () => {
    fileStore.writeFile('pages/2027/a b#1.json', 'ñ 雨 🌧️');

    expect(fileStore.readText('pages/2027/a b#1.json')).toBe('ñ 雨 🌧️');
  });

  it('leaves only the new version after an overwrite', () => {
    fileStore.writeFile('pages/a.json', 'a longer version');
    fileStore.writeFile('pages/a.json', 'new');

    expect(fileStore.readText('pages/a.json')).toBe('new');
    expect(listNativeFiles(Paths.document)).toEqual(['pages/a.json']);
  });

  it('leaves only the previous version when the disk is full', () => {
    fileStore.writeFile('a.json', 'old');
    mockWriteBytes(throwDiskFull);

    expect(() => fileStore.writeFile('a.json', 'new')).toThrow('No space left on device');
    expect(fileStore.readText('a.json')).toBe('old');
    expect(listNativeFiles(Paths.document)).toEqual(['a.json']);
  });

  it('rejects a file that is shorter than the bytes written', () => {
    mockWriteBytes(() => {});

    expect(() => fileStore.writeFile('a.json', 'new')).toThrow('expected 3 bytes, wrote 0');
    expect(listNativeFiles(Paths.document)).toEqual([]);
  });

  it('creates the target only on commit', () => {
    fileStore.openWriter('a.zip').appendBytes(Uint8Array.of(1));

    expect(fileStore.hasFile('a.zip')).toBe(false);
  });

  it('joins the chunks of a writer across another write', () => {
    const writer = fileStore.openWriter('a.zip');
    writer.appendBytes(Uint8Array.of(1, 2));
    fileStore.writeFile('b.json', 'other');
    writer.appendBytes(Uint8Array.of(3));
    writer.commit();

    expect([...fileStore.readBytes('a.zip')]).toEqual([1, 2, 3]);
  });

  it('leaves no file after an abort', () => {
    fileStore.openWriter('a.zip').abort();

    expect(listNativeFiles(Paths.document)).toEqual([]);
  });

  it('ignores an abort after a commit', () => {
    const writer = fileStore.openWriter('a.zip');
    writer.commit();
    writer.abort();

    expect(fileStore.hasFile('a.zip')).toBe(true);
  });

  it('refuses to commit after a failed append', () => {
    mockWriteBytes(throwDiskFull);
    const writer = fileStore.openWriter('a.zip');
    expect(() => writer.appendBytes(Uint8Array.of(1))).toThrow();

    expect(writer.commit).toThrow('commit was called on a closed writer');
  });

  it('deletes an unfinished write at the next launch', () => {
    fileStore.openWriter('a.zip').appendBytes(Uint8Array.of(1));

    createDeviceFileStore().listDirectory('deletions');

    expect(listNativeFiles(Paths.document)).toEqual([]);
  });
});

describe('reading', () => {
  it('reads from an offset up to the end of the file', () => {
    fileStore.writeFile('a.zip', Uint8Array.of(1, 2, 3, 4));

    expect([...fileStore.openReader('a.zip').readBytes(2, 10)]).toEqual([3, 4]);
  });

  it('refuses to read from a closed reader', () => {
    fileStore.writeFile('a.zip', 'archive');
    const reader = fileStore.openReader('a.zip');
    reader.close();

    expect(() => reader.readBytes(0, 1)).toThrow('reader of a.zip is closed');
  });

  it('lists the names of files and subdirectories', () => {
    fileStore.writeFile('snapshots/a/photo.jpg', '');
    fileStore.writeFile('snapshots/b.jpg', '');

    expect(fileStore.listDirectory('snapshots').sort()).toEqual(['a', 'b.jpg']);
  });

  it('lists nothing for a missing directory', () => {
    expect(fileStore.listDirectory('snapshots')).toEqual([]);
  });
});

describe('deleting', () => {
  it.each(['deleteFile', 'deleteDirectory'])('%s ignores a missing path', (methodName) => {
    expect(() => fileStore[methodName]('missing')).not.toThrow();
  });

  it.each(['', '.', '/etc', 'snapshots/', 'snapshots/../mmkv'])('rejects the path "%s"', (path) => {
    expect(() => fileStore.deleteDirectory(path)).toThrow(RangeError);
  });

  it('empties the cache', () => {
    writeNativeFile(Paths.cache, 'ImagePicker/photo.jpg');
    writeNativeFile(Paths.cache, 'image_manager_disk_cache/photo.0');

    fileStore.clearCache();

    expect(listNativeFiles(Paths.cache)).toEqual([]);
  });

  it('skips a cache directory that the system protects', () => {
    writeNativeFile(Paths.cache, 'com.apple.metal/shaders');
    jest.spyOn(Directory.prototype, 'delete').mockImplementation(throwDiskFull);

    expect(fileStore.clearCache).not.toThrow();
  });

  it('throws when cached photos cannot be deleted', () => {
    writeNativeFile(Paths.cache, 'ImagePicker/photo.jpg');
    jest.spyOn(Directory.prototype, 'delete').mockImplementation(throwDiskFull);

    expect(fileStore.clearCache).toThrow('No space left on device');
  });
});

import { strFromU8, strToU8 } from 'fflate';
import { assertRelativePath, type FileReader, type FileStore } from '@/services/file-store';
import { createDirectoryIndex } from './directory-index';
import type { StorageMap } from './persistent-map';

function concatenateBytes(chunks: Uint8Array[]): Uint8Array {
  const bytes = new Uint8Array(chunks.reduce((byteCount, chunk) => byteCount + chunk.length, 0));
  let offset = 0;
  for (const chunk of chunks) {
    bytes.set(chunk, offset);
    offset += chunk.length;
  }
  return bytes;
}

export function createMemoryFileReader(bytes: Uint8Array): FileReader {
  return {
    byteCount: bytes.length,
    readBytes: (offset, length) => bytes.slice(offset, offset + length),
    close() {},
  };
}

/** A file store over `files`, which maps each path to its content. */
export function createMemoryFileStore(files: StorageMap<Uint8Array> = new Map()): FileStore {
  const directoryIndex = createDirectoryIndex(files.keys());

  function setFile(path: string, bytes: Uint8Array): void {
    assertRelativePath(path);
    files.set(path, bytes);
    directoryIndex.addPath(path);
  }

  function deleteFile(path: string): void {
    if (!files.has(path)) return;
    files.delete(path);
    directoryIndex.removePath(path);
  }

  function listDirectory(path: string): string[] {
    assertRelativePath(path);
    return directoryIndex.listNames(path);
  }

  function deleteDirectory(path: string): void {
    for (const name of listDirectory(path)) {
      deleteFile(`${path}/${name}`);
      deleteDirectory(`${path}/${name}`);
    }
  }

  const fileStore: FileStore = {
    hasFile: (path) => files.has(path),
    readText: (path) => strFromU8(fileStore.readBytes(path)),
    readBytes(path) {
      const bytes = files.get(path);
      if (!bytes) throw new Error(`path ${path} does not exist`);
      return bytes;
    },
    writeFile: (path, content) =>
      setFile(path, typeof content === 'string' ? strToU8(content) : content),
    openReader: (path) => createMemoryFileReader(fileStore.readBytes(path)),
    openWriter(path) {
      const chunks: Uint8Array[] = [];
      return {
        appendBytes: (bytes) => chunks.push(bytes.slice()),
        commit: () => fileStore.writeFile(path, concatenateBytes(chunks)),
        abort() {},
      };
    },
    moveFile(sourcePath, targetPath) {
      setFile(targetPath, fileStore.readBytes(sourcePath));
      deleteFile(sourcePath);
    },
    deleteFile,
    deleteDirectory,
    listDirectory,
    getUri: (path) => `file:///documents/${path}`,
    getFreeByteCount: () => Number.MAX_SAFE_INTEGER,
    clearCache() {},
  };
  return fileStore;
}

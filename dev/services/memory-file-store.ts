import { strFromU8, strToU8 } from 'fflate';
import { assertRelativePath, type FileReader, type FileStore } from '@/services/file-store';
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
  function listDescendantPaths(directoryPath: string): string[] {
    assertRelativePath(directoryPath);
    return Array.from(files.keys()).filter((path) => path.startsWith(`${directoryPath}/`));
  }

  const fileStore: FileStore = {
    hasFile: (path) => files.has(path),
    readText: (path) => strFromU8(fileStore.readBytes(path)),
    readBytes(path) {
      const bytes = files.get(path);
      if (!bytes) throw new Error(`path ${path} does not exist`);
      return bytes;
    },
    writeFile(path, content) {
      assertRelativePath(path);
      files.set(path, typeof content === 'string' ? strToU8(content) : content);
    },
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
      assertRelativePath(targetPath);
      files.set(targetPath, fileStore.readBytes(sourcePath));
      files.delete(sourcePath);
    },
    deleteFile: (path) => files.delete(path),
    deleteDirectory: (path) => listDescendantPaths(path).forEach(fileStore.deleteFile),
    listDirectory(directoryPath) {
      const names = listDescendantPaths(directoryPath).map(
        (path) => path.slice(directoryPath.length + 1).split('/')[0],
      );
      return Array.from(new Set(names));
    },
    getUri: (path) => `file:///documents/${path}`,
    getFreeByteCount: () => Number.MAX_SAFE_INTEGER,
    clearCache() {},
  };
  return fileStore;
}

import { Directory, File, Paths } from 'expo-file-system';
import { assertRelativePath, type FileStore, type FileWriter } from '../file-store';
import { clearCache } from './cache';
import { deleteIfExists, listEntries } from './directories';
import { openFileReader } from './file-reader';
import { openFileWriter } from './file-writer';
import { finishReplacements, replaceFile } from './replace-file';

/** Beside the target files, because the system can purge the cache during a write. */
const TEMPORARY_DIRECTORY = '.temporary';

export function createDeviceFileStore(): FileStore {
  let hasStaleTemporaryFiles = true;
  let hasUnfinishedReplacement = true;
  let writerCount = 0;

  /** Validates `path`, and first repairs what an earlier launch or a failed move left behind. */
  function prepareAccess(path: string): void {
    assertRelativePath(path);
    if (hasStaleTemporaryFiles) deleteIfExists(new Directory(Paths.document, TEMPORARY_DIRECTORY));
    hasStaleTemporaryFiles = false;
    if (hasUnfinishedReplacement) finishReplacements();
    hasUnfinishedReplacement = false;
  }

  function resolveFile(path: string): File {
    prepareAccess(path);
    return new File(Paths.document, path);
  }

  function resolveDirectory(path: string): Directory {
    prepareAccess(path);
    return new Directory(Paths.document, path);
  }

  function moveFile(sourcePath: string, targetPath: string): void {
    prepareAccess(sourcePath);
    prepareAccess(targetPath);
    hasUnfinishedReplacement = true;
    replaceFile(sourcePath, targetPath);
    hasUnfinishedReplacement = false;
  }

  function openWriter(path: string): FileWriter {
    prepareAccess(path);
    writerCount += 1;
    const temporaryPath = `${TEMPORARY_DIRECTORY}/${writerCount}`;
    return openFileWriter(resolveFile(temporaryPath), () => moveFile(temporaryPath, path));
  }

  return {
    hasFile: (path) => resolveFile(path).exists,
    // `textSync` throws on invalid UTF-8 on iOS, which would hide a damaged file from validation.
    readText: (path) => new TextDecoder().decode(resolveFile(path).bytesSync()),
    readBytes: (path) => resolveFile(path).bytesSync(),
    writeFile(path, content) {
      const writer = openWriter(path);
      writer.appendBytes(typeof content === 'string' ? new TextEncoder().encode(content) : content);
      writer.commit();
    },
    openReader: (path) => openFileReader(resolveFile(path)),
    openWriter,
    moveFile,
    deleteFile: (path) => deleteIfExists(resolveFile(path)),
    deleteDirectory: (path) => deleteIfExists(resolveDirectory(path)),
    listDirectory: (path) => listEntries(resolveDirectory(path)).map((entry) => entry.name),
    getUri: (path) => resolveFile(path).uri,
    getFreeByteCount: () => Paths.availableDiskSpace,
    clearCache,
  };
}

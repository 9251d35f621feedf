import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import { Platform } from 'react-native';
import type { FileReader } from './file-store';
import { deleteCacheDirectory, getCacheDirectory } from './files/cache';
import { ensureDirectory } from './files/directories';
import { openFileReader } from './files/file-reader';

/** `reader` reads a temporary copy, which `reader.close()` deletes. */
type ArchiveResult =
  { status: 'picked'; fileName: string; reader: FileReader } | { status: 'cancelled' };

export type FilePicker = {
  /** Rejects when the file cannot be read or copied. Close one archive before picking another. */
  pickArchive(): Promise<ArchiveResult>;
  /** Deletes the copy that remains when the app is killed while an archive is open. */
  deleteCachedArchive(): void;
};

/** Android's document providers label a ZIP file with any of these. */
const ARCHIVE_MIME_TYPES = [
  'application/zip',
  'application/x-zip',
  'application/x-zip-compressed',
  'application/octet-stream',
];

function deleteCachedArchive(): void {
  deleteCacheDirectory('DocumentPicker');
}

async function openCachedArchive(source: File): Promise<FileReader> {
  const cachedFile = new File(getCacheDirectory('DocumentPicker'), 'archive.zip');
  ensureDirectory(cachedFile.parentDirectory);
  // iOS returns a copy in the app's inbox. Android returns the user's own document.
  await (Platform.OS === 'ios' ? source.move(cachedFile) : source.copy(cachedFile));
  const reader = openFileReader(cachedFile);

  return {
    ...reader,
    close() {
      reader.close();
      deleteCachedArchive();
    },
  };
}

export const deviceFilePicker: FilePicker = {
  deleteCachedArchive,
  async pickArchive() {
    deleteCachedArchive();
    // The picker's own copying blocks the main thread, and on iOS leaves the inbox copy behind.
    const result = await getDocumentAsync({
      type: ARCHIVE_MIME_TYPES,
      copyToCacheDirectory: false,
    });
    if (result.canceled) return { status: 'cancelled' };

    const { name, uri } = result.assets[0];
    try {
      return { status: 'picked', fileName: name, reader: await openCachedArchive(new File(uri)) };
    } catch (error) {
      deleteCachedArchive();
      throw error;
    }
  },
};

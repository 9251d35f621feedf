import { Directory, Paths } from 'expo-file-system';
import { deleteIfExists, listEntries } from './directories';

/** The cache directories that receive copies of the user's photos, archives and guides. */
const USER_CONTENT_DIRECTORY_NAMES = [
  'ImagePicker',
  'ImageManipulator',
  'DocumentPicker',
  'Print',
] as const;
type CacheDirectoryName = (typeof USER_CONTENT_DIRECTORY_NAMES)[number];

export function getCacheDirectory(name: CacheDirectoryName): Directory {
  return new Directory(Paths.cache, name);
}

export function deleteCacheDirectory(name: CacheDirectoryName): void {
  deleteIfExists(getCacheDirectory(name));
}

export function clearCache(): void {
  for (const name of USER_CONTENT_DIRECTORY_NAMES) deleteCacheDirectory(name);

  for (const entry of listEntries(Paths.cache)) {
    try {
      entry.delete();
    } catch {
      // The operating system stores entries of its own here, and may refuse their deletion.
    }
  }
}

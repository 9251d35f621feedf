import { Directory, File, Paths } from 'expo-file-system';

// jest-expo backs expo-file-system with the library's own in-memory native module.

export function resetFileSystem() {
  for (const entry of [...Paths.document.list(), ...Paths.cache.list()]) entry.delete();
}

export function writeNativeFile(directory, path, content = '') {
  const file = new File(directory, path);
  file.create({ intermediates: true });
  file.write(content);
  return file;
}

/** Returns the relative path of every file under `directory`. */
export function listNativeFiles(directory) {
  return directory
    .list()
    .flatMap((entry) =>
      entry instanceof Directory
        ? listNativeFiles(entry).map((path) => `${entry.name}/${path}`)
        : [entry.name],
    );
}

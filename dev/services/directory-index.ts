function splitPath(path: string) {
  const segments = path.split('/');
  return { directory: segments.slice(0, -1).join('/'), name: segments[segments.length - 1] };
}

/** Lists a directory without a scan of every path. A directory exists while it has an entry. */
export function createDirectoryIndex(filePaths: Iterable<string>) {
  const namesByDirectory = new Map<string, Set<string>>();

  function listNames(directory: string): string[] {
    return Array.from(namesByDirectory.get(directory) ?? []);
  }

  function addPath(path: string): void {
    const { directory, name } = splitPath(path);
    const names = namesByDirectory.get(directory) ?? new Set();
    namesByDirectory.set(directory, names.add(name));
    if (directory !== '') addPath(directory);
  }

  function removePath(path: string): void {
    const { directory, name } = splitPath(path);
    const names = namesByDirectory.get(directory);
    names?.delete(name);
    if (directory === '' || names?.size !== 0) return;
    namesByDirectory.delete(directory);
    removePath(directory);
  }

  for (const path of filePaths) addPath(path);
  return { listNames, addPath, removePath };
}

import { Directory, File, Paths } from 'expo-file-system';
import { deleteIfExists, ensureDirectory, listEntries } from './directories';

/** Holds a file's previous version, under the same relative path, while it is being replaced. */
const ROLLBACK_DIRECTORY = '.rollback';

function renameFile(sourcePath: string, targetPath: string): void {
  const target = new File(Paths.document, targetPath);
  ensureDirectory(target.parentDirectory);
  new File(Paths.document, sourcePath).moveSync(target);
}

function listFilePaths(directory: Directory): string[] {
  return listEntries(directory).flatMap((entry) =>
    entry instanceof Directory
      ? listFilePaths(entry).map((path) => `${entry.name}/${path}`)
      : [entry.name],
  );
}

/** Restores each previous version whose replacement did not arrive, and deletes the others. */
export function finishReplacements(): void {
  const rollbackDirectory = new Directory(Paths.document, ROLLBACK_DIRECTORY);
  for (const path of listFilePaths(rollbackDirectory)) {
    if (!new File(Paths.document, path).exists) renameFile(`${ROLLBACK_DIRECTORY}/${path}`, path);
  }
  deleteIfExists(rollbackDirectory);
}

/**
 * Moves a file onto `targetPath`. The `overwrite` option of expo-file-system deletes the target
 * before it moves, so an interruption between the two steps would leave neither version.
 */
export function replaceFile(sourcePath: string, targetPath: string): void {
  if (!new File(Paths.document, targetPath).exists) {
    renameFile(sourcePath, targetPath);
    return;
  }

  try {
    renameFile(targetPath, `${ROLLBACK_DIRECTORY}/${targetPath}`);
    renameFile(sourcePath, targetPath);
  } finally {
    finishReplacements();
  }
}

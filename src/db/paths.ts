// Paths are relative to the documents directory.

export const SNAPSHOTS_DIRECTORY = 'snapshots';

export const RECOVERY_DIRECTORY = 'recovery';
export const PAGE_FILES_DIRECTORY = `${RECOVERY_DIRECTORY}/pages`;
export const TOMBSTONES_DIRECTORY = `${RECOVERY_DIRECTORY}/tombstones`;
export const PREFERENCES_FILE_PATH = `${RECOVERY_DIRECTORY}/preferences.json`;
export const REVISION_FILE_PATH = `${RECOVERY_DIRECTORY}/revision.json`;

/** Exists while the deletion of all data is incomplete. */
export const DELETE_ALL_MARKER_PATH = 'delete-all';

/** Holds exported archives. */
export const EXPORTS_DIRECTORY = 'exports';

/** Holds the staged contents of an archive during a restore. */
export const RESTORE_DIRECTORY = 'restore';

/** Holds every file of one layer: its snapshot and thumbnail. */
export function getSnapshotDirectory(layerId: string): string {
  return `${SNAPSHOTS_DIRECTORY}/${layerId}`;
}

export function getPageFilePath(pageId: string): string {
  return `${PAGE_FILES_DIRECTORY}/${pageId}.json`;
}

export function getTombstonePath(pageId: string): string {
  return `${TOMBSTONES_DIRECTORY}/${pageId}.json`;
}

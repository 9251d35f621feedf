// Paths are relative to the documents directory.

export const DELETIONS_DIRECTORY = 'deletions';

/** Holds exported archives. */
export const EXPORTS_DIRECTORY = 'exports';

/** Holds the staged contents of an archive during a restore. */
export const RESTORE_DIRECTORY = 'restore';

/** Holds every file of one layer: its snapshot and thumbnail. */
export function getSnapshotDirectory(layerId: string): string {
  return `snapshots/${layerId}`;
}

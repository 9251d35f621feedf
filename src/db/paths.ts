// Paths are relative to the documents directory.

export const DELETIONS_DIRECTORY = 'deletions';

/** Holds every file of one layer: its snapshot and thumbnail. */
export function getSnapshotDirectory(layerId: string): string {
  return `snapshots/${layerId}`;
}

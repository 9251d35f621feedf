/** A thumbnail is derived from its snapshot, so it is never exported and may be missing. */
export function getThumbnailPath(snapshotPath: string): string {
  return snapshotPath.replace(/\.jpg$/, '.thumbnail.jpg');
}

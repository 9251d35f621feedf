import { useMemo, useState } from 'react';
import { getThumbnailPath } from '@/db/snapshot-files';
import type { Layer } from '@/models/layer';
import { useServices } from '@/services/services';

export type SnapshotResolution = 'full' | 'thumbnail';

export type SnapshotSource = {
  /** `null` while a missing thumbnail is being regenerated. */
  uri: string | null;
  reportLoadError(): void;
};

/** Returns `null` when the layer has no snapshot, or its file is missing or has failed to load. */
export function useSnapshotSource(
  { snapshotPath }: Pick<Layer, 'snapshotPath'>,
  resolution: SnapshotResolution = 'full',
): SnapshotSource | null {
  const { fileStore } = useServices();
  const [failedPath, setFailedPath] = useState<string>();

  return useMemo(() => {
    if (!snapshotPath || snapshotPath === failedPath || !fileStore.hasFile(snapshotPath))
      return null;
    const path = resolution === 'full' ? snapshotPath : getThumbnailPath(snapshotPath);
    return { uri: fileStore.getUri(path), reportLoadError: () => setFailedPath(snapshotPath) };
  }, [fileStore, snapshotPath, failedPath, resolution]);
}

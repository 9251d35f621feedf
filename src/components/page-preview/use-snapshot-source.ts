import { useEffect, useMemo, useState } from 'react';
import { getThumbnailPath } from '@/db/snapshot-files';
import type { Layer } from '@/models/layer';
import type { FileStore } from '@/services/file-store';
import { useServices } from '@/services/services';
import { useJournalStore } from '@/store/stores';
import { enqueueThumbnail } from './thumbnail-queue';

export type SnapshotResolution = 'full' | 'thumbnail';

export type SnapshotSource = {
  /** `null` while a thumbnail is being regenerated. */
  uri: string | null;
  reportLoadError(): void;
};

type SnapshotLayer = Pick<Layer, 'snapshotPath'>;

/** A thumbnail that is 'missing' or 'damaged' is regenerated, once. */
type FileStatus = 'stored' | 'missing' | 'damaged' | 'regenerated' | 'unusable';

function readFileStatus(
  fileStore: FileStore,
  { snapshotPath }: SnapshotLayer,
  path?: string,
): FileStatus {
  if (!snapshotPath || !path || !fileStore.hasFile(snapshotPath)) return 'unusable';
  return fileStore.hasFile(path) ? 'stored' : 'missing';
}

/** Returns `null` when the layer has no snapshot, or its file is missing or has failed to load. */
export function useSnapshotSource(
  layer: SnapshotLayer,
  resolution: SnapshotResolution = 'full',
): SnapshotSource | null {
  const services = useServices();
  const { fileStore } = services;
  const { snapshotPath } = layer;
  const isThumbnail = resolution === 'thumbnail';
  const path = snapshotPath && isThumbnail ? getThumbnailPath(snapshotPath) : snapshotPath;

  // Read after each journal change, because Restore can bring back a file at an unchanged path.
  const storedStatus = useJournalStore(() => readFileStatus(fileStore, layer, path));
  // A recycled list row keeps its state, so an update names the path that it applies to.
  const [update, setUpdate] = useState<{ path?: string; status: FileStatus }>();
  const status = update && update.path === path ? update.status : storedStatus;
  const isRegenerating = status === 'missing' || status === 'damaged';

  useEffect(() => {
    if (!snapshotPath || !isRegenerating) return;
    const controller = new AbortController();
    const { signal } = controller;

    function finishJob(nextStatus: FileStatus): void {
      if (!signal.aborted) setUpdate({ path, status: nextStatus });
    }

    enqueueThumbnail(services, {
      snapshotPath,
      shouldOverwrite: status === 'damaged',
      signal,
    }).then(
      () => finishJob('regenerated'),
      () => finishJob('unusable'),
    );
    return () => controller.abort();
  }, [services, snapshotPath, path, status, isRegenerating]);

  return useMemo(() => {
    if (!path || status === 'unusable') return null;
    const errorStatus = isThumbnail && status === 'stored' ? 'damaged' : 'unusable';
    return {
      uri: isRegenerating ? null : fileStore.getUri(path),
      reportLoadError: () => setUpdate({ path, status: errorStatus }),
    };
  }, [fileStore, path, status, isThumbnail, isRegenerating]);
}

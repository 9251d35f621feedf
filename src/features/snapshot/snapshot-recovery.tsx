import { useEffect } from 'react';
import { useSnapshotWriter } from '@/hooks/use-snapshot-writer';
import { listOpenDrafts } from '@/store/draft-store';
import { useDraftStore } from '@/store/stores';
import { usePendingPhoto } from './hooks/use-pending-photo';

/** Finishes the snapshot work that a killed app or a failed write interrupted. */
export function SnapshotRecovery() {
  const { deleteUnreferencedFiles } = useSnapshotWriter();
  const areDraftsStored = useDraftStore((state) =>
    listOpenDrafts(state).every((draft) => draft.isStored),
  );

  usePendingPhoto();
  useEffect(() => {
    if (areDraftsStored) deleteUnreferencedFiles();
  }, [areDraftsStored, deleteUnreferencedFiles]);

  return null;
}

import { useEffect } from 'react';
import { useServices } from '@/services/services';
import { deleteSharedExports } from './export/export-files';
import { clearStaging } from './restore/snapshot-staging';

/**
 * Deletes the archives that an earlier launch shared, and the files of an unfinished restore.
 * Mount it once per launch: a second mount would delete files that are in use.
 */
export function BackupCleanup() {
  const { fileStore } = useServices();

  useEffect(() => {
    clearStaging(fileStore);
    try {
      deleteSharedExports(fileStore);
    } catch {
      // The next launch tries again.
    }
  }, [fileStore]);

  return null;
}

import { useEffect } from 'react';
import { tryWrite } from '@/db/try-write';
import { useServices } from '@/services/services';
import { deleteSharedExports } from './export/export-files';
import { clearStaging } from './restore/snapshot-staging';

/**
 * Deletes the archives that an earlier launch shared, and the files of an unfinished restore.
 * Mount it once per launch: a second mount would delete files that are in use.
 */
export function BackupCleanup() {
  const { fileStore, filePicker } = useServices();

  useEffect(() => {
    clearStaging(fileStore);
    tryWrite(() => deleteSharedExports(fileStore));
    tryWrite(filePicker.deleteCachedArchive);
  }, [fileStore, filePicker]);

  return null;
}

import { useCallback, useEffect, useRef, useState } from 'react';
import type { FileReader } from '@/services/file-store';
import { useServices } from '@/services/services';
import { mergeRestore } from '../restore/merge-restore';
import { clearStaging } from '../restore/snapshot-staging';
import { type StagedRestore, stageRestore } from '../restore/stage-restore';
import { useBackupTask } from './use-backup-task';

export function useRestore() {
  const { filePicker, fileStore } = useServices();
  const { runTask, ...taskState } = useBackupTask();
  const readerRef = useRef<FileReader>(null);
  const [stagedRestore, setStagedRestore] = useState<StagedRestore | null>(null);
  const [mergedRestore, setMergedRestore] = useState<StagedRestore | null>(null);

  /** Deletes the picker's copy of the archive, and the staged files. */
  const releaseArchive = useCallback(() => {
    const reader = readerRef.current;
    if (!reader) return;
    readerRef.current = null;
    clearStaging(fileStore);
    reader.close();
  }, [fileStore]);

  useEffect(() => releaseArchive, [releaseArchive]);

  function chooseArchive(): void {
    runTask('staging', async (context, reportProgress) => {
      setStagedRestore(null);
      releaseArchive();
      const pickerResult = await filePicker.pickArchive();
      if (pickerResult.status === 'cancelled') return;

      readerRef.current = pickerResult.reader;
      try {
        // Rejects if the task was cancelled while the picker copied the file.
        await reportProgress(0);
        setStagedRestore(await stageRestore(context, pickerResult.reader, reportProgress));
      } catch (error) {
        releaseArchive();
        throw error;
      }
    });
  }

  function startMerge(restore: StagedRestore): void {
    runTask('merge', async (context, reportProgress) => {
      setStagedRestore(null);
      try {
        await mergeRestore(context, restore, reportProgress);
        setMergedRestore(restore);
      } finally {
        releaseArchive();
      }
    });
  }

  return { ...taskState, stagedRestore, mergedRestore, chooseArchive, startMerge };
}

import { useEffect, useRef, useState } from 'react';
import { useServices } from '@/services/services';
import { useStores } from '@/store/stores';
import type { BackupContext } from '../utils/backup-context';
import { createProgressReporter, type ProgressReporter } from '../utils/progress';

type Task = (context: BackupContext, reportProgress: ProgressReporter) => Promise<void>;
type TaskName = 'export' | 'staging' | 'merge';

export type TaskFailure = { taskName: TaskName; error: unknown };

/** Runs one cancellable task at a time. Leaving the screen cancels it. */
export function useBackupTask() {
  const services = useServices();
  const stores = useStores();
  const controllerRef = useRef<AbortController>(null);
  const [runningTask, setRunningTask] = useState<{ name: TaskName; progress: number } | null>(null);
  const [failure, setFailure] = useState<TaskFailure | null>(null);

  useEffect(() => () => controllerRef.current?.abort(), []);

  async function runTask(name: TaskName, task: Task): Promise<void> {
    if (controllerRef.current) return;
    controllerRef.current = new AbortController();
    const { signal } = controllerRef.current;
    const setProgress = (progress: number) => setRunningTask({ name, progress });
    setFailure(null);
    setProgress(0);

    try {
      const reportProgress = createProgressReporter(services.clock, signal, setProgress);
      await task({ ...services, ...stores }, reportProgress);
    } catch (error) {
      if (!signal.aborted) setFailure({ taskName: name, error });
    }
    controllerRef.current = null;
    setRunningTask(null);
  }

  return { runningTask, failure, runTask, cancelTask: () => controllerRef.current?.abort() };
}

import { useState } from 'react';
import { useUpdateSettings } from '@/hooks/use-update-settings';
import { type ExportResult, exportJournal } from '../export/export-journal';
import { useBackupTask } from './use-backup-task';

export function useExport() {
  const { runTask, ...taskState } = useBackupTask();
  const updateSettings = useUpdateSettings();
  const [result, setResult] = useState<ExportResult | null>(null);

  function startExport(): void {
    runTask('export', async (context, reportProgress) => {
      const exportResult = await exportJournal(context, reportProgress);
      updateSettings({ lastExportedAt: exportResult.exportedAt });
      setResult(exportResult);
    });
  }

  return { ...taskState, result, startExport };
}

import { useTranslation } from 'react-i18next';
import { ExportResultStep } from './components/export-result-step';
import { ExportStartStep } from './components/export-start-step';
import { ProgressStep } from './components/progress-step';
import { useExport } from './hooks/use-export';

export function ExportScreen() {
  const { t } = useTranslation();
  const { runningTask, failure, result, startExport, cancelTask } = useExport();

  if (result) return <ExportResultStep result={result} />;
  if (!runningTask) return <ExportStartStep failure={failure} onStart={startExport} />;
  return (
    <ProgressStep
      title={t('backup.export.running')}
      symbol="upArrow"
      progress={runningTask.progress}
      onCancel={cancelTask}
    />
  );
}

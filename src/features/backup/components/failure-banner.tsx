import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/banner';
import { ArchiveError } from '@/lib/archive/archive-error';
import {
  MAX_FILE_BYTE_COUNT,
  MAX_FILE_COUNT,
  MAX_TOTAL_BYTE_COUNT,
} from '@/lib/archive/archive-limits';
import type { TaskFailure } from '../hooks/use-backup-task';
import { useFileSizeFormat } from '../hooks/use-file-size-format';
import { InsufficientSpaceError } from '../utils/storage-space';

export function FailureBanner({ failure: { taskName, error } }: { failure: TaskFailure }) {
  const { t } = useTranslation();
  const formatFileSize = useFileSizeFormat();

  function getMessage(): string {
    if (error instanceof InsufficientSpaceError) {
      const size = formatFileSize(error.missingByteCount);
      return t('backup.failures.insufficientSpace', { size });
    }
    if (!(error instanceof ArchiveError)) return t(`backup.failures.${taskName}`);
    if (error.code !== 'tooLarge') return t(`backup.failures.${error.code}`);
    return t('backup.failures.tooLarge', {
      totalSize: formatFileSize(MAX_TOTAL_BYTE_COUNT),
      fileSize: formatFileSize(MAX_FILE_BYTE_COUNT),
      fileCount: MAX_FILE_COUNT,
    });
  }

  return <Banner tone="error" icon="alert-circle-outline" message={getMessage()} />;
}

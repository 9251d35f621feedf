import { useTranslation } from 'react-i18next';
import { Button } from '@/components/button';
import { RowGroup } from '@/components/row-group';
import { useServices } from '@/services/services';
import { findExportPath } from '../export/export-files';
import type { ExportResult } from '../export/export-journal';
import { useExportSharing } from '../hooks/use-export-sharing';
import { useFileSizeFormat } from '../hooks/use-file-size-format';
import { getFileByteCount } from '../utils/storage-space';
import { BackupStep } from './backup-step';
import { DoneButton } from './done-button';
import { OmissionList } from './omission-list';
import { SummaryRow } from './summary-row';

export function ExportResultStep({ result }: { result: ExportResult }) {
  const { t } = useTranslation();
  const { fileStore } = useServices();
  const formatFileSize = useFileSizeFormat();
  const sharing = useExportSharing(result.fileName);
  const path = findExportPath(fileStore, result.fileName);
  const unsharedStatus = sharing.isAvailable && !sharing.hasFailed ? 'shareable' : 'localOnly';
  const status = sharing.isShared ? 'shared' : unsharedStatus;

  return (
    <BackupStep
      title={t('backup.export.readyTitle')}
      message={t(`backup.export.readyMessages.${status}`)}
      symbol={result.omissions.length === 0 ? 'checkMark' : undefined}
      footer={
        <>
          {(sharing.isShared || !sharing.isAvailable) && <DoneButton />}
          {sharing.isAvailable && (
            <Button
              variant={sharing.isShared ? 'link' : 'primary'}
              icon="share-outline"
              label={t(sharing.isShared ? 'backup.export.shareAgain' : 'backup.export.share')}
              isDisabled={sharing.isSheetOpen}
              onPress={sharing.openShareSheet}
            />
          )}
        </>
      }
    >
      <OmissionList omissions={result.omissions} />
      <RowGroup>
        <SummaryRow
          label={t('backup.summary.file')}
          value={status === 'localOnly' ? path : result.fileName}
        />
        <SummaryRow
          label={t('backup.summary.size')}
          value={formatFileSize(getFileByteCount(fileStore, path))}
        />
        <SummaryRow label={t('backup.summary.pages')} value={result.pageCount} />
      </RowGroup>
    </BackupStep>
  );
}

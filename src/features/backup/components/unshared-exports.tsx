import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { ConfirmSheet } from '@/components/confirm-sheet';
import { IconButton } from '@/components/icon-button';
import { RowGroup } from '@/components/row-group';
import { Section } from '@/components/section';
import { Typography } from '@/components/typography';
import { useGuardedWrite } from '@/hooks/use-guarded-write';
import { useServices } from '@/services/services';
import { findExportPath, listUnsharedFileNames } from '../export/export-files';
import { useExportSharing } from '../hooks/use-export-sharing';
import { useFileSizeFormat } from '../hooks/use-file-size-format';
import { getFileByteCount } from '../utils/storage-space';

function ExportFileRow({ fileName, onDelete }: { fileName: string; onDelete(): void }) {
  const { t } = useTranslation();
  const { fileStore } = useServices();
  const formatFileSize = useFileSizeFormat();
  const sharing = useExportSharing(fileName);
  const path = findExportPath(fileStore, fileName);

  return (
    <View style={styles.row}>
      <View style={styles.text}>
        <Typography selectable variant="caption">
          {path}
        </Typography>
        <Typography variant="caption" color="textSecondary">
          {formatFileSize(getFileByteCount(fileStore, path))}
        </Typography>
      </View>
      {sharing.isAvailable && (
        <IconButton
          icon="share-outline"
          color="accentText"
          accessibilityLabel={t('backup.unshared.share', { fileName })}
          isDisabled={sharing.isSheetOpen}
          onPress={sharing.openShareSheet}
        />
      )}
      <IconButton
        icon="trash-outline"
        color="danger"
        accessibilityLabel={t('backup.unshared.delete', { fileName })}
        onPress={onDelete}
      />
    </View>
  );
}

/** Lists the earlier exports that were never shared, and so are still on this phone. */
export function UnsharedExports() {
  const { t } = useTranslation();
  const { fileStore } = useServices();
  const runGuardedWrite = useGuardedWrite();
  const [fileNames, setFileNames] = useState(() => listUnsharedFileNames(fileStore));
  const [fileNameToDelete, setFileNameToDelete] = useState<string | null>(null);

  function confirmDeletion(): void {
    if (fileNameToDelete === null) return;
    const deleteFile = () => fileStore.deleteFile(findExportPath(fileStore, fileNameToDelete));
    runGuardedWrite(deleteFile, t('common.deletionFailed'));
    setFileNames(listUnsharedFileNames(fileStore));
    setFileNameToDelete(null);
  }

  return (
    <>
      {fileNames.length > 0 && (
        <Section label={t('backup.unshared.label')}>
          <RowGroup>
            {fileNames.map((fileName) => (
              <ExportFileRow
                key={fileName}
                fileName={fileName}
                onDelete={() => setFileNameToDelete(fileName)}
              />
            ))}
          </RowGroup>
        </Section>
      )}
      <ConfirmSheet
        isOpen={fileNameToDelete !== null}
        title={t('backup.unshared.deletion.title')}
        message={t('backup.unshared.deletion.message')}
        confirmLabel={t('backup.unshared.deletion.confirm')}
        onConfirm={confirmDeletion}
        onCancel={() => setFileNameToDelete(null)}
      />
    </>
  );
}

const styles = StyleSheet.create((theme) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: theme.spacing[4],
    paddingRight: theme.spacing[1],
    paddingVertical: theme.spacing[2],
  },
  text: { flex: 1 },
}));

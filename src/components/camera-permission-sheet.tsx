import { useTranslation } from 'react-i18next';
import type { CameraDenial } from '@/hooks/use-camera-permission';
import { useServices } from '@/services/services';
import { Button } from './button';
import { Sheet } from './sheet';
import { Typography } from './typography';

type CameraPermissionSheetProps = {
  /** The sheet is open unless this is `null`. */
  denial: CameraDenial | null;
  /** Called after `onClose`. */
  onUseStatic(): void;
  onClose(): void;
};

export function CameraPermissionSheet({
  denial,
  onUseStatic,
  onClose,
}: CameraPermissionSheetProps) {
  const { t } = useTranslation();
  const { appState } = useServices();

  function selectStatic(): void {
    onClose();
    onUseStatic();
  }

  return (
    <Sheet
      isOpen={denial !== null}
      title={t('cameraPermission.title')}
      onClose={onClose}
      footer={
        <>
          <Button label={t('cameraPermission.useStatic')} onPress={selectStatic} />
          {denial === 'blocked' && (
            <Button
              variant="secondary"
              label={t('common.openSystemSettings')}
              onPress={appState.openSystemSettings}
            />
          )}
        </>
      }
    >
      <Typography color="textSecondary">{t('cameraPermission.explanation')}</Typography>
      {denial && <Typography color="textSecondary">{t(`cameraPermission.${denial}`)}</Typography>}
    </Sheet>
  );
}

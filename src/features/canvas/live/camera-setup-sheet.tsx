import { useTranslation } from 'react-i18next';
import { Button } from '@/components/button';
import { Sheet } from '@/components/sheet';
import { Typography } from '@/components/typography';
import { useUpdateSettings } from '@/hooks/use-update-settings';
import { useControlsStore } from '../canvas-context';
import { CameraSetupIllustration } from './camera-setup-illustration';

/** Shows how to prop the phone. Closing it in any way counts as having seen it. */
export function CameraSetupSheet() {
  const { t } = useTranslation();
  const updateSettings = useUpdateSettings();
  const isOpen = useControlsStore((state) => state.sheet === 'cameraSetup');
  const closeSheet = useControlsStore((state) => state.closeSheet);

  function handleClose(): void {
    closeSheet();
    updateSettings({ hasSeenCameraSetup: true });
  }

  return (
    <Sheet
      isOpen={isOpen}
      title={t('live.setup.title')}
      onClose={handleClose}
      footer={<Button label={t('live.setup.action')} onPress={handleClose} />}
    >
      <CameraSetupIllustration />
      <Typography variant="body">{t('live.setup.message')}</Typography>
      <Typography color="textSecondary">{t('live.setup.partialSheet')}</Typography>
    </Sheet>
  );
}

import { useTranslation } from 'react-i18next';
import { ScreenLayout } from '@/components/screen-layout';
import { ScreenTitle } from '@/components/screen-title';

export function GuideSetupScreen() {
  const { t } = useTranslation();

  return (
    <ScreenLayout>
      <ScreenTitle variant="display" title={t('common.appName')} />
    </ScreenLayout>
  );
}

import { useTranslation } from 'react-i18next';
import { ListRow } from '@/components/list-row';
import { ScreenLayout } from '@/components/screen-layout';
import { ScreenTitle } from '@/components/screen-title';
import type { TabScreenProps } from '@/navigation/types';
import { AppearanceSettings } from './components/appearance-settings';
import { DataSettings } from './components/data-settings';
import { DrawingSettings } from './components/drawing-settings';
import { SettingsGroup } from './components/settings-group';

export function SettingsScreen({ navigation }: TabScreenProps<'Settings'>) {
  const { t } = useTranslation();

  return (
    <ScreenLayout>
      <ScreenTitle variant="display" title={t('common.tabs.Settings')} />
      <DrawingSettings />
      <DataSettings />
      <AppearanceSettings />
      <SettingsGroup label={t('common.appName')}>
        <ListRow
          icon="compass-outline"
          label={t('onboarding.open')}
          onPress={() => navigation.navigate('Welcome')}
        />
        <ListRow
          icon="information-circle-outline"
          label={t('about.title')}
          onPress={() => navigation.navigate('About')}
        />
      </SettingsGroup>
    </ScreenLayout>
  );
}

import { useTranslation } from 'react-i18next';
import { useUpdateSettings } from '@/hooks/use-update-settings';
import { LANGUAGE_PREFERENCES, THEME_PREFERENCES } from '@/models/settings';
import { useSetting } from '@/store/stores';
import { ChoiceRow } from './choice-row';
import { SettingSwitch } from './setting-switch';
import { SettingsGroup } from './settings-group';

export function AppearanceSettings() {
  const { t } = useTranslation();
  const updateSettings = useUpdateSettings();
  const selectedTheme = useSetting('theme');
  const selectedLanguage = useSetting('language');

  return (
    <SettingsGroup label={t('settings.groups.appearance')}>
      <ChoiceRow
        icon="moon-outline"
        label={t('settings.theme')}
        values={THEME_PREFERENCES}
        selectedValue={selectedTheme}
        getValueLabel={(theme) => t(`settings.themes.${theme}`)}
        onSelect={(theme) => updateSettings({ theme })}
      />
      <ChoiceRow
        icon="language-outline"
        label={t('settings.language')}
        values={LANGUAGE_PREFERENCES}
        selectedValue={selectedLanguage}
        getValueLabel={(language) => t(`settings.languages.${language}`)}
        onSelect={(language) => updateSettings({ language })}
      />
      <SettingSwitch name="isHighContrastEnabled" icon="contrast-outline" />
      <SettingSwitch name="isReducedMotionEnabled" icon="leaf-outline" />
      <SettingSwitch name="isHapticsEnabled" icon="pulse-outline" />
    </SettingsGroup>
  );
}

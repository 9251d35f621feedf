import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ListRow } from '@/components/list-row';
import { useDateFormat } from '@/hooks/use-date-format';
import { useUpdateSettings } from '@/hooks/use-update-settings';
import { createTimeDate } from '@/lib/time-of-day';
import { CANVAS_MODES } from '@/models/layer';
import { useSetting } from '@/store/stores';
import { ChoiceRow } from './choice-row';
import { SettingSwitch } from './setting-switch';
import { SettingsGroup } from './settings-group';

export function DrawingSettings() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDate } = useDateFormat();
  const updateSettings = useUpdateSettings();
  const defaultMode = useSetting('defaultMode');
  const reminder = useSetting('reminder');

  return (
    <SettingsGroup label={t('settings.groups.drawing')}>
      <ChoiceRow
        icon="camera-outline"
        label={t('settings.defaultMode')}
        values={CANVAS_MODES}
        selectedValue={defaultMode}
        getValueLabel={(mode) => t(`entry.modes.${mode}`)}
        onSelect={(mode) => updateSettings({ defaultMode: mode })}
      />
      <SettingSwitch name="isTimerEnabledByDefault" icon="hourglass-outline" />
      <ListRow
        icon="notifications-outline"
        label={t('reminders.title')}
        value={
          reminder.isEnabled ? formatDate(createTimeDate(reminder), 'time') : t('settings.off')
        }
        onPress={() => navigation.navigate('Reminders')}
      />
    </SettingsGroup>
  );
}

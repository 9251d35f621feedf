import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ListRow } from '@/components/list-row';
import { useDateFormat } from '@/hooks/use-date-format';
import { useSetting } from '@/store/stores';
import { AppLockRow } from './app-lock-row';
import { DeleteAllRow } from './delete-all-row';
import { SettingsGroup } from './settings-group';

export function DataSettings() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDate } = useDateFormat();
  const lastExportedAt = useSetting('lastExportedAt');
  const lastExportText = lastExportedAt
    ? t('settings.lastExported', { date: formatDate(new Date(lastExportedAt), 'dayMonthYear') })
    : t('settings.neverExported');

  return (
    <SettingsGroup label={t('settings.groups.data')}>
      <AppLockRow />
      <ListRow
        icon="shield-checkmark-outline"
        label={t('settings.privacy.title')}
        onPress={() => navigation.navigate('Privacy')}
      />
      <ListRow
        icon="share-outline"
        label={t('settings.export')}
        description={lastExportText}
        onPress={() => navigation.navigate('Export')}
      />
      <ListRow
        icon="download-outline"
        label={t('settings.restore')}
        onPress={() => navigation.navigate('Restore')}
      />
      <DeleteAllRow />
    </SettingsGroup>
  );
}

import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/button';

export function DoneButton() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return <Button label={t('common.done')} onPress={navigation.goBack} />;
}

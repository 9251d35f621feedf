import { Image } from 'expo-image';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { Card } from '@/components/card';
import { ListRow } from '@/components/list-row';
import { RowGroup } from '@/components/row-group';
import { ScreenHeader } from '@/components/screen-header';
import { ScreenLayout } from '@/components/screen-layout';
import { Typography } from '@/components/typography';
import type { RootStackScreenProps } from '@/navigation/types';
import { RADII } from '@/styles/tokens';
import { version } from '../../../package.json';

const APP_ICON = require('@/assets/images/icon.png');
const APP_ICON_STYLE = { width: 96, height: 96, borderRadius: RADII.large };

export function AboutScreen({ navigation }: RootStackScreenProps<'About'>) {
  const { t } = useTranslation();

  return (
    <ScreenLayout header={<ScreenHeader caption={t('about.title')} />}>
      <View style={styles.identity}>
        <View aria-hidden>
          <Image source={APP_ICON} alt="" style={APP_ICON_STYLE} />
        </View>
        <Typography role="heading" variant="display">
          {t('common.appName')}
        </Typography>
        <Typography variant="label" color="textSecondary">
          {t('about.version', { version })}
        </Typography>
        <Typography color="textSecondary" isCentered>
          {t('about.description')}
        </Typography>
      </View>
      <Card>
        <Typography>{t('about.notTreatment')}</Typography>
      </Card>
      <RowGroup>
        <ListRow
          icon="document-text-outline"
          label={t('about.licenses')}
          onPress={() => navigation.navigate('Licenses')}
        />
      </RowGroup>
    </ScreenLayout>
  );
}

const styles = StyleSheet.create((theme) => ({
  identity: { alignItems: 'center', gap: theme.spacing[2], paddingVertical: theme.spacing[6] },
}));

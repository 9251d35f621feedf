import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { IconButton } from '@/components/icon-button';
import { Typography } from '@/components/typography';
import { useUpdateSettings } from '@/hooks/use-update-settings';
import { shouldOfferExport } from '@/lib/archive/export-offer';
import { useServices } from '@/services/services';
import { useJournalStore, useSetting } from '@/store/stores';

/** Has the margins of a journal row, and takes no space while there is no offer. */
export function ExportOfferCard() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { clock } = useServices();
  const updateSettings = useUpdateSettings();
  const lastExportedAt = useSetting('lastExportedAt');
  const exportOfferDismissedAt = useSetting('exportOfferDismissedAt');
  const isOffered = useJournalStore((state) =>
    shouldOfferExport(state.listLayerEntries(), { lastExportedAt, exportOfferDismissedAt }),
  );
  if (!isOffered) return null;

  return (
    <Card style={styles.card}>
      <View style={styles.content}>
        <Typography role="heading" variant="subheading">
          {t('backup.offer.title')}
        </Typography>
        <Typography color="textSecondary">{t('backup.offer.message')}</Typography>
        <Button
          variant="link"
          icon="share-outline"
          label={t('backup.offer.action')}
          onPress={() => navigation.navigate('Export')}
        />
      </View>
      <IconButton
        icon="close"
        color="textSecondary"
        accessibilityLabel={t('backup.offer.dismiss')}
        onPress={() => updateSettings({ exportOfferDismissedAt: clock.getTimestamp() })}
      />
    </Card>
  );
}

const styles = StyleSheet.create((theme) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: 0,
    padding: theme.spacing[1],
    marginHorizontal: theme.sizes.screenMargin,
    marginBottom: theme.spacing[3],
  },
  content: {
    flex: 1,
    alignItems: 'flex-start',
    gap: theme.spacing[1],
    paddingTop: theme.spacing[3],
    paddingLeft: theme.spacing[3],
  },
}));

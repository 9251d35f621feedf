import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { ListRow } from '@/components/list-row';
import { ScreenHeader } from '@/components/screen-header';
import { ScreenLayout } from '@/components/screen-layout';
import { ScreenTitle } from '@/components/screen-title';
import { Sheet } from '@/components/sheet';
import { Typography } from '@/components/typography';
import { VirtualList } from '@/components/virtual-list';
import licenses from './data/licenses.json';

type LicensedPackage = (typeof licenses.packages)[number];

export function LicensesScreen() {
  const { t } = useTranslation();
  const [selectedPackage, setSelectedPackage] = useState<LicensedPackage | null>(null);

  return (
    <ScreenLayout header={<ScreenHeader />} isScrollable={false}>
      <VirtualList
        data={licenses.packages}
        keyExtractor={({ name }) => name}
        ListHeaderComponent={
          <View style={styles.title}>
            <ScreenTitle title={t('about.licenses')} subtitle={t('about.licensesSubtitle')} />
          </View>
        }
        renderItem={({ item }) => (
          <View style={styles.row}>
            <ListRow
              label={item.name}
              description={item.license}
              onPress={() => setSelectedPackage(item)}
            />
          </View>
        )}
      />
      {selectedPackage && (
        <Sheet isOpen title={selectedPackage.name} onClose={() => setSelectedPackage(null)}>
          <Typography variant="caption" color="textSecondary">
            {licenses.texts[selectedPackage.textIndex]}
          </Typography>
        </Sheet>
      )}
    </ScreenLayout>
  );
}

const styles = StyleSheet.create((theme) => ({
  title: { paddingHorizontal: theme.sizes.screenMargin, paddingBottom: theme.spacing[2] },
  row: { paddingHorizontal: theme.spacing[2] },
}));

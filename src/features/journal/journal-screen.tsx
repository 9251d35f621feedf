import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { ScreenLayout } from '@/components/screen-layout';
import { ScreenTitle } from '@/components/screen-title';
import type { TabScreenProps } from '@/navigation/types';
import { useJournalStore } from '@/store/stores';
import { EmptyJournal } from './components/empty-journal';
import { JournalList } from './components/journal-list';

export function JournalScreen({ navigation }: TabScreenProps<'Journal'>) {
  const { t } = useTranslation();
  const entries = useJournalStore((state) => state.listLayerEntries());
  const isEmpty = entries.length === 0;

  return (
    <ScreenLayout
      isScrollable={isEmpty}
      header={
        <View style={styles.header}>
          <ScreenTitle variant="display" title={t('common.tabs.Journal')} />
        </View>
      }
    >
      {isEmpty ? (
        <EmptyJournal onStartPage={() => navigation.navigate('New')} />
      ) : (
        <JournalList entries={entries} />
      )}
    </ScreenLayout>
  );
}

const styles = StyleSheet.create((theme) => ({
  header: {
    paddingHorizontal: theme.sizes.screenMargin,
    paddingTop: theme.spacing[4],
    paddingBottom: theme.spacing[2],
  },
}));

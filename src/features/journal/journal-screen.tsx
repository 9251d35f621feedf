import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { ScreenLayout } from '@/components/screen-layout';
import { ScreenTitle } from '@/components/screen-title';
import type { TabScreenProps } from '@/navigation/types';
import { useJournalStore } from '@/store/stores';
import { EmptyJournal } from './components/empty-journal';
import { JournalBrowser } from './components/journal-browser';

export function JournalScreen({ navigation }: TabScreenProps<'Journal'>) {
  const { t } = useTranslation();
  const entries = useJournalStore((state) => state.listLayerEntries());
  if (entries.length > 0) return <JournalBrowser entries={entries} />;

  return (
    <ScreenLayout
      header={
        <View style={styles.header}>
          <ScreenTitle variant="display" title={t('common.tabs.Journal')} />
        </View>
      }
    >
      <EmptyJournal onStartPage={() => navigation.navigate('New')} />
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

import { useIsFocused } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { IconButton } from '@/components/icon-button';
import { ScreenTitle } from '@/components/screen-title';
import { useAndroidBack } from '@/hooks/use-android-back';
import { useUpdateSettings } from '@/hooks/use-update-settings';
import { useSetting } from '@/store/stores';
import { FilterBar } from '../filters/filter-bar';
import { SearchField } from '../search/search-field';
import { SearchStatus } from '../search/search-status';
import type { JournalSearch } from '../search/use-journal-search';

function ViewToggle() {
  const { t } = useTranslation();
  const updateSettings = useUpdateSettings();
  const otherView = useSetting('journalView') === 'list' ? 'calendar' : 'list';

  return (
    <IconButton
      icon={`${otherView}-outline`}
      accessibilityLabel={t(`journal.showView.${otherView}`)}
      onPress={() => updateSettings({ journalView: otherView })}
    />
  );
}

function SearchBar({ query, setQuery }: { query: string; setQuery: JournalSearch['setQuery'] }) {
  const { t } = useTranslation();
  useAndroidBack(useIsFocused(), () => setQuery(null));

  return (
    <View style={styles.searchBar}>
      <IconButton
        icon="chevron-back"
        accessibilityLabel={t('journal.search.close')}
        onPress={() => setQuery(null)}
      />
      <View style={styles.searchField}>
        <SearchField
          autoFocus
          label={t('journal.search.label')}
          query={query}
          onChangeQuery={setQuery}
        />
      </View>
      <ViewToggle />
    </View>
  );
}

export function JournalHeader({ search }: { search: JournalSearch }) {
  const { t } = useTranslation();

  return (
    <>
      <View style={styles.titleRow}>
        {search.query === null ? (
          <ScreenTitle variant="display" title={t('common.tabs.Journal')}>
            <IconButton
              icon="search-outline"
              accessibilityLabel={t('journal.search.open')}
              onPress={() => search.setQuery('')}
            />
            <ViewToggle />
          </ScreenTitle>
        ) : (
          <SearchBar query={search.query} setQuery={search.setQuery} />
        )}
      </View>
      <FilterBar search={search} />
      <SearchStatus search={search} />
    </>
  );
}

const styles = StyleSheet.create((theme) => ({
  titleRow: {
    justifyContent: 'center',
    minHeight: theme.sizes.button,
    marginTop: theme.spacing[2],
    paddingHorizontal: theme.sizes.screenMargin,
  },
  searchBar: {
    flexDirection: 'row',
    alignItems: 'center',
    marginLeft: -theme.spacing[4],
    marginRight: -theme.spacing[2],
  },
  searchField: { flex: 1, marginRight: theme.spacing[1] },
}));

import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { Button } from '@/components/button';
import { Typography } from '@/components/typography';
import { useAnnouncement } from '@/hooks/use-announcement';
import { IndexProgress } from './index-progress';
import type { JournalSearch } from './use-journal-search';

/** Shows the progress of the index and then the number of pages found. */
export function SearchStatus({ search }: { search: JournalSearch }) {
  const { t } = useTranslation();
  const { results, isIndexing } = search;
  const pageCount = results?.pageCount ?? 0;
  const countText = t('journal.search.resultCount', { count: pageCount });
  useAnnouncement(results && !isIndexing ? countText : undefined);
  if (!isIndexing && pageCount === 0) return null;

  return (
    <View style={styles.row}>
      {isIndexing ? (
        <IndexProgress progress={search.indexProgress} />
      ) : (
        <Typography variant="caption" color="textSecondary">
          {countText}
        </Typography>
      )}
      {results && (
        <Button variant="link" label={t('journal.search.showAll')} onPress={search.clearCriteria} />
      )}
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: theme.spacing[3],
    minHeight: theme.sizes.touchTarget,
    paddingHorizontal: theme.sizes.screenMargin,
  },
}));

import type { ListRenderItemInfo } from '@shopify/flash-list';
import { useCallback, useMemo, useState } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { DraftDiscardConfirmation } from '@/components/draft-discard-confirmation';
import { VirtualList } from '@/components/virtual-list';
import { useToday } from '@/hooks/use-today';
import type { Layer } from '@/models/layer';
import { buildJournalRows, type JournalRow } from '../utils/journal-rows';
import { ExportOfferCard } from './export-offer-card';
import { MonthHeading } from './month-heading';
import { PageRow } from './page-row';
import { type EntriesViewProps, useEntryList } from './use-entry-list';

function getRowKey({ type, entry }: JournalRow): string {
  return `${type}/${entry.pageId}`;
}

function getRowType({ type }: JournalRow): string {
  return type;
}

/** Lists the pages of `entries`. Only mounted rows read records. */
export function JournalList({ entries, criteria, isFiltered }: EntriesViewProps) {
  const rows = useMemo(() => buildJournalRows(entries), [entries]);
  const today = useToday();
  const [draftToDiscard, setDraftToDiscard] = useState<Layer | null>(null);
  const listProps = useEntryList<JournalRow>(criteria);

  const renderRow = useCallback(
    ({ item: { type, entry } }: ListRenderItemInfo<JournalRow>) => (
      <View style={styles.row}>
        {type === 'month' ? (
          <MonthHeading entry={entry} />
        ) : (
          <PageRow
            entry={entry}
            today={today}
            criteria={criteria}
            onDiscardDraft={setDraftToDiscard}
          />
        )}
      </View>
    ),
    [today, criteria],
  );

  return (
    <>
      <VirtualList
        data={rows}
        renderItem={renderRow}
        keyExtractor={getRowKey}
        getItemType={getRowType}
        ListHeaderComponent={isFiltered ? null : ExportOfferCard}
        {...listProps}
      />
      {draftToDiscard && (
        <DraftDiscardConfirmation
          draftLayer={draftToDiscard}
          onClose={() => setDraftToDiscard(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create((theme) => ({
  row: { paddingHorizontal: theme.sizes.screenMargin, paddingBottom: theme.spacing[3] },
}));

import type { ListRenderItemInfo } from '@shopify/flash-list';
import { useCallback, useMemo, useState } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { DraftDiscardConfirmation } from '@/components/draft-discard-confirmation';
import { VirtualList } from '@/components/virtual-list';
import type { LayerEntry } from '@/db/keys';
import { useToday } from '@/hooks/use-today';
import type { Layer } from '@/models/layer';
import { buildJournalRows, type JournalRow } from '../utils/journal-rows';
import { MonthHeading } from './month-heading';
import { PageRow } from './page-row';

/** FlashList anchors the visible rows by default, which would insert a new page out of view. */
const DISABLED_SCROLL_ANCHORING = { disabled: true };

function getRowKey({ type, entry }: JournalRow): string {
  return `${type}/${entry.pageId}`;
}

function getRowType({ type }: JournalRow): string {
  return type;
}

/** Lists the pages of `entries`, which are newest first. Only mounted rows read records. */
export function JournalList({ entries }: { entries: readonly LayerEntry[] }) {
  const rows = useMemo(() => buildJournalRows(entries), [entries]);
  const today = useToday();
  const [draftToDiscard, setDraftToDiscard] = useState<Layer | null>(null);

  const renderRow = useCallback(
    ({ item: { type, entry } }: ListRenderItemInfo<JournalRow>) => (
      <View style={styles.row}>
        {type === 'month' ? (
          <MonthHeading entry={entry} />
        ) : (
          <PageRow entry={entry} today={today} onDiscardDraft={setDraftToDiscard} />
        )}
      </View>
    ),
    [today],
  );

  return (
    <>
      <VirtualList
        data={rows}
        renderItem={renderRow}
        keyExtractor={getRowKey}
        getItemType={getRowType}
        maintainVisibleContentPosition={DISABLED_SCROLL_ANCHORING}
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

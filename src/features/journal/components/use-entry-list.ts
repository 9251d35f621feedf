import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef } from 'react';
import { Keyboard } from 'react-native';
import type { LayerEntry } from '@/db/keys';
import type { SearchCriteria } from '../search/find-entries';

/** FlashList anchors the visible rows by default, which would insert a new page out of view. */
const DISABLED_SCROLL_ANCHORING = { disabled: true };

export type EntriesViewProps = {
  /** The layers that meet `criteria`, newest first. */
  entries: readonly LayerEntry[];
  criteria: SearchCriteria;
  isFiltered: boolean;
};

/** Returns the `VirtualList` props of the list and the calendar. New criteria scroll to the top. */
export function useEntryList<Row>(criteria: SearchCriteria) {
  const ref = useRef<FlashListRef<Row>>(null);

  // biome-ignore lint/correctness/useExhaustiveDependencies: a change of criteria is the trigger
  useEffect(() => {
    ref.current?.scrollToOffset({ offset: 0, animated: false });
  }, [criteria]);

  return {
    ref,
    maintainVisibleContentPosition: DISABLED_SCROLL_ANCHORING,
    keyboardShouldPersistTaps: 'handled',
    onScrollBeginDrag: Keyboard.dismiss,
  } as const;
}

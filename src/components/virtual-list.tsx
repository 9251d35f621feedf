import { NavigationContainerRefContext, useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import {
  type RefObject,
  use,
  useCallback,
  useEffect,
  useLayoutEffect,
  useRef,
  useState,
} from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

/** The first visible row, and how many points of it are scrolled out of view. */
type ScrollPosition = { index: number; viewOffset: number };

type VirtualListProps<Item> = Omit<
  FlashListProps<Item>,
  'initialScrollIndex' | 'onLoad' | 'onScroll'
> & { ref?: RefObject<FlashListRef<Item> | null> };

/** Tracks whether a view takes part in layout, which it does not under `display: none`. */
function useIsDisplayed() {
  const rootNavigation = use(NavigationContainerRefContext);
  const viewRef = useRef<View>(null);
  const [isDisplayed, setIsDisplayed] = useState(true);
  const measureView = useCallback(() => setIsDisplayed(viewRef.current?.offsetWidth !== 0), []);

  // `onLayout` alone is too late: a render or a navigation makes FlashList measure before it fires.
  useLayoutEffect(measureView);
  useEffect(() => rootNavigation?.addListener('state', measureView), [rootNavigation, measureView]);

  return { isDisplayed, viewProps: { ref: viewRef, onLayout: measureView } };
}

/**
 * A screen's FlashList. On a screen that is not displayed every row measures zero, so FlashList
 * would mount them all. This list unmounts instead, and returns at the same scroll position.
 */
export function VirtualList<Item>({ ref, ...listProps }: VirtualListProps<Item>) {
  const defaultRef = useRef<FlashListRef<Item>>(null);
  const listRef = ref ?? defaultRef;
  const { isDisplayed, viewProps } = useIsDisplayed();
  const lastPosition = useRef<ScrollPosition>(undefined);
  const [initialPosition, setInitialPosition] = useState<ScrollPosition>();
  useScrollToTop(listRef);

  useEffect(() => {
    if (!isDisplayed) setInitialPosition(lastPosition.current);
  }, [isDisplayed]);

  function recordPosition(): void {
    const list = listRef.current;
    if (!list) return;
    const index = list.getFirstVisibleIndex();
    const rowLayout = list.getLayout(index);
    const scrollOffset = list.getAbsoluteLastScrollOffset() - list.getFirstItemOffset();
    lastPosition.current = rowLayout && { index, viewOffset: scrollOffset - rowLayout.y };
  }

  function restorePosition(): void {
    if (!initialPosition) return;
    const index = Math.min(initialPosition.index, (listProps.data?.length ?? 0) - 1);
    listRef.current?.scrollToIndex({ ...initialPosition, index });
  }

  return (
    <View style={styles.container} {...viewProps}>
      {isDisplayed && (
        <FlashList
          ref={listRef}
          onScroll={recordPosition}
          onLoad={restorePosition}
          {...listProps}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
});

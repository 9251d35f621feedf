import { useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { type RefObject, useRef } from 'react';

type VirtualListProps<Item> = FlashListProps<Item> & {
  ref?: RefObject<FlashListRef<Item> | null>;
};

/** A screen's FlashList, which scrolls to the top when its tab is pressed again. */
export function VirtualList<Item>({ ref, ...listProps }: VirtualListProps<Item>) {
  const defaultRef = useRef<FlashListRef<Item>>(null);
  const listRef = ref ?? defaultRef;
  useScrollToTop(listRef);

  return <FlashList ref={listRef} {...listProps} />;
}

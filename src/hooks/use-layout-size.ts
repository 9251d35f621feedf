import { useCallback, useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';
import type { Size } from '@/models/geometry';

/** `size` is zero until the view that receives `onLayout` has been measured. */
export function useLayoutSize() {
  const [size, setSize] = useState<Size>({ width: 0, height: 0 });

  const onLayout = useCallback((event: LayoutChangeEvent) => {
    const { width, height } = event.nativeEvent.layout;
    // A view on a screen that is not displayed measures zero; its last size stays valid.
    if (width > 0) setSize({ width, height });
  }, []);

  return { size, onLayout };
}

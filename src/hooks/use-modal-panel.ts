import { useEffect, useState } from 'react';
import { Keyboard } from 'react-native';
import { useOverlayStore, useStores } from '@/store/stores';
import { useAndroidBack } from './use-android-back';

/** Registers an open sheet or drawer. `isCovered` is true while a later one is open over it. */
export function useModalPanel(onClose: () => void): { isCovered: boolean } {
  const { overlayStore } = useStores();
  const [stackDepth, setStackDepth] = useState(Number.POSITIVE_INFINITY);
  const isCovered = useOverlayStore((state) => state.openSheetCount > stackDepth);

  useEffect(() => {
    const unregisterSheet = overlayStore.getState().registerSheet();
    setStackDepth(overlayStore.getState().openSheetCount);
    return unregisterSheet;
  }, [overlayStore]);
  useEffect(() => Keyboard.dismiss(), []);
  useAndroidBack(true, onClose);

  return { isCovered };
}

import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useOverlayStore } from '@/store/stores';

const DOUBLE_TAP_TIMEOUT_MS = 350;

/**
 * Absorbs touches for a moment after a screen or sheet opens or closes, so that the second tap of
 * a double tap does not press the control that has appeared under the finger.
 */
export function DoubleTapGuard() {
  const transitionCount = useOverlayStore((state) => state.transitionCount);
  const [finishedTransitionCount, setFinishedTransitionCount] = useState(transitionCount);

  useEffect(() => {
    const timeoutId = setTimeout(
      () => setFinishedTransitionCount(transitionCount),
      DOUBLE_TAP_TIMEOUT_MS,
    );
    return () => clearTimeout(timeoutId);
  }, [transitionCount]);

  if (finishedTransitionCount === transitionCount) return null;

  return <View testID="double-tap-guard" collapsable={false} style={StyleSheet.absoluteFill} />;
}

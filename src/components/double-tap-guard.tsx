import { Portal } from '@gorhom/portal';
import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

const DOUBLE_TAP_TIMEOUT_MS = 400;

/**
 * Absorbs touches for a moment after it mounts. Rendered after a sheet, it stops the second tap of
 * a double tap from pressing the button that has appeared under the finger.
 */
export function DoubleTapGuard() {
  const [isActive, setIsActive] = useState(true);

  useEffect(() => {
    const timeoutId = setTimeout(() => setIsActive(false), DOUBLE_TAP_TIMEOUT_MS);
    return () => clearTimeout(timeoutId);
  }, []);

  if (!isActive) return null;

  return (
    <Portal>
      <View collapsable={false} style={StyleSheet.absoluteFill} />
    </Portal>
  );
}

import { useEffect } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { StyleSheet } from 'react-native-unistyles';
import { useOverlayStore } from '@/store/stores';
import { Banner } from './banner';

const TOAST_TIMEOUT_MS = 6000;

/** Shows the overlay store's message over every screen and sheet. */
export function Toast() {
  const insets = useSafeAreaInsets();
  const toast = useOverlayStore((state) => state.toast);
  const dismissToast = useOverlayStore((state) => state.dismissToast);

  useEffect(() => {
    if (!toast) return;
    const timeoutId = setTimeout(dismissToast, TOAST_TIMEOUT_MS);
    return () => clearTimeout(timeoutId);
  }, [toast, dismissToast]);

  if (!toast) return null;

  return (
    <View style={styles.toast(insets.top)}>
      <Banner message={toast.message} onDismiss={dismissToast} />
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  toast: (topInset: number) => ({
    position: 'absolute',
    top: topInset + theme.spacing[2],
    alignSelf: 'center',
    width: '100%',
    maxWidth: theme.sizes.maxContentWidth,
    paddingHorizontal: theme.spacing[3],
  }),
}));

import { PortalProvider } from '@gorhom/portal';
import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { useOverlayStore } from '@/store/stores';
import { DoubleTapGuard } from './double-tap-guard';
import { Toast } from './toast';

/** Draws sheets and the toast over `children`, which an open sheet hides from screen readers. */
export function OverlayHost({ children }: PropsWithChildren) {
  const hasOpenSheet = useOverlayStore((state) => state.openSheetCount > 0);

  return (
    <View style={styles.container}>
      <PortalProvider>
        <View aria-hidden={hasOpenSheet} collapsable={false} style={styles.container}>
          {children}
        </View>
      </PortalProvider>
      <Toast />
      <DoubleTapGuard />
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  container: { flex: 1, backgroundColor: theme.colors.background },
}));

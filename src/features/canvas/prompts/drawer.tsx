import BottomSheet, {
  type BottomSheetBackgroundProps,
  BottomSheetScrollView,
} from '@gorhom/bottom-sheet';
import { Portal } from '@gorhom/portal';
import type { PropsWithChildren } from 'react';
import { Pressable, View } from 'react-native';
import { ReduceMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { StyleSheet } from 'react-native-unistyles';
import { PanelHeader } from '@/components/panel-header';
import { useIsMotionReduced } from '@/hooks/use-is-motion-reduced';
import { useModalPanel } from '@/hooks/use-modal-panel';

// The library's own background and handle are screen reader stops with fixed English labels.
function DrawerBackground({ style }: BottomSheetBackgroundProps) {
  return (
    <View style={style}>
      <View style={styles.background} />
    </View>
  );
}

function DrawerHandle() {
  return <View style={styles.handle} />;
}

type DrawerProps = PropsWithChildren<{ title: string; onClose(): void }>;

/**
 * An open modal panel that a downward drag closes. Like a `Sheet`, it renders through a portal, so
 * `children` do not see the contexts of their screen.
 */
export function Drawer({ title, onClose, children }: DrawerProps) {
  const insets = useSafeAreaInsets();
  const isMotionReduced = useIsMotionReduced();
  const { isCovered } = useModalPanel(onClose);

  return (
    <Portal>
      <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={styles.backdrop} />
      <BottomSheet
        // By default the sheet is one adjustable element, which hides its controls from VoiceOver.
        accessible={false}
        accessibilityRole={null}
        accessibilityLabel={null}
        enablePanDownToClose
        // The library reads only the system's preference, and not the app's setting.
        overrideReduceMotion={isMotionReduced ? ReduceMotion.Always : ReduceMotion.Never}
        topInset={insets.top}
        backgroundComponent={DrawerBackground}
        handleComponent={DrawerHandle}
        onClose={onClose}
      >
        <BottomSheetScrollView>
          <View
            role="dialog"
            aria-modal
            aria-hidden={isCovered}
            aria-label={title}
            onAccessibilityEscape={onClose}
            style={styles.dialog}
          >
            <PanelHeader title={title} isCovered={isCovered} onClose={onClose} />
            <View style={styles.content(insets.bottom)}>{children}</View>
          </View>
        </BottomSheetScrollView>
      </BottomSheet>
    </Portal>
  );
}

const styles = StyleSheet.create((theme) => ({
  backdrop: { ...StyleSheet.absoluteFillObject, backgroundColor: theme.colors.backdrop },
  background: {
    flex: 1,
    alignSelf: 'center',
    width: '100%',
    maxWidth: theme.sizes.maxContentWidth,
    borderTopLeftRadius: theme.radii.large,
    borderTopRightRadius: theme.radii.large,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderColor: theme.colors.border,
    backgroundColor: theme.colors.sheetBackground,
  },
  handle: {
    alignSelf: 'center',
    width: theme.spacing[10],
    height: theme.spacing[1],
    marginTop: theme.spacing[2],
    borderRadius: theme.radii.full,
    backgroundColor: theme.colors.border,
  },
  dialog: { alignSelf: 'center', width: '100%', maxWidth: theme.sizes.maxContentWidth },
  content: (bottomInset: number) => ({
    gap: theme.spacing[4],
    paddingHorizontal: theme.sizes.screenMargin,
    paddingTop: theme.spacing[2],
    paddingBottom: bottomInset + theme.spacing[4],
  }),
}));

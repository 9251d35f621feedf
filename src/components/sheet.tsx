import { Portal } from '@gorhom/portal';
import { useIsFocused } from '@react-navigation/native';
import type { PropsWithChildren, ReactNode } from 'react';
import { Pressable, ScrollView, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { StyleSheet } from 'react-native-unistyles';
import { useCompactLayout } from '@/hooks/use-compact-layout';
import { useModalPanel } from '@/hooks/use-modal-panel';
import { DURATIONS_MS } from '@/styles/tokens';
import { PanelHeader } from './panel-header';

type SheetProps = PropsWithChildren<{
  isOpen: boolean;
  title: string;
  onClose(): void;
  /** Buttons that stay in view while the content scrolls, unless the height is compact. */
  footer?: ReactNode;
}>;

/**
 * A modal panel at the bottom of the screen, whose content mounts each time it opens.
 *
 * It renders through a portal in the app's root view, because the app-switcher cover does not
 * reach native modals. Its content therefore sees the app's contexts, and not those of its screen.
 * Keep a text field's state inside the content: props cross the portal one render late.
 */
export function Sheet({ isOpen, ...panelProps }: SheetProps) {
  const isScreenFocused = useIsFocused();
  if (!isOpen || !isScreenFocused) return null;

  return <OpenSheet {...panelProps} />;
}

function OpenSheet({ title, onClose, footer, children }: Omit<SheetProps, 'isOpen'>) {
  const insets = useSafeAreaInsets();
  const { isCovered } = useModalPanel(onClose);
  // A fixed header and footer would leave no room for the content, or for a field above the keyboard.
  const { isCompactHeight } = useCompactLayout();
  const header = <PanelHeader title={title} isCovered={isCovered} onClose={onClose} />;
  const actions = footer && <View style={styles.footer}>{footer}</View>;

  return (
    <Portal>
      <View aria-hidden={isCovered} collapsable={false} style={styles.overlay(insets.top)}>
        <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={styles.backdrop} />
        <KeyboardAvoidingView
          behavior="padding"
          keyboardVerticalOffset={-insets.bottom}
          style={SHRINK_STYLE}
        >
          <Animated.View entering={FadeInDown.duration(DURATIONS_MS.medium)} style={SHRINK_STYLE}>
            <View
              role="dialog"
              aria-modal
              aria-label={title}
              onAccessibilityEscape={onClose}
              style={styles.panel(insets.bottom)}
            >
              {!isCompactHeight && header}
              <ScrollView keyboardShouldPersistTaps="handled" alwaysBounceVertical={false}>
                {isCompactHeight && header}
                <View style={styles.content}>{children}</View>
                {isCompactHeight && actions}
              </ScrollView>
              {!isCompactHeight && actions}
            </View>
          </Animated.View>
        </KeyboardAvoidingView>
      </View>
    </Portal>
  );
}

const SHRINK_STYLE = { flexShrink: 1 };

const styles = StyleSheet.create((theme) => ({
  overlay: (topInset: number) => ({
    ...StyleSheet.absoluteFillObject,
    justifyContent: 'flex-end',
    paddingTop: topInset + theme.spacing[4],
  }),
  backdrop: { ...StyleSheet.absoluteFillObject, backgroundColor: theme.colors.backdrop },
  panel: (bottomInset: number) => ({
    flexShrink: 1,
    alignSelf: 'center',
    width: '100%',
    maxWidth: theme.sizes.maxContentWidth,
    paddingTop: theme.spacing[3],
    paddingBottom: bottomInset + theme.spacing[2],
    borderTopLeftRadius: theme.radii.large,
    borderTopRightRadius: theme.radii.large,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderColor: theme.colors.border,
    backgroundColor: theme.colors.sheetBackground,
  }),
  content: {
    gap: theme.spacing[4],
    paddingHorizontal: theme.sizes.screenMargin,
    paddingTop: theme.spacing[2],
    paddingBottom: theme.spacing[4],
  },
  footer: {
    gap: theme.spacing[2],
    paddingHorizontal: theme.sizes.screenMargin,
    paddingVertical: theme.spacing[2],
  },
}));

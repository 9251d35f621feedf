import { Portal } from '@gorhom/portal';
import { useIsFocused } from '@react-navigation/native';
import { type PropsWithChildren, type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Pressable, ScrollView, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { StyleSheet } from 'react-native-unistyles';
import { useAndroidBack } from '@/hooks/use-android-back';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useOverlayStore } from '@/store/stores';
import { DURATIONS_MS } from '@/styles/tokens';
import { IconButton } from './icon-button';
import { Typography } from './typography';

type SheetProps = PropsWithChildren<{
  isOpen: boolean;
  title: string;
  onClose(): void;
  /** Buttons that stay in view while the content scrolls. */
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
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const registerSheet = useOverlayStore((state) => state.registerSheet);

  useEffect(registerSheet, [registerSheet]);
  useEffect(() => Keyboard.dismiss(), []);
  useAndroidBack(true, onClose);
  useAnnouncement(title);

  return (
    <Portal>
      <View style={styles.overlay(insets.top)}>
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
              <View style={styles.header}>
                <Typography role="heading" variant="heading">
                  {title}
                </Typography>
                <IconButton
                  icon="close"
                  color="textSecondary"
                  accessibilityLabel={t('common.close')}
                  onPress={onClose}
                />
              </View>
              <ScrollView keyboardShouldPersistTaps="handled" alwaysBounceVertical={false}>
                <View style={styles.content}>{children}</View>
              </ScrollView>
              {footer && <View style={styles.footer}>{footer}</View>}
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
    paddingBottom: bottomInset + theme.spacing[2],
    borderTopLeftRadius: theme.radii.large,
    borderTopRightRadius: theme.radii.large,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderColor: theme.colors.border,
    backgroundColor: theme.colors.sheetBackground,
  }),
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingTop: theme.spacing[3],
    paddingLeft: theme.sizes.screenMargin,
    paddingRight: theme.spacing[3],
  },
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

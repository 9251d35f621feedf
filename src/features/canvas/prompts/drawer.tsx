import BottomSheet, {
  type BottomSheetBackgroundProps,
  BottomSheetScrollView,
} from '@gorhom/bottom-sheet';
import { Portal } from '@gorhom/portal';
import { type PropsWithChildren, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { StyleSheet } from 'react-native-unistyles';
import { IconButton } from '@/components/icon-button';
import { Typography } from '@/components/typography';
import { useAndroidBack } from '@/hooks/use-android-back';
import { useOverlayStore } from '@/store/stores';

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
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const registerSheet = useOverlayStore((state) => state.registerSheet);

  useEffect(registerSheet, [registerSheet]);
  useAndroidBack(true, onClose);

  return (
    <Portal>
      <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={styles.backdrop} />
      <BottomSheet
        // By default the sheet is one adjustable element, which hides its controls from VoiceOver.
        accessible={false}
        accessibilityRole={null}
        accessibilityLabel={null}
        enablePanDownToClose
        topInset={insets.top}
        backgroundComponent={DrawerBackground}
        handleComponent={DrawerHandle}
        onClose={onClose}
      >
        <BottomSheetScrollView>
          <View
            role="dialog"
            aria-modal
            aria-label={title}
            onAccessibilityEscape={onClose}
            style={styles.content(insets.bottom)}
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
            {children}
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
  content: (bottomInset: number) => ({
    alignSelf: 'center',
    gap: theme.spacing[4],
    width: '100%',
    maxWidth: theme.sizes.maxContentWidth,
    paddingHorizontal: theme.sizes.screenMargin,
    paddingBottom: bottomInset + theme.spacing[4],
  }),
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginRight: -theme.spacing[3],
    marginBottom: -theme.spacing[2],
  },
}));

import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { type PropsWithChildren, type ReactNode, use } from 'react';
import { View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { StyleSheet } from 'react-native-unistyles';
import { useCompactLayout } from '@/hooks/use-compact-layout';
import { useLayoutSize } from '@/hooks/use-layout-size';
import { SPACING } from '@/styles/tokens';
import { BottomFade } from './bottom-fade';
import { SaveErrorBanner } from './save-error-banner';

const SCROLL_CONTENT_STYLE = { flexGrow: 1 };

type ScreenLayoutProps = PropsWithChildren<{
  /** Stays above the content: a `ScreenHeader` on a stack screen. */
  header?: ReactNode;
  /** The screen's primary button. It stays above the keyboard, unless the height is compact. */
  footer?: ReactNode;
  /** When false, `children` fill the content area without margins, and do their own scrolling. */
  isScrollable?: boolean;
}>;

/** Handles a screen's safe areas, keyboard and maximum width, and reports unsaved drafts. */
export function ScreenLayout({ header, footer, isScrollable = true, children }: ScreenLayoutProps) {
  const insets = useSafeAreaInsets();
  const tabBarHeight = use(BottomTabBarHeightContext);
  const footerLayout = useLayoutSize();
  const isInTab = tabBarHeight !== undefined;
  // A fixed footer would leave no room for the focused field above the keyboard.
  const isFooterInContent = useCompactLayout().isCompactHeight && isScrollable;
  const fixedFooterHeight = isFooterInContent ? 0 : footerLayout.size.height;

  return (
    <View style={styles.screen(insets.top, isInTab ? 0 : insets.bottom)}>
      <View style={styles.column}>
        {header}
        <SaveErrorBanner />
        <View style={styles.body}>
          {isScrollable ? (
            <KeyboardAwareScrollView
              // Leaves room under the focused field for its message.
              bottomOffset={fixedFooterHeight + SPACING[12]}
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={SCROLL_CONTENT_STYLE}
            >
              <View style={[styles.content, !header && styles.contentWithoutHeader]}>
                {children}
              </View>
              {footer && isFooterInContent && (
                <View style={[styles.footer, styles.footerInContent]}>{footer}</View>
              )}
            </KeyboardAwareScrollView>
          ) : (
            children
          )}
          {(isScrollable || isInTab) && <BottomFade />}
        </View>
        {footer && !isFooterInContent && (
          <KeyboardStickyView offset={{ opened: tabBarHeight ?? insets.bottom }}>
            <View onLayout={footerLayout.onLayout} style={styles.footer}>
              {footer}
            </View>
          </KeyboardStickyView>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  screen: (topInset: number, bottomInset: number) => ({
    flex: 1,
    paddingTop: topInset + theme.spacing[2],
    paddingBottom: bottomInset,
    backgroundColor: theme.colors.background,
  }),
  column: { flex: 1, alignSelf: 'center', width: '100%', maxWidth: theme.sizes.maxContentWidth },
  body: { flex: 1 },
  content: {
    flexGrow: 1,
    gap: theme.spacing[4],
    paddingHorizontal: theme.sizes.screenMargin,
    paddingBottom: theme.spacing[4],
  },
  contentWithoutHeader: { paddingTop: theme.spacing[4] },
  footer: {
    gap: theme.spacing[1],
    paddingHorizontal: theme.sizes.screenMargin,
    paddingTop: theme.spacing[1],
    paddingBottom: theme.spacing[2],
    backgroundColor: theme.colors.background,
  },
  footerInContent: { paddingBottom: theme.spacing[6] },
}));

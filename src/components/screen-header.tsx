import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { MAX_TOOLBAR_FONT_SCALE } from '@/styles/tokens';
import { IconButton } from './icon-button';
import { Typography } from './typography';

type ScreenHeaderProps = {
  caption?: string;
  /** An icon button, opposite Back. */
  action?: ReactNode;
  /** Replaces closing the screen, for a screen with steps of its own. */
  onBack?(): void;
};

/** The bar at the top of a stack screen. */
export function ScreenHeader({ caption, action, onBack }: ScreenHeaderProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  function goBack(): void {
    // The second press of a double tap arrives while the screen is closing.
    if (navigation.isFocused()) navigation.goBack();
  }

  return (
    <View style={styles.header}>
      <IconButton
        icon="chevron-back"
        accessibilityLabel={t('common.back')}
        onPress={onBack ?? goBack}
      />
      <Typography
        variant="label"
        color="textSecondary"
        isCentered
        maxFontSizeMultiplier={MAX_TOOLBAR_FONT_SCALE}
      >
        {caption}
      </Typography>
      <View style={styles.action}>{action}</View>
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: theme.spacing[3],
  },
  action: { minWidth: theme.sizes.touchTarget },
}));

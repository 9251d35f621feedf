import type { StyleProp, ViewStyle } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import type { ColorName } from '@/styles/themes';
import { Icon, type IconName } from './icon';
import { SpringPressable } from './spring-pressable';
import { Typography } from './typography';

type ButtonVariant = 'primary' | 'secondary' | 'danger' | 'link' | 'plain';

const VARIANT_COLORS: Record<ButtonVariant, { fill?: ColorName; content: ColorName }> = {
  primary: { fill: 'accent', content: 'textOnAccent' },
  secondary: { fill: 'cardBackground', content: 'textPrimary' },
  danger: { fill: 'cardBackground', content: 'danger' },
  link: { content: 'accentText' },
  plain: { content: 'textSecondary' },
};

type ButtonProps = {
  label: string;
  onPress(): void;
  variant?: ButtonVariant;
  icon?: IconName;
  /** 44 points high, as `link` and `plain` buttons always are. */
  isCompact?: boolean;
  isDisabled?: boolean;
  accessibilityLabel?: string;
  maxFontSizeMultiplier?: number;
  style?: StyleProp<ViewStyle>;
};

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isCompact = false,
  isDisabled = false,
  accessibilityLabel = label,
  maxFontSizeMultiplier,
  style,
}: ButtonProps) {
  const isMuted = isDisabled && variant === 'primary';
  const { fill, content } = VARIANT_COLORS[isMuted ? 'secondary' : variant];
  const isLarge = fill !== undefined && !isCompact;

  return (
    <SpringPressable
      aria-label={accessibilityLabel}
      disabled={isDisabled}
      onPress={() => onPress()}
      containerStyle={[styles.container, style]}
      style={[styles.button, fill && styles.filled(fill), isLarge && styles.large]}
    >
      {icon && <Icon name={icon} size={isLarge ? 20 : 18} color={content} />}
      <Typography
        variant={isLarge ? 'body' : 'callout'}
        color={content}
        isBold={fill !== undefined}
        isCentered
        maxFontSizeMultiplier={maxFontSizeMultiplier}
      >
        {label}
      </Typography>
    </SpringPressable>
  );
}

const styles = StyleSheet.create((theme) => ({
  container: { maxWidth: '100%', justifyContent: 'center' },
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: theme.spacing[2],
    minHeight: theme.sizes.touchTarget,
    minWidth: theme.sizes.touchTarget,
    paddingVertical: theme.spacing[2],
    borderRadius: theme.sizes.button / 2,
  },
  filled: (fill: ColorName) => ({
    paddingHorizontal: theme.spacing[4],
    backgroundColor: theme.colors[fill],
    borderWidth: 1,
    borderColor: theme.colors.outline,
  }),
  large: { minHeight: theme.sizes.button },
}));

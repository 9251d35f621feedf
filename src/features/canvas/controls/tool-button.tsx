import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { Icon, type IconName } from '@/components/icon';
import { SpringPressable } from '@/components/spring-pressable';
import { Typography } from '@/components/typography';
import { MAX_TOOLBAR_FONT_SCALE } from '@/styles/tokens';

type ToolButtonProps = {
  icon: IconName;
  label: string;
  onPress(): void;
  accessibilityLabel?: string;
  /** Makes the button a switch. */
  isChecked?: boolean;
  /** Defaults to `isChecked`. */
  isAccented?: boolean;
  isDisabled?: boolean;
};

export function ToolButton({
  icon,
  label,
  onPress,
  accessibilityLabel = label,
  isChecked,
  isAccented = isChecked,
  isDisabled = false,
}: ToolButtonProps) {
  const color = isAccented ? 'accentText' : 'textPrimary';

  return (
    <SpringPressable
      role={isChecked === undefined ? 'button' : 'switch'}
      aria-label={accessibilityLabel}
      aria-checked={isChecked}
      disabled={isDisabled}
      onPress={() => onPress()}
      containerStyle={styles.container}
      style={styles.button}
    >
      <Icon name={icon} size={24} color={color} />
      <Typography
        variant="footnote"
        color={color}
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={MAX_TOOLBAR_FONT_SCALE}
      >
        {label}
      </Typography>
    </SpringPressable>
  );
}

/** Gives its `ToolButton` children equal widths. */
export function ToolRow({ children }: PropsWithChildren) {
  return <View style={styles.row}>{children}</View>;
}

const styles = StyleSheet.create((theme) => ({
  row: { flexDirection: 'row' },
  container: { flex: 1 },
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: theme.spacing[1],
    minHeight: theme.sizes.canvasTouchTarget,
  },
}));

import type { StyleProp, ViewStyle } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { Icon, type IconName } from './icon';
import { SpringPressable } from './spring-pressable';
import { Typography } from './typography';

type ChipProps = {
  label: string;
  onPress(): void;
  role?: 'button' | 'checkbox' | 'radio';
  isSelected?: boolean;
  icon?: IconName;
  trailingIcon?: IconName;
  /** Fills a grid's cell, with narrower padding. */
  isInGrid?: boolean;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
};

export function Chip({
  label,
  onPress,
  role = 'button',
  isSelected = false,
  icon,
  trailingIcon,
  isInGrid = false,
  accessibilityLabel = label,
  style,
}: ChipProps) {
  const contentColor = isSelected ? 'textOnAccent' : 'textPrimary';

  return (
    <SpringPressable
      role={role}
      aria-label={accessibilityLabel}
      aria-checked={role === 'button' ? undefined : isSelected}
      onPress={() => onPress()}
      containerStyle={[styles.container, style]}
      style={[styles.chip, isSelected && styles.selected, isInGrid && styles.inGrid]}
    >
      {icon && <Icon name={icon} size={16} color={contentColor} />}
      <Typography color={contentColor} isBold={isSelected} isCentered>
        {label}
      </Typography>
      {trailingIcon && <Icon name={trailingIcon} size={16} color={contentColor} />}
    </SpringPressable>
  );
}

const styles = StyleSheet.create((theme) => ({
  container: { maxWidth: '100%', justifyContent: 'center' },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minHeight: theme.sizes.touchTarget,
    minWidth: theme.sizes.touchTarget,
    paddingHorizontal: theme.spacing[4],
    paddingVertical: theme.spacing[1],
    borderRadius: theme.sizes.button / 2,
    borderWidth: 1,
    borderColor: theme.colors.outline,
    backgroundColor: theme.colors.cardBackground,
  },
  selected: { backgroundColor: theme.colors.accent },
  inGrid: { flexGrow: 1, paddingHorizontal: 0 },
}));

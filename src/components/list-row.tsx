import type { ReactNode } from 'react';
import { type AccessibilityProps, View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { useCompactLayout } from '@/hooks/use-compact-layout';
import { Icon, type IconName } from './icon';
import { SpringPressable } from './spring-pressable';
import { Typography } from './typography';

export type ListRowProps = Pick<AccessibilityProps, 'role' | 'aria-checked'> & {
  label: string;
  onPress(): void;
  description?: string;
  /** The current value of the setting that the row opens. */
  value?: string;
  icon?: IconName;
  /** Shown at the row's end. Defaults to a chevron; pass `null` for none. */
  accessory?: ReactNode;
  isDestructive?: boolean;
  isDisabled?: boolean;
};

export function ListRow({
  label,
  onPress,
  description,
  value,
  icon,
  accessory = <Icon name="chevron-forward" size={18} color="textSecondary" />,
  isDestructive = false,
  isDisabled = false,
  ...accessibilityProps
}: ListRowProps) {
  const { isCompactWidth } = useCompactLayout();

  return (
    <SpringPressable
      aria-label={value ? `${label}, ${value}` : label}
      accessibilityHint={description}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={styles.row}
      {...accessibilityProps}
    >
      {icon && !isCompactWidth && (
        <Icon name={icon} color={isDestructive ? 'danger' : 'accentText'} />
      )}
      <View style={styles.text}>
        <View style={styles.titleLine}>
          <Typography color={isDestructive ? 'danger' : 'textPrimary'}>{label}</Typography>
          {value !== undefined && <Typography color="textSecondary">{value}</Typography>}
        </View>
        {description !== undefined && (
          <Typography variant="caption" color="textSecondary">
            {description}
          </Typography>
        )}
      </View>
      {accessory}
    </SpringPressable>
  );
}

const styles = StyleSheet.create((theme) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: theme.spacing[3],
    minHeight: theme.sizes.button,
    paddingHorizontal: theme.spacing[4],
    paddingVertical: 10,
  },
  text: { flex: 1 },
  titleLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: theme.spacing[3],
  },
}));

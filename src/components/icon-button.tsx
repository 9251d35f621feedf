import type { StyleProp, ViewStyle } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import type { ColorName } from '@/styles/themes';
import { SIZES } from '@/styles/tokens';
import { Icon, type IconName } from './icon';
import { SpringPressable } from './spring-pressable';

type IconButtonProps = {
  icon: IconName;
  accessibilityLabel: string;
  onPress(): void;
  color?: ColorName;
  fill?: ColorName;
  /** Diameter in points. */
  size?: number;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
};

export function IconButton({
  icon,
  accessibilityLabel,
  onPress,
  color,
  fill,
  size = SIZES.touchTarget,
  isDisabled = false,
  style,
}: IconButtonProps) {
  return (
    <SpringPressable
      aria-label={accessibilityLabel}
      disabled={isDisabled}
      onPress={() => onPress()}
      containerStyle={style}
      style={[styles.button(size), fill && styles.filled(fill)]}
    >
      <Icon name={icon} size={24} color={color} />
    </SpringPressable>
  );
}

const styles = StyleSheet.create((theme) => ({
  button: (size: number) => ({
    width: size,
    height: size,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: theme.radii.full,
  }),
  filled: (fill: ColorName) => ({
    backgroundColor: theme.colors[fill],
    borderWidth: 1,
    borderColor: theme.colors.outline,
  }),
}));

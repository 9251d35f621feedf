import Ionicons from '@expo/vector-icons/Ionicons';
import { useUnistyles } from 'react-native-unistyles';
import type { ColorName } from '@/styles/themes';

export type IconName = keyof typeof Ionicons.glyphMap;

type IconProps = { name: IconName; size?: number; color?: ColorName };

/** Decorative: the control that holds the icon carries the accessibility label. */
export function Icon({ name, size = 22, color = 'textPrimary' }: IconProps) {
  const { theme } = useUnistyles();
  return <Ionicons aria-hidden name={name} size={size} color={theme.colors[color]} />;
}

import Ionicons from '@expo/vector-icons/Ionicons';
import { Fraunces_600SemiBold } from '@expo-google-fonts/fraunces/600SemiBold';
import { SpaceMono_400Regular } from '@expo-google-fonts/space-mono/400Regular';
import { FONT_FAMILIES } from './tokens';

export const FONT_ASSETS = {
  [FONT_FAMILIES.serif]: Fraunces_600SemiBold,
  [FONT_FAMILIES.mono]: SpaceMono_400Regular,
  ...Ionicons.font,
};

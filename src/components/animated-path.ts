import Animated from 'react-native-reanimated';
import { Path } from 'react-native-svg';

/**
 * Animated props bypass the JavaScript of `Path`, so animate only those that the native view parses
 * itself: `d`, and numeric widths, opacities and offsets.
 */
export const AnimatedPath = Animated.createAnimatedComponent(Path);

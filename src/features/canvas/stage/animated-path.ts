import Animated from 'react-native-reanimated';
import { Path } from 'react-native-svg';

/** The native path parses `d` and `strokeWidth` itself, so Reanimated can set them directly. */
export const AnimatedPath = Animated.createAnimatedComponent(Path);

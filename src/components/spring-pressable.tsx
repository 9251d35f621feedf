import type { ReactNode } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';
import { StyleSheet } from 'react-native-unistyles';
import { PRESS_SPRING } from '@/styles/tokens';

const PRESSED_SCALE = 0.97;

type SpringPressableProps = Omit<
  PressableProps,
  'style' | 'children' | 'onPressIn' | 'onPressOut'
> & {
  children: ReactNode;
  /**
   * The control's appearance. It fills the container's height. Set `flexGrow: 0` where the content
   * decides the container's width: Yoga would expand that container to all the available height.
   */
  style?: StyleProp<ViewStyle>;
  /** The control's position and size in its parent. */
  containerStyle?: StyleProp<ViewStyle>;
};

/** The base of every control: a button that dims and springs while it is pressed. */
export function SpringPressable({
  style,
  containerStyle,
  ...pressableProps
}: SpringPressableProps) {
  const scale = useSharedValue(1);
  const animatedStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));

  return (
    <Animated.View style={[containerStyle, animatedStyle]}>
      <Pressable
        role="button"
        onPressIn={() => scale.set(withSpring(PRESSED_SCALE, PRESS_SPRING))}
        onPressOut={() => scale.set(withSpring(1, PRESS_SPRING))}
        style={({ pressed }) => [
          styles.pressable,
          style,
          pressed && styles.pressed,
          pressableProps.disabled && styles.disabled,
        ]}
        {...pressableProps}
      />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  pressable: { flexGrow: 1 },
  pressed: { opacity: 0.75 },
  disabled: { opacity: 0.4 },
});

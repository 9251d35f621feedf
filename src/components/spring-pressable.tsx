import { type ReactNode, use } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';
import { StyleSheet } from 'react-native-unistyles';
import { PRESS_SPRING } from '@/styles/tokens';
import { InputBlockedContext } from './input-blocked-context';

const PRESSED_SCALE = 0.97;

type SpringPressableProps = Omit<
  PressableProps,
  'style' | 'children' | 'onPressIn' | 'onPressOut'
> & {
  children: ReactNode;
  /**
   * The control's appearance. Use `flexGrow` only when `containerStyle` sets the width: Yoga would
   * expand a content-sized container to all the available height.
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
  const isInputBlocked = use(InputBlockedContext);
  const scale = useSharedValue(1);
  const animatedStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));

  return (
    <Animated.View style={[containerStyle, animatedStyle]}>
      <Pressable
        role="button"
        onPressIn={() => scale.set(withSpring(PRESSED_SCALE, PRESS_SPRING))}
        onPressOut={() => scale.set(withSpring(1, PRESS_SPRING))}
        style={({ pressed }) => [
          style,
          pressed && styles.pressed,
          pressableProps.disabled && styles.disabled,
        ]}
        {...pressableProps}
        disabled={pressableProps.disabled || isInputBlocked}
      />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.75 },
  disabled: { opacity: 0.4 },
});

import { type ReactNode, useRef } from 'react';
import { type AccessibilityActionEvent, type DimensionValue, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { StyleSheet } from 'react-native-unistyles';
import { useLayoutSize } from '@/hooks/use-layout-size';
import { clampNumber, roundToDecimals } from '@/lib/geometry/number';

export const TRACK_HEIGHT = 4;
const THUMB_SIZE_PT = 24;
/** A drag must start sideways by this many points, so that a vertical one scrolls the screen. */
const DRAG_THRESHOLD_PT = 4;
const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

export type SliderControlProps = {
  accessibilityLabel: string;
  /** The value as a screen reader speaks it. */
  valueText: string;
  /** `undefined` until the user sets it. */
  value: number | undefined;
  minimum: number;
  maximum: number;
  step: number;
  /** The change per screen reader action. Defaults to `step`. */
  accessibilityStep?: number;
  onChange(value: number): void;
  /** Called once with the final value of each drag, tap or screen reader action. */
  onChangeEnd?(value: number): void;
  /** Marks drawn over the track, which they can position by percentage. */
  children?: ReactNode;
};

export function getSliderPercent({
  value,
  minimum,
  maximum,
}: Pick<SliderControlProps, 'value' | 'minimum' | 'maximum'>): number {
  return value === undefined ? 0 : clampNumber((value - minimum) / (maximum - minimum), 0, 1) * 100;
}

export function SliderFill({ position }: { position: DimensionValue }) {
  return <View style={[styles.fill, { width: position }]} />;
}

export function SliderThumb({ position }: { position: DimensionValue }) {
  return <View style={[styles.thumb, { left: position }]} />;
}

/** A slider's empty track, gestures and accessibility. `children` draw the fill and the thumb. */
export function SliderControl({
  accessibilityLabel,
  valueText,
  value,
  minimum,
  maximum,
  step,
  accessibilityStep = step,
  onChange,
  onChangeEnd,
  children,
}: SliderControlProps) {
  const { size, onLayout } = useLayoutSize();
  const dragValue = useRef(minimum);

  function snapValue(exactValue: number): number {
    const steppedValue = minimum + Math.round((exactValue - minimum) / step) * step;
    return clampNumber(roundToDecimals(steppedValue, 6), minimum, maximum);
  }

  function getTouchValue(x: number): number {
    const touchFraction = (x - THUMB_SIZE_PT / 2) / (size.width - THUMB_SIZE_PT);
    return snapValue(minimum + touchFraction * (maximum - minimum));
  }

  function handleDrag({ x }: { x: number }): void {
    dragValue.current = getTouchValue(x);
    onChange(dragValue.current);
  }

  function commitValue(finalValue: number): void {
    onChange(finalValue);
    onChangeEnd?.(finalValue);
  }

  function handleAccessibilityAction({ nativeEvent }: AccessibilityActionEvent): void {
    const change = nativeEvent.actionName === 'increment' ? accessibilityStep : -accessibilityStep;
    commitValue(value === undefined ? minimum : snapValue(value + change));
  }

  const drag = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-DRAG_THRESHOLD_PT, DRAG_THRESHOLD_PT])
    .onStart(handleDrag)
    .onUpdate(handleDrag)
    .onEnd(() => onChangeEnd?.(dragValue.current));
  const tap = Gesture.Tap()
    .runOnJS(true)
    .maxDistance(THUMB_SIZE_PT / 2)
    .onStart(({ x }) => commitValue(getTouchValue(x)));

  return (
    <GestureDetector gesture={Gesture.Race(drag, tap)} touchAction="pan-y">
      <View
        accessible
        // On iOS, `role="slider"` sets no trait, so VoiceOver could not adjust the value.
        accessibilityRole="adjustable"
        aria-label={accessibilityLabel}
        // Android accepts only integers in an accessibility range.
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={Math.round(getSliderPercent({ value, minimum, maximum }))}
        aria-valuetext={valueText}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={handleAccessibilityAction}
        onLayout={onLayout}
        style={styles.slider}
      >
        <View style={styles.track}>{children}</View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create((theme) => ({
  slider: {
    height: theme.sizes.touchTarget,
    justifyContent: 'center',
    paddingHorizontal: THUMB_SIZE_PT / 2,
  },
  track: {
    height: TRACK_HEIGHT,
    justifyContent: 'center',
    borderRadius: theme.radii.full,
    backgroundColor: theme.colors.border,
    pointerEvents: 'none',
  },
  fill: { height: '100%', borderRadius: theme.radii.full, backgroundColor: theme.colors.accent },
  thumb: {
    position: 'absolute',
    width: THUMB_SIZE_PT,
    height: THUMB_SIZE_PT,
    marginLeft: -THUMB_SIZE_PT / 2,
    borderRadius: theme.radii.full,
    borderWidth: 1,
    borderColor: theme.colors.outline,
    backgroundColor: theme.colors.thumb,
    boxShadow: `0 1px 5px ${theme.colors.backdrop}`,
  },
}));

import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type AccessibilityActionEvent, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { StyleSheet } from 'react-native-unistyles';
import type { Point } from '@/models/geometry';
import { CANVAS_COLORS } from '@/styles/canvas-colors';

const RING_SIZE_PT = 28;
const CENTER_DOT_SIZE_PT = 4;
/** The distance that one screen reader action moves the handle, in points. */
const ACCESSIBILITY_STEP_PT = 6;
const MOVE_ACTIONS = [
  { name: 'left', x: -1, y: 0 },
  { name: 'right', x: 1, y: 0 },
  { name: 'up', x: 0, y: -1 },
  { name: 'down', x: 0, y: 1 },
] as const;

type DragHandleProps = {
  accessibilityLabel: string;
  /** The handle's centre in its parent, in points. */
  position: Point;
  onDragStart?(): void;
  onMove(position: Point): void;
  /** Called after each drag or screen reader action. */
  onMoveEnd?(): void;
};

/** A ring that a finger drags and a screen reader moves in steps. It is hollow, to show its target. */
export function DragHandle({
  accessibilityLabel,
  position,
  onDragStart,
  onMove,
  onMoveEnd,
}: DragHandleProps) {
  const { t } = useTranslation();
  const [isPressed, setIsPressed] = useState(false);
  // Window coordinates are used, because the handle's own move with it.
  const touchOffset = useRef({ x: 0, y: 0 });

  const drag = Gesture.Pan()
    .withTestId(accessibilityLabel)
    .runOnJS(true)
    .minDistance(0)
    .maxPointers(1)
    .onBegin(({ absoluteX, absoluteY }) => {
      touchOffset.current = { x: position.x - absoluteX, y: position.y - absoluteY };
      setIsPressed(true);
    })
    .onStart(() => onDragStart?.())
    .onUpdate(({ absoluteX, absoluteY }) =>
      onMove({ x: absoluteX + touchOffset.current.x, y: absoluteY + touchOffset.current.y }),
    )
    .onEnd(() => onMoveEnd?.())
    .onFinalize(() => setIsPressed(false));

  function handleAccessibilityAction({ nativeEvent }: AccessibilityActionEvent): void {
    const action = MOVE_ACTIONS.find(({ name }) => name === nativeEvent.actionName);
    if (!action) return;
    onMove({
      x: position.x + action.x * ACCESSIBILITY_STEP_PT,
      y: position.y + action.y * ACCESSIBILITY_STEP_PT,
    });
    onMoveEnd?.();
  }

  return (
    <GestureDetector gesture={drag}>
      <View
        accessible
        role="button"
        aria-label={accessibilityLabel}
        accessibilityActions={MOVE_ACTIONS.map(({ name }) => ({
          name,
          label: t(`canvas.position.actions.${name}`),
        }))}
        onAccessibilityAction={handleAccessibilityAction}
        style={[styles.handle, { left: position.x, top: position.y }]}
      >
        <View style={[styles.ring, isPressed && styles.pressedRing]}>
          <View style={styles.centerDot} />
        </View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create((theme) => ({
  handle: {
    position: 'absolute',
    alignItems: 'center',
    justifyContent: 'center',
    width: theme.sizes.canvasTouchTarget,
    height: theme.sizes.canvasTouchTarget,
    marginLeft: -theme.sizes.canvasTouchTarget / 2,
    marginTop: -theme.sizes.canvasTouchTarget / 2,
  },
  ring: {
    alignItems: 'center',
    justifyContent: 'center',
    width: RING_SIZE_PT,
    height: RING_SIZE_PT,
    borderRadius: theme.radii.full,
    borderWidth: 3,
    borderColor: CANVAS_COLORS.cornerMark,
    boxShadow: `0 0 3px 1px ${theme.colors.backdrop}`,
  },
  pressedRing: { width: theme.sizes.canvasTouchTarget, height: theme.sizes.canvasTouchTarget },
  centerDot: {
    width: CENTER_DOT_SIZE_PT,
    height: CENTER_DOT_SIZE_PT,
    borderRadius: theme.radii.full,
    backgroundColor: CANVAS_COLORS.cornerMark,
  },
}));

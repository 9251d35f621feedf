import { useMemo } from 'react';
import { Gesture, type GestureTouchEvent } from 'react-native-gesture-handler';
import { createTouchTransformer, type TransformTarget } from '@/lib/geometry/touch-transform';

/** The `allTouches` of an up event still include the lifted fingers. */
function getRemainingTouches({ allTouches, changedTouches }: GestureTouchEvent) {
  return allTouches.filter((touch) => !changedTouches.some(({ id }) => id === touch.id));
}

/**
 * Returns one gesture that drags, pinches and twists `target`.
 *
 * It reads raw touches, because the pinch and rotation recognisers measure on the screen and not on
 * a tilted sheet. A pan supplies them: unlike a manual gesture, it ends when the last finger lifts.
 */
export function useTransformGesture(target: TransformTarget | null) {
  return useMemo(() => {
    const transformer = target && createTouchTransformer(target);

    return Gesture.Pan()
      .withTestId('stage-gesture')
      .runOnJS(true)
      .onTouchesDown((event) => transformer?.setTouches(event.allTouches))
      .onTouchesMove((event) => transformer?.moveTouches(event.allTouches))
      .onTouchesUp((event) => transformer?.setTouches(getRemainingTouches(event)))
      .onFinalize(() => transformer?.endGesture());
  }, [target]);
}

import { type PropsWithChildren, useLayoutEffect, useMemo } from 'react';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { StyleSheet } from 'react-native-unistyles';
import { fitAspect } from '@/lib/geometry/quad';
import { useCanvas, useStageStore } from '../canvas-context';
import { StageHandles } from './stage-handles';
import { useGestureTarget } from './use-gesture-target';
import { useTransformGesture } from './use-transform-gesture';

type ViewportProps = PropsWithChildren<{
  aspect: number;
  /** The least distance from the stage's edges, in points. */
  margin?: number;
}>;

/** Centres `children` in the stage, in the largest box of `aspect`. The whole stage takes touches. */
export function Viewport({ aspect, margin = 0, children }: ViewportProps) {
  const { stageStore } = useCanvas();
  const stageSize = useStageStore((state) => state.stageSize);
  const gesture = useTransformGesture(useGestureTarget());

  const viewportSize = useMemo(() => {
    const width = Math.max(stageSize.width - 2 * margin, 0);
    const height = Math.max(stageSize.height - 2 * margin, 0);
    return fitAspect(aspect, { width, height });
  }, [aspect, margin, stageSize]);

  useLayoutEffect(() => stageStore.setState({ viewportSize }), [stageStore, viewportSize]);

  return (
    <>
      <GestureDetector gesture={gesture}>
        <View collapsable={false} style={styles.stageArea}>
          <View pointerEvents="box-only" style={viewportSize}>
            {children}
          </View>
        </View>
      </GestureDetector>
      {/* Outside the detector, so that dragging a handle does not start the stage's gesture. */}
      <View pointerEvents="box-none" style={[styles.stageArea, styles.handleArea]}>
        <View pointerEvents="box-none" style={viewportSize}>
          <StageHandles />
        </View>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  stageArea: { ...StyleSheet.absoluteFillObject, alignItems: 'center', justifyContent: 'center' },
  handleArea: { overflow: 'hidden' },
});

import { type PropsWithChildren, useLayoutEffect } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { useCanvas, useStageStore } from '../canvas-context';
import { mapFrameToViewport } from './frame-zoom';
import type { LiveState } from './live-store';

/**
 * Applies the zoom to the camera's picture, `children`, and keeps the stage's sheet on that picture,
 * without a React render. Overlays are projected again instead of scaled, so they stay sharp.
 */
export function ZoomedFrame({ children }: PropsWithChildren) {
  const { liveStore, stageStore } = useCanvas();
  const { width, height } = useStageStore((state) => state.viewportSize);
  const sharedZoom = useSharedValue(liveStore.getState().zoom);

  useLayoutEffect(() => {
    function updateStage({ sheetCorners, zoom }: LiveState): void {
      stageStore.setState({ sheetCorners: mapFrameToViewport(sheetCorners, zoom) });
    }

    updateStage(liveStore.getState());
    return liveStore.subscribe((state, { sheetCorners, zoom }) => {
      if (state.zoom !== zoom) sharedZoom.set(state.zoom);
      if (state.zoom !== zoom || state.sheetCorners !== sheetCorners) updateStage(state);
    });
  }, [liveStore, sharedZoom, stageStore]);

  const animatedStyle = useAnimatedStyle(() => {
    const { scale, tx, ty } = sharedZoom.get();
    return { transform: [{ translateX: tx * width }, { translateY: ty * height }, { scale }] };
  });

  return (
    <Animated.View testID="zoomed-frame" style={[StyleSheet.absoluteFill, animatedStyle]}>
      {children}
    </Animated.View>
  );
}

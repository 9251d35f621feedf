import { useCallback } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAnimatedProps } from 'react-native-reanimated';
import Svg from 'react-native-svg';
import { AnimatedPath } from '@/components/animated-path';
import { getDistance, interpolatePoint } from '@/lib/geometry/point';
import { getPaperQuad } from '@/lib/geometry/quad';
import type { PointProjection } from '@/lib/guide/guide-paths';
import type { Point, Quad } from '@/models/geometry';
import { CANVAS_COLORS } from '@/styles/canvas-colors';
import { useCanvas, useLiveStore } from '../canvas-context';
import { useProjectedValue } from '../stage/use-projected-value';
import { selectSheetStatus } from './live-store';

/** In paper widths. */
const MARK_LENGTH = 0.07;
const MARK_STROKE_WIDTH = 3;
const HELD_POSE_OPACITY = 0.45;

/** Returns SVG path data with three points per corner, of which the second is the corner itself. */
function formatCornerMarks(paperQuad: Quad, projectPoint: PointProjection): string {
  const marks = paperQuad.map((corner, index) => {
    const getMarkEnd = (neighbor: Point) =>
      interpolatePoint(corner, neighbor, MARK_LENGTH / getDistance(corner, neighbor));
    const points = [
      getMarkEnd(paperQuad[(index + 3) % 4]),
      corner,
      getMarkEnd(paperQuad[(index + 1) % 4]),
    ];
    const coordinates = points
      .map(projectPoint)
      .map(({ x, y }) => `${x.toFixed(2)},${y.toFixed(2)}`);
    return `M${coordinates.join('L')}`;
  });
  return marks.join('');
}

/** Shows where the page lies in the camera frame. The marks fade while the pose is only held. */
export function CornerMarks() {
  const { paperAspect } = useCanvas().initialDraft.page;
  const status = useLiveStore(selectSheetStatus);
  const opacity = status === 'tracking' || status === 'manual' ? 1 : HELD_POSE_OPACITY;

  const projectMarks = useCallback(
    (projectPoint: PointProjection) => formatCornerMarks(getPaperQuad(paperAspect), projectPoint),
    [paperAspect],
  );
  const pathData = useProjectedValue(projectMarks);
  const animatedProps = useAnimatedProps(() => ({ d: pathData.get() }));

  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, { opacity }]}>
      <Svg width="100%" height="100%">
        <AnimatedPath
          testID="corner-marks"
          animatedProps={animatedProps}
          fill="none"
          stroke={CANVAS_COLORS.cornerMark}
          strokeWidth={MARK_STROKE_WIDTH}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
    </View>
  );
}

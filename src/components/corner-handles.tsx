import { useLayoutEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Polygon } from 'react-native-svg';
import { moveCorner } from '@/lib/geometry/move-corner';
import type { Point, Quad, Size } from '@/models/geometry';
import { CANVAS_COLORS } from '@/styles/canvas-colors';
import { DragHandle } from './drag-handle';

const CORNER_NAMES = ['topLeft', 'topRight', 'bottomRight', 'bottomLeft'] as const;
const OUTLINE_WIDTH_PT = 2;

type CornerHandlesProps = {
  /** The size of the parent view, in points. */
  size: Size;
  /** Fractions of `size`, clockwise from the top left. They stay convex, and between 0 and 1. */
  corners: Quad;
  onChange(corners: Quad): void;
  /** Called after each drag or screen reader action. */
  onChangeEnd?(): void;
  /** Receives the index of the corner when its drag starts, and `null` when the drag ends. */
  onDraggedIndexChange?(index: number | null): void;
};

/** Covers its parent with the outline of a quadrilateral and a handle on each corner. */
export function CornerHandles({
  size,
  corners,
  onChange,
  onChangeEnd,
  onDraggedIndexChange,
}: CornerHandlesProps) {
  const { t } = useTranslation();
  const positions = corners.map(({ x, y }) => ({ x: x * size.width, y: y * size.height }));

  // A gesture's callbacks lag behind the props, and would put another corner back where it was.
  const latestCorners = useRef(corners);
  useLayoutEffect(() => {
    latestCorners.current = corners;
  }, [corners]);

  function handleMove(index: number, { x, y }: Point): void {
    const corner = { x: x / size.width, y: y / size.height };
    latestCorners.current = moveCorner(latestCorners.current, index, corner);
    onChange(latestCorners.current);
  }

  function handleMoveEnd(): void {
    onDraggedIndexChange?.(null);
    onChangeEnd?.();
  }

  return (
    <View pointerEvents="box-none" style={StyleSheet.absoluteFill}>
      <View aria-hidden pointerEvents="none" style={StyleSheet.absoluteFill}>
        <Svg width="100%" height="100%">
          <Polygon
            points={positions.map(({ x, y }) => `${x},${y}`).join(' ')}
            fill="none"
            stroke={CANVAS_COLORS.cornerMark}
            strokeWidth={OUTLINE_WIDTH_PT}
          />
        </Svg>
      </View>
      {CORNER_NAMES.map((name, index) => (
        <DragHandle
          key={name}
          accessibilityLabel={t(`canvas.corners.${name}`)}
          position={positions[index]}
          onDragStart={() => onDraggedIndexChange?.(index)}
          onMove={(position) => handleMove(index, position)}
          onMoveEnd={handleMoveEnd}
        />
      ))}
    </View>
  );
}

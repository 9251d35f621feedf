import { clampNumber } from '@/lib/geometry/number';
import type { Point, Size } from '@/models/geometry';

export const MIN_ZOOM_SCALE = 1;
export const MAX_ZOOM_SCALE = 4;

/** `x` and `y` are the offset of the sheet's centre from the viewport's, in points. */
export type Zoom = Point & { scale: number };

export const INITIAL_ZOOM: Zoom = { x: 0, y: 0, scale: MIN_ZOOM_SCALE };

/** `sheetSize` is the size at scale 1. */
export type ZoomLayout = { viewportSize: Size; sheetSize: Size };

/** Moves the sheet by `offset`, and no further than where its edge meets the viewport's. */
export function panZoom(zoom: Zoom, offset: Point, { viewportSize, sheetSize }: ZoomLayout): Zoom {
  'worklet';
  const maxX = Math.max(sheetSize.width * zoom.scale - viewportSize.width, 0) / 2;
  const maxY = Math.max(sheetSize.height * zoom.scale - viewportSize.height, 0) / 2;
  return {
    x: clampNumber(zoom.x + offset.x, -maxX, maxX),
    y: clampNumber(zoom.y + offset.y, -maxY, maxY),
    scale: zoom.scale,
  };
}

/** Multiplies the scale by `factor` about `focus`, a point from the viewport's top left corner. */
export function scaleZoom(zoom: Zoom, factor: number, focus: Point, layout: ZoomLayout): Zoom {
  'worklet';
  const scale = clampNumber(zoom.scale * factor, MIN_ZOOM_SCALE, MAX_ZOOM_SCALE);
  const growth = scale / zoom.scale - 1;
  const offset = {
    x: (layout.viewportSize.width / 2 + zoom.x - focus.x) * growth,
    y: (layout.viewportSize.height / 2 + zoom.y - focus.y) * growth,
  };
  return panZoom({ ...zoom, scale }, offset, layout);
}

import { clampNumber } from '@/lib/geometry/number';
import type { Point } from '@/models/geometry';
import type { Bounds } from '../bounds';
import { createFrame, type Frame } from '../frame';
import { getMarkBounds, transformMarks } from '../marks';
import type { Motif } from '../motifs/motif';
import type { FlowField } from './flow-fields';
import type { LayoutState, PlacedElement } from './layout-state';
import { traceSpine } from './spine';

/** Supporting elements have closer strokes and shorter waves than the dominant one. */
const SUPPORT_DETAIL_SCALE = 0.82;
/** A frame that bends more tightly than this many widths distorts its motif. */
export const MIN_BEND_RADIUS_PER_WIDTH = 1.6;

/** Returns a frame that follows `flow` through `center`, whatever is already on the sheet. */
export function createFlowFrame(
  motif: Motif,
  flow: FlowField,
  center: Point,
  length: number,
  width: number,
): Frame {
  const minRadius = motif.isRound ? Infinity : MIN_BEND_RADIUS_PER_WIDTH * width;
  return createFrame(traceSpine(center, { flow, length, minRadius }), width);
}

export function drawElement(
  motif: Motif,
  frame: Frame,
  { style, random, elements }: LayoutState,
): PlacedElement {
  const detailScale = elements.length === 0 ? 1 : SUPPORT_DETAIL_SCALE;
  const strokeSpacing = style.strokeSpacing * detailScale;
  const wavelength = style.wavelength * detailScale;
  const marks = motif.draw(frame, { ...style, strokeSpacing, wavelength }, random);
  return {
    type: motif.type,
    marks,
    bounds: getMarkBounds(marks),
    area: frame.length * frame.width,
  };
}

/** Centres `element` as near to `target` as `panel` allows, at the largest scale that fits. */
export function fitElement(
  element: PlacedElement,
  panel: Bounds,
  target: Point,
  maxScale = 1,
): PlacedElement {
  const { bounds } = element;
  const scale = Math.min(
    maxScale,
    panel.halfWidth / bounds.halfWidth,
    panel.halfHeight / bounds.halfHeight,
  );
  const halfWidth = bounds.halfWidth * scale;
  const halfHeight = bounds.halfHeight * scale;
  const maxOffsetX = panel.halfWidth - halfWidth;
  const maxOffsetY = panel.halfHeight - halfHeight;
  const x = clampNumber(target.x, panel.x - maxOffsetX, panel.x + maxOffsetX);
  const y = clampNumber(target.y, panel.y - maxOffsetY, panel.y + maxOffsetY);
  return {
    type: element.type,
    marks: transformMarks(element.marks, bounds, { x, y }, scale),
    bounds: { x, y, halfWidth, halfHeight },
    area: element.area * scale ** 2,
  };
}

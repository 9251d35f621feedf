import { roundToDecimals } from '@/lib/geometry/number';
import {
  type GuideGeometry,
  type GuideShape,
  UNITS_PER_PAPER_WIDTH,
} from '@/models/guide-geometry';
import type { PlacedElement } from './layout/layout-state';
import { getSheetWidth } from './layout/sheet';
import type { Mark } from './marks';

type StrokeWidths = { bold: number; regular: number };

/** Multiples of the style's stroke width. */
const DOMINANT_WIDTHS: StrokeWidths = { bold: 1, regular: 0.64 };
const SUPPORT_WIDTHS: StrokeWidths = { bold: 0.55, regular: 0.45 };

/** Converts elements from layout units to the stored integer coordinates. */
export function encodeGeometry(
  elements: PlacedElement[],
  strokeWidth: number,
  paperAspect: number,
): GuideGeometry {
  const scale = UNITS_PER_PAPER_WIDTH / getSheetWidth(paperAspect);
  const encodeLength = (length: number) => roundToDecimals(length * scale, 0);

  function encodeMark(mark: Mark, widths: StrokeWidths): GuideShape {
    const values: number[] = [];
    mark.points.forEach(({ x, y }, index) => {
      values.push(encodeLength(x), encodeLength(y));
      if (mark.kind === 'dots') values.push(encodeLength(mark.radii[index]));
    });
    switch (mark.kind) {
      case 'stroke': {
        const width = encodeLength(strokeWidth * (mark.isBold ? widths.bold : widths.regular));
        return { kind: 'stroke', width, points: values };
      }
      case 'region':
        return { kind: 'region', points: values };
      case 'dots':
        return { kind: 'dots', circles: values };
    }
  }

  return {
    elements: elements.map(({ type, marks }, index) => ({
      type,
      shapes: marks.map((mark) => encodeMark(mark, index === 0 ? DOMINANT_WIDTHS : SUPPORT_WIDTHS)),
    })),
  };
}

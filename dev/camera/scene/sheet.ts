import type { Quad } from '@/models/geometry';

/** The paper's colour at its most and least lit corners. */
export type PaperColors = { lit: string; shaded: string };

/** Translucent outlines approximate a blurred shadow at a fraction of the cost of `shadowBlur`. */
const SHADOW_LINE_WIDTHS_PX = [5, 9, 14, 20];
const SHADOW_OFFSET_PX = { x: 1, y: 4 };

export function drawSheet(context: CanvasRenderingContext2D, corners: Quad, colors: PaperColors) {
  const outline = new Path2D();
  for (const { x, y } of corners) outline.lineTo(x, y);
  outline.closePath();

  context.save();
  context.translate(SHADOW_OFFSET_PX.x, SHADOW_OFFSET_PX.y);
  context.strokeStyle = '#1c0e0412';
  context.lineJoin = 'round';
  for (const lineWidth of SHADOW_LINE_WIDTHS_PX) {
    context.lineWidth = lineWidth;
    context.stroke(outline);
  }
  context.restore();

  const [topLeft, , bottomRight] = corners;
  const lighting = context.createLinearGradient(topLeft.x, topLeft.y, bottomRight.x, bottomRight.y);
  lighting.addColorStop(0, colors.lit);
  lighting.addColorStop(1, colors.shaded);
  context.fillStyle = lighting;
  context.fill(outline);
}

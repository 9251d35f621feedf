import { createCanvasContext } from './canvas';

/** Position of the pen tip in the hand image. The paths below are relative to it, in pixels. */
export const PEN_TIP_PX = { x: 20, y: 70 };

const IMAGE_SIZE_PX = { width: 640, height: 860 };

const CURLED_FINGERS_PATH =
  'M70 14C84 -16 122 -42 158 -40C196 -36 240 6 268 68L230 190L130 170L58 62Z';
const HAND_PATH = `M46 30C38 16 50 2 68 0C90 -4 112 -14 138 -12C170 -8 215 26 256 52
  C296 80 324 150 338 215C346 250 358 280 378 310C450 410 600 580 740 800L520 900
  C420 700 320 510 254 396C234 362 196 338 160 300C128 266 104 222 90 180C78 150 56 120 44 84
  C38 64 48 52 62 54C82 58 104 90 126 122C142 146 164 158 182 148C202 134 196 104 176 82
  C160 62 144 44 126 38C104 36 84 44 66 44C56 44 50 38 46 30Z`;
const NAILS_PATH = `M49 22C46 13 54 7 63 6L76 5C81 10 82 19 79 25L62 29C55 30 51 27 49 22Z
  M50 68C50 61 58 58 64 62L77 81C75 89 67 94 59 93C54 86 51 77 50 68Z`;
const CREASES_PATH = `M96 0q5 12 2 24M136 -4q0 14 -8 26M144 -1q0 12 -6 22M82 136q12 -2 24 -14
  M87 145q11 -2 21 -12M196 150q14 22 16 52M272 384q44 -16 84 -58`;
const PEN_SHADOW_PATH = 'M0 0L150 190L138 198Z';

const PEN_ANGLE_RADIANS = 0.66;
/** Drawn along the x axis, from the tip. */
const PEN_PARTS = [
  { color: '#23262d', path: 'M0 0L12 -2.5V2.5Z' },
  { color: '#c9a24f', path: 'M10 -3L40 -9V9L10 3Z' },
  { color: '#243447', path: 'M40 -9H350Q362 0 350 9H40Z' },
  { color: '#c9a24f', path: 'M300 -9H308V9H300Z' },
  { color: '#ffffff38', path: 'M40 -6H348V-3H40Z' },
];

function drawShadow(context: CanvasRenderingContext2D) {
  context.save();
  context.fillStyle = '#2a180c4d';
  context.filter = 'blur(3px)';
  context.fill(new Path2D(PEN_SHADOW_PATH));
  context.filter = 'blur(14px)';
  context.translate(-8, 26);
  context.rotate(0.07);
  context.fill(new Path2D(HAND_PATH));
  context.restore();
}

/** Fills an outline and darkens it towards its edges, so that it looks rounded. */
function drawSkin(context: CanvasRenderingContext2D, pathData: string, color: string) {
  const outline = new Path2D(pathData);
  context.save();
  context.fillStyle = color;
  context.fill(outline);
  context.clip(outline);
  context.filter = 'blur(11px)';
  context.strokeStyle = '#8a4c30b0';
  context.lineWidth = 18;
  context.translate(3, -3);
  context.stroke(outline);
  context.restore();
}

function drawSkinDetails(context: CanvasRenderingContext2D) {
  context.save();
  context.filter = 'blur(0.8px)';
  context.fillStyle = '#f0cdb8c0';
  context.fill(new Path2D(NAILS_PATH));
  context.strokeStyle = '#8a4c3038';
  context.lineWidth = 1.5;
  context.stroke(new Path2D(CREASES_PATH));
  context.restore();
}

function drawPen(context: CanvasRenderingContext2D) {
  context.save();
  context.rotate(PEN_ANGLE_RADIANS);
  for (const { color, path } of PEN_PARTS) {
    context.fillStyle = color;
    context.fill(new Path2D(path));
  }
  context.restore();
}

/** Returns a right hand with a pen and their shadow, seen from above. */
export function createHandImage(): HTMLCanvasElement {
  const context = createCanvasContext(IMAGE_SIZE_PX);
  context.translate(PEN_TIP_PX.x, PEN_TIP_PX.y);
  drawShadow(context);
  drawSkin(context, CURLED_FINGERS_PATH, '#c48c68');
  drawSkin(context, HAND_PATH, '#dfae88');
  drawSkinDetails(context);
  drawPen(context);
  return context.canvas;
}

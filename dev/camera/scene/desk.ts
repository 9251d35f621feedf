import { applyHomography } from '@/lib/geometry/homography';
import { createRandom, type Random } from '@/lib/random';
import { createCanvasContext } from './canvas';
import { DESK_TO_SCENE, SCENE_SIZE_PX } from './layout';

/** The image exceeds the scene on each side by more than the camera moves. */
export const DESK_MARGIN_PX = 30;

const GRAIN_SEED = 7;
const GRAIN_SEGMENT_COUNT = 24;
const GRAIN_COLORS = ['#3a2110', '#553219', '#b98853'];

/** Broad bands, growth rings and pores. `length` is in sheet heights. */
const GRAIN_LAYERS = [
  { lineCount: 70, maxWidthPx: 46, maxOpacity: 0.09, length: 4 },
  { lineCount: 520, maxWidthPx: 3, maxOpacity: 0.2, length: 1.6 },
  { lineCount: 1800, maxWidthPx: 1.4, maxOpacity: 0.3, length: 0.035 },
];

/** Returns the sideways displacement of the grain, so that neighbouring lines bend together. */
function getGrainDisplacement(x: number, y: number): number {
  return 0.07 * y + 0.014 * Math.sin(4 * y + 5 * x) + 0.004 * Math.sin(11 * y - 13 * x);
}

function drawGrainLine(context: CanvasRenderingContext2D, random: Random, length: number) {
  const centerX = random.getNumber(-0.4, 1.4);
  const centerY = random.getNumber(-0.3, 1.3);
  context.beginPath();
  for (let index = 0; index <= GRAIN_SEGMENT_COUNT; index += 1) {
    const y = centerY + length * (index / GRAIN_SEGMENT_COUNT - 0.5);
    const x = centerX + getGrainDisplacement(centerX, y);
    const point = applyHomography(DESK_TO_SCENE, { x, y });
    context.lineTo(point.x + DESK_MARGIN_PX, point.y + DESK_MARGIN_PX);
  }
  context.stroke();
}

export function createDeskImage(): HTMLCanvasElement {
  const width = SCENE_SIZE_PX.width + 2 * DESK_MARGIN_PX;
  const height = SCENE_SIZE_PX.height + 2 * DESK_MARGIN_PX;
  const context = createCanvasContext({ width, height });

  const lighting = context.createRadialGradient(width / 4, 0, 0, width / 4, 0, height * 1.2);
  lighting.addColorStop(0, '#9a6c42');
  lighting.addColorStop(1, '#5c3b22');
  context.fillStyle = lighting;
  context.fillRect(0, 0, width, height);

  const random = createRandom(GRAIN_SEED);
  for (const { lineCount, maxWidthPx, maxOpacity, length } of GRAIN_LAYERS) {
    for (let index = 0; index < lineCount; index += 1) {
      context.strokeStyle = random.pickItem(GRAIN_COLORS);
      context.lineWidth = random.getNumber(maxWidthPx / 4, maxWidthPx);
      context.globalAlpha = random.getNumber(maxOpacity / 4, maxOpacity);
      drawGrainLine(context, random, length);
    }
  }
  return context.canvas;
}

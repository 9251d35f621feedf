import sharp from 'sharp';
import { createRandom } from '@/lib/random';
import type { RgbaFrame } from '@/models/tracking';
import { type Camera, FRAME_SIZE, projectPoint, type Scene } from './scene';
import { placeShapes, type Shape } from './shapes';

const LENS_BLUR_SIGMA_PX = 0.7;

/** Triangular noise with a standard deviation of 2.5 levels. Each frame reads from a random offset. */
const noiseRandom = createRandom(1);
const FRAME_BYTE_COUNT = FRAME_SIZE.width * FRAME_SIZE.height * 4;
const SENSOR_NOISE = new Int8Array(2 * FRAME_BYTE_COUNT).map(
  () => noiseRandom.getInteger(0, 5) - noiseRandom.getInteger(0, 5),
);

function formatShape(shape: Shape, camera: Camera): string {
  const points = shape.points
    .map((point) => projectPoint(point, camera))
    .map(({ x, y }) => `${x.toFixed(2)},${y.toFixed(2)}`)
    .join(' ');
  const { color, opacity = 1, strokeWidth } = shape;
  if (strokeWidth === undefined) {
    const filter = shape.isBlurred ? 'url(#blur)' : 'none';
    return `<polygon points="${points}" fill="${color}" fill-opacity="${opacity}" filter="${filter}"/>`;
  }
  const widthPx = (strokeWidth * camera.focalLengthPx) / camera.distance;
  return `<polyline points="${points}" stroke="${color}" stroke-opacity="${opacity}" stroke-width="${widthPx}"/>`;
}

function formatScene(scene: Scene): string {
  const shapes = [
    ...scene.desk.shapes,
    ...placeShapes(scene.sheetShapes, scene.sheetPlacement),
    ...scene.foregroundShapes,
  ];
  return `<svg width="${FRAME_SIZE.width}" height="${FRAME_SIZE.height}" fill="none" stroke-linecap="round" stroke-linejoin="round">
    <filter id="blur" x="-30%" y="-30%" width="160%" height="160%"><feGaussianBlur stdDeviation="3"/></filter>
    <radialGradient id="falloff" cx="0.3" cy="0.3" r="1"><stop stop-opacity="0"/><stop offset="1" stop-opacity="0.3"/></radialGradient>
    <rect width="100%" height="100%" fill="${scene.desk.color}"/>
    ${shapes.map((shape) => formatShape(shape, scene.camera)).join('')}
    <rect width="100%" height="100%" fill="url(#falloff)"/>
    <rect width="100%" height="100%" fill="#000" fill-opacity="${1 - scene.exposure}"/>
  </svg>`;
}

function addSensorNoise(pixels: Uint8Array, seed: number): Uint8Array {
  const noise = SENSOR_NOISE.subarray(createRandom(seed).getInteger(0, FRAME_BYTE_COUNT));
  const noisyPixels = new Uint8ClampedArray(pixels);
  for (let offset = 0; offset < FRAME_BYTE_COUNT; offset += 4) {
    noisyPixels[offset] += noise[offset];
    noisyPixels[offset + 1] += noise[offset + 1];
    noisyPixels[offset + 2] += noise[offset + 2];
  }
  return new Uint8Array(noisyPixels.buffer);
}

/** Draws a scene as a camera frame, with uneven light, lens blur and sensor noise. */
export async function renderScene(scene: Scene, noiseSeed = 0): Promise<RgbaFrame> {
  const pixels = await sharp(Buffer.from(formatScene(scene)))
    .blur(LENS_BLUR_SIGMA_PX)
    .ensureAlpha()
    .raw()
    .toBuffer();
  return { ...FRAME_SIZE, data: addSensorNoise(pixels, noiseSeed) };
}

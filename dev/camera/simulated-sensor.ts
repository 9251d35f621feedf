import { createRandom, type Random } from '@/lib/random';
import { createCanvasContext } from './scene/canvas';

const SENSOR_SIZE_PX = { width: 360, height: 480 };
const NOISE_SEED = 11;
const NOISE_ALPHA = 12;
/** The noise image exceeds the sensor by this much, and is drawn at a random offset each frame. */
const MAX_NOISE_OFFSET_PX = 64;

function createNoiseImage(random: Random): HTMLCanvasElement {
  const width = SENSOR_SIZE_PX.width + MAX_NOISE_OFFSET_PX;
  const height = SENSOR_SIZE_PX.height + MAX_NOISE_OFFSET_PX;
  const image = new ImageData(width, height);
  for (let offset = 0; offset < image.data.length; offset += 1) {
    const isAlphaChannel = offset % 4 === 3;
    image.data[offset] = isAlphaChannel ? NOISE_ALPHA : random.getInteger(0, 255);
  }
  const context = createCanvasContext({ width, height });
  context.putImageData(image, 0, 0);
  return context.canvas;
}

/** Stands in for expo-gl's camera texture: mirrored, top row first, and with sensor noise. */
export function createSimulatedSensor(gl: WebGLRenderingContext) {
  const { width, height } = SENSOR_SIZE_PX;
  const random = createRandom(NOISE_SEED);
  const noiseImage = createNoiseImage(random);
  const getNoiseOffset = () => -random.getInteger(0, MAX_NOISE_OFFSET_PX);
  const context = createCanvasContext(SENSOR_SIZE_PX);
  const texture = gl.createTexture();

  return {
    captureTexture(sceneCanvas: HTMLCanvasElement): WebGLTexture {
      context.scale(-1, 1);
      context.drawImage(sceneCanvas, -width, 0, width, height);
      context.resetTransform();
      context.drawImage(noiseImage, getNoiseOffset(), getNoiseOffset());

      const image = context.getImageData(0, 0, width, height);
      gl.bindTexture(gl.TEXTURE_2D, texture);
      gl.texImage2D(gl.TEXTURE_2D, 0, gl.RGBA, gl.RGBA, gl.UNSIGNED_BYTE, image);
      return texture;
    },
  };
}

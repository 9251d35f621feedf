import { applyHomography, createUnitSquareHomography } from '@/lib/geometry/homography';
import { convertToPixels, getCropRegion, WHOLE_IMAGE_CORNERS } from '@/lib/snapshot/crop-geometry';
import { limitImageSize } from '@/lib/snapshot/image-size';
import type { Quad, Size } from '@/models/geometry';
import type { ImageProcessor } from '@/services/images/image-processor';

type Context = CanvasRenderingContext2D;

function createContext({ width, height }: Size): Context {
  const canvas = Object.assign(document.createElement('canvas'), { width, height });
  const context = canvas.getContext('2d', { willReadFrequently: true });
  if (!context) throw new Error(`no 2d context is available at ${width} × ${height} px`);
  return context;
}

function decodeImage(bytes: Uint8Array): Promise<ImageBitmap> {
  return createImageBitmap(new Blob([bytes.slice()]));
}

/** Draws a rectangle of `bitmap` on white, scaled to `size`, and closes the bitmap. */
function drawBitmap(
  bitmap: ImageBitmap,
  size: Size,
  { isSmoothed = true, rectangle = getCropRegion(WHOLE_IMAGE_CORNERS, bitmap).rectangle } = {},
): Context {
  const context = createContext(size);
  const { originX, originY, width, height } = rectangle;
  context.fillStyle = 'white';
  context.fillRect(0, 0, size.width, size.height);
  context.imageSmoothingEnabled = isSmoothed;
  context.imageSmoothingQuality = 'medium';
  context.drawImage(bitmap, originX, originY, width, height, 0, 0, size.width, size.height);
  bitmap.close();
  return context;
}

function readImageData(context: Context): ImageData {
  return context.getImageData(0, 0, context.canvas.width, context.canvas.height);
}

/** Chromium runs `toBlob` as an idle task, which can wait for a second. `toDataURL` runs at once. */
async function encodeJpeg(context: Context) {
  const response = await fetch(context.canvas.toDataURL('image/jpeg'));
  return new Uint8Array(await response.arrayBuffer());
}

/** A 2d canvas has no perspective transform, so this copies the nearest source pixel. */
function warpImage(source: ImageData, corners: Quad, { width, height }: Size): ImageData {
  const homography = createUnitSquareHomography(convertToPixels(corners, source));
  const sourcePixels = new Uint32Array(source.data.buffer);
  const pixels = new Uint32Array(width * height);
  for (let y = 0; y < height; y++) {
    for (let x = 0; x < width; x++) {
      const point = applyHomography(homography, { x: (x + 0.5) / width, y: (y + 0.5) / height });
      pixels[y * width + x] =
        sourcePixels[Math.floor(point.y) * source.width + Math.floor(point.x)];
    }
  }
  return new ImageData(new Uint8ClampedArray(pixels.buffer), width, height);
}

/** Uses a 2d canvas, because Skia in a browser needs an 8 MB WebAssembly file to be served. */
export function createBrowserImageProcessor(): ImageProcessor {
  const objectUrls: string[] = [];

  return {
    async cropPhoto(photoUri, photoCorners) {
      const bitmap = await createImageBitmap(await (await fetch(photoUri)).blob());
      const { rectangle, size, corners } = getCropRegion(photoCorners, bitmap);
      const bytes = await encodeJpeg(drawBitmap(bitmap, size, { rectangle }));
      const uri = URL.createObjectURL(new Blob([bytes]));
      objectUrls.push(uri);
      return { uri, bytes, size, corners };
    },
    deleteCachedPhotos() {
      for (const objectUrl of objectUrls.splice(0)) URL.revokeObjectURL(objectUrl);
    },
    async straightenImage(bytes, corners, size) {
      const bitmap = await decodeImage(bytes);
      const source = readImageData(drawBitmap(bitmap, bitmap));
      const context = createContext(size);
      context.putImageData(warpImage(source, corners, size), 0, 0);
      return encodeJpeg(context);
    },
    async resizeImage(bytes, maxEdgePx) {
      const bitmap = await decodeImage(bytes);
      return encodeJpeg(drawBitmap(bitmap, limitImageSize(bitmap, maxEdgePx)));
    },
    async readPixels(bytes, maxEdgePx, sampling) {
      const bitmap = await decodeImage(bytes);
      const size = limitImageSize(bitmap, maxEdgePx);
      const context = drawBitmap(bitmap, size, { isSmoothed: sampling === 'average' });
      return { ...size, data: new Uint8Array(readImageData(context).data.buffer) };
    },
  };
}

import type { Size } from '@/models/geometry';

/** Returns a CPU-backed context, which is faster than an emulated GPU in headless Chromium. */
export function getCanvasContext(canvas: HTMLCanvasElement): CanvasRenderingContext2D {
  const context = canvas.getContext('2d', { willReadFrequently: true });
  if (!context) throw new Error("getContext('2d') returned null");
  return context;
}

export function createCanvasContext({ width, height }: Size): CanvasRenderingContext2D {
  const canvas = document.createElement('canvas');
  canvas.width = width;
  canvas.height = height;
  return getCanvasContext(canvas);
}

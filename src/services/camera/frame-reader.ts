import type { RgbaFrame } from '@/models/tracking';
import { CAMERA_FRAME_ASPECT } from './camera';
import { createTextureRenderer } from './texture-renderer';

const FRAME_HEIGHT_PX = 320;
const FRAME_WIDTH_PX = FRAME_HEIGHT_PX * CAMERA_FRAME_ASPECT;

type FrameReader = {
  /** Returns the upright, unmirrored image. Each call overwrites the previous frame's buffer. */
  readFrame(cameraTexture: WebGLTexture): RgbaFrame;
};

function createFramebuffer(gl: WebGLRenderingContext, { width, height }: RgbaFrame) {
  const colorTexture = gl.createTexture();
  gl.bindTexture(gl.TEXTURE_2D, colorTexture);
  gl.texImage2D(gl.TEXTURE_2D, 0, gl.RGBA, width, height, 0, gl.RGBA, gl.UNSIGNED_BYTE, null);

  const framebuffer = gl.createFramebuffer();
  gl.bindFramebuffer(gl.FRAMEBUFFER, framebuffer);
  gl.framebufferTexture2D(gl.FRAMEBUFFER, gl.COLOR_ATTACHMENT0, gl.TEXTURE_2D, colorTexture, 0);
  return framebuffer;
}

/** Uses only WebGL 1, so it runs on an expo-gl context and in a browser. */
export function createFrameReader(gl: WebGLRenderingContext): FrameReader {
  const frame = {
    width: FRAME_WIDTH_PX,
    height: FRAME_HEIGHT_PX,
    data: new Uint8Array(FRAME_WIDTH_PX * FRAME_HEIGHT_PX * 4),
  };
  const framebuffer = createFramebuffer(gl, frame);
  const renderer = createTextureRenderer(gl);

  return {
    readFrame(cameraTexture) {
      renderer.drawTexture(cameraTexture, framebuffer, frame);
      gl.readPixels(0, 0, frame.width, frame.height, gl.RGBA, gl.UNSIGNED_BYTE, frame.data);
      return frame;
    },
  };
}

import type { CameraView } from 'expo-camera';
import type { ExpoWebGLRenderingContext, GLView, WebGLObject } from 'expo-gl';
import type { Size } from '@/models/geometry';
import type { RgbaFrame } from '@/models/tracking';
import type { AppStateService } from '../app-state';
import { type FrameLoopServices, startFrameLoop } from './frame-loop';
import { createFrameReader } from './frame-reader';
import { createTextureRenderer } from './texture-renderer';

/** Time for an unmounted camera view to release the camera and deliver its last frames. */
export const CAMERA_RELEASE_DELAY_MS = 500;

type FramePipelineOptions = FrameLoopServices & {
  gl: ExpoWebGLRenderingContext;
  glView: GLView;
  cameraView: CameraView;
  /** Returns the size of `glView`. Omitted when `cameraView` shows the preview. */
  getPreviewSizePx?(): Size;
  onTextureCreate(): void;
  onFrame(frame: RgbaFrame): void;
  onFailure(error: unknown): void;
};

function waitUntilActive(appState: AppStateService): Promise<void> {
  if (appState.getStatus() === 'active') return Promise.resolve();
  return new Promise((resolve) => {
    const unsubscribe = appState.subscribe((status) => {
      if (status !== 'active') return;
      unsubscribe();
      resolve();
    });
  });
}

function createPreviewRenderer(gl: ExpoWebGLRenderingContext, getSizePx: () => Size) {
  const renderer = createTextureRenderer(gl);
  return {
    drawPreview(texture: WebGLTexture) {
      renderer.drawTexture(texture, null, getSizePx());
      gl.endFrameEXP();
    },
  };
}

/** On Android, a frame that arrives after the texture is destroyed dereferences a null view. */
function scheduleTextureDestruction(glView: GLView, texture: WebGLTexture) {
  // createCameraTextureAsync declares a WebGLTexture but returns a WebGLObject.
  setTimeout(() => glView.destroyObjectAsync(texture as WebGLObject), CAMERA_RELEASE_DELAY_MS);
}

/**
 * Connects a ready camera to a texture and reads its frames. Returns a function that stops
 * reading, which must be called when the two views unmount.
 */
export function startFramePipeline(options: FramePipelineOptions): () => void {
  const { gl, glView, cameraView, getPreviewSizePx, onTextureCreate, ...loopOptions } = options;
  let isStopped = false;
  let releaseTexture: (() => void) | undefined;

  async function connectCamera() {
    // Like readPixels, the link status query blocks while an iOS app is not active.
    await waitUntilActive(options.appState);
    if (isStopped) return;

    // On iOS the camera's thread writes to expo-gl's unsynchronised object table on every frame,
    // so all other GL objects are created first.
    const reader = createFrameReader(gl);
    const previewRenderer = getPreviewSizePx && createPreviewRenderer(gl, getPreviewSizePx);
    const texture = await glView.createCameraTextureAsync(cameraView);
    if (isStopped) {
      scheduleTextureDestruction(glView, texture);
      return;
    }

    const stopLoop = startFrameLoop({
      ...loopOptions,
      readFrame: () => reader.readFrame(texture),
      drawPreview: () => previewRenderer?.drawPreview(texture),
    });
    releaseTexture = () => {
      stopLoop();
      scheduleTextureDestruction(glView, texture);
    };
    onTextureCreate();
  }

  connectCamera().catch((error) => {
    if (!isStopped) options.onFailure(error);
  });

  return () => {
    isStopped = true;
    releaseTexture?.();
  };
}

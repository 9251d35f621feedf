import { type CSSProperties, useEffect, useRef } from 'react';
import type { PaperTracker } from '@/services/camera/camera';
import { type FrameLoopServices, startFrameLoop } from '@/services/camera/frame-loop';
import { createFrameReader } from '@/services/camera/frame-reader';
import { SCENE_SIZE_PX } from './scene/layout';
import { createSceneRenderer, type Scene } from './scene/scene-renderer';
import { createSimulatedSensor } from './simulated-sensor';

type SimulationOptions = FrameLoopServices & { scene: Scene; tracker: PaperTracker };

const CANVAS_STYLE: CSSProperties = {
  position: 'absolute',
  width: '100%',
  height: '100%',
  pointerEvents: 'none',
};

/** Returns a function that stops the simulation. */
function startSimulation(canvas: HTMLCanvasElement, options: SimulationOptions): () => void {
  const { scene, tracker, appState, clock } = options;
  const sceneRenderer = createSceneRenderer(canvas, scene);
  const startMs = clock.getMonotonicMs();

  function drawPreview() {
    const sheetCorners = sceneRenderer.drawScene(clock.getMonotonicMs() - startMs);
    canvas.dataset.sheetCorners = JSON.stringify(sheetCorners);
  }
  drawPreview();

  const gl = document.createElement('canvas').getContext('webgl');
  if (!gl) {
    tracker.reportFrameFailure();
    return () => {};
  }

  const reader = createFrameReader(gl);
  const sensor = createSimulatedSensor(gl);
  const stopLoop = startFrameLoop({
    appState,
    clock,
    drawPreview,
    readFrame: () => reader.readFrame(sensor.captureTexture(canvas)),
    onFrame: tracker.processFrame,
    onFailure(error) {
      console.error(error);
      tracker.reportFrameFailure();
    },
  });

  return () => {
    stopLoop();
    // Browsers limit the number of live WebGL contexts.
    gl.getExtension('WEBGL_lose_context')?.loseContext();
  };
}

export function SimulatedPreview({
  scene,
  tracker,
  appState,
  clock,
  isTorchEnabled,
}: SimulationOptions & { isTorchEnabled: boolean }) {
  const canvasRef = useRef<HTMLCanvasElement>(null);

  useEffect(() => {
    if (!canvasRef.current) return;
    return startSimulation(canvasRef.current, { scene, tracker, appState, clock });
  }, [scene, tracker, appState, clock]);

  return (
    <canvas
      ref={canvasRef}
      data-testid="camera-preview"
      width={SCENE_SIZE_PX.width}
      height={SCENE_SIZE_PX.height}
      style={{ ...CANVAS_STYLE, filter: isTorchEnabled ? 'brightness(1.12)' : undefined }}
    />
  );
}

import { createStore } from 'zustand/vanilla';
import { createRectangleQuad } from '@/lib/geometry/quad';
import type { Quad, Size } from '@/models/geometry';

/** The corners of a sheet that fills the viewport. */
export const VIEWPORT_CORNERS = createRectangleQuad({ x: 0, y: 0 }, { width: 1, height: 1 });

/** Where the sheet is on the screen. The current mode writes it; overlays and gestures read it. */
export type StageState = {
  stageSize: Size;
  /** The viewport is centred in the stage: the paper in Static, and the camera frame in Live. */
  viewportSize: Size;
  /** Fractions of the viewport, clockwise from the page's top left corner. */
  sheetCorners: Quad;
};

export function createStageStore() {
  return createStore<StageState>()(() => ({
    stageSize: { width: 0, height: 0 },
    viewportSize: { width: 0, height: 0 },
    sheetCorners: VIEWPORT_CORNERS,
  }));
}

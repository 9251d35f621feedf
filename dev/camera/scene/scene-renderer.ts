import { applyHomography } from '@/lib/geometry/homography';
import { createRectangleQuad, mapQuad } from '@/lib/geometry/quad';
import type { Point, Quad } from '@/models/geometry';
import { getCanvasContext } from './canvas';
import { createDeskImage, DESK_MARGIN_PX } from './desk';
import { createHandImage, PEN_TIP_PX } from './hand';
import { DESK_TO_SCENE, SCENE_SIZE_PX } from './layout';
import { getCameraMotion, getPenTipPosition } from './motion';
import { drawSheet, type PaperColors } from './sheet';

export type Scene = {
  paperColors: PaperColors;
  hasHand: boolean;
  /** Returns the sheet's displacement in desk coordinates, or null when there is no sheet. */
  getSheetOffset(elapsedMs: number): Point | null;
};

function projectSheet(offset: Point): Quad {
  const deskCorners = createRectangleQuad(offset, { width: 1, height: 1 });
  return mapQuad(deskCorners, (corner) => applyHomography(DESK_TO_SCENE, corner));
}

function getRelativeCorners(corners: Quad, cameraMotion: DOMMatrix): Quad {
  return mapQuad(corners, (corner) => {
    const { x, y } = cameraMotion.transformPoint(corner);
    return { x: x / SCENE_SIZE_PX.width, y: y / SCENE_SIZE_PX.height };
  });
}

export function createSceneRenderer(canvas: HTMLCanvasElement, scene: Scene) {
  const context = getCanvasContext(canvas);
  const deskImage = createDeskImage();
  const handImage = createHandImage();

  return {
    /** Returns the corners of the drawn sheet, as fractions of the canvas. */
    drawScene(elapsedMs: number): Quad | null {
      const cameraMotion = getCameraMotion(elapsedMs);
      const sheetOffset = scene.getSheetOffset(elapsedMs);
      const sheetCorners = sheetOffset && projectSheet(sheetOffset);

      context.setTransform(cameraMotion);
      context.drawImage(deskImage, -DESK_MARGIN_PX, -DESK_MARGIN_PX);
      if (sheetCorners) drawSheet(context, sheetCorners, scene.paperColors);
      if (scene.hasHand) {
        const penTip = applyHomography(DESK_TO_SCENE, getPenTipPosition(elapsedMs));
        context.drawImage(handImage, penTip.x - PEN_TIP_PX.x, penTip.y - PEN_TIP_PX.y);
      }
      return sheetCorners && getRelativeCorners(sheetCorners, cameraMotion);
    },
  };
}

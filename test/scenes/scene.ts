import { mapQuad } from '@/lib/geometry/quad';
import type { Random } from '@/lib/random';
import type { Point, Quad } from '@/models/geometry';
import { createDesk, DESK_NAMES, type Desk, type DeskName } from './desks';
import { type Placement, placePoint, type Shape } from './shapes';
import { createSheet, createStroke, PAPER_COLORS, SHEET_CORNERS } from './sheets';

export const FRAME_SIZE = { width: 240, height: 320 };

/** Keeps the far reaches of the desk from passing behind the camera. */
const MIN_DEPTH = 0.1;

/** A pinhole camera that looks at (`x`, `y`) on the desk. Angles are in radians. */
export type Camera = Point & {
  distance: number;
  tilt: number;
  roll: number;
  /** Turns the camera to the right about its own centre, away from (`x`, `y`). */
  pan: number;
  focalLengthPx: number;
};

export type Scene = {
  camera: Camera;
  desk: Desk;
  sheetPlacement: Placement;
  /** The sheet and its drawing, relative to `sheetPlacement`. Empty when there is no sheet. */
  sheetShapes: Shape[];
  foregroundShapes: Shape[];
  /** Multiplies every pixel value. */
  exposure: number;
};

type SceneOptions = { paper?: keyof typeof PAPER_COLORS; deskName?: DeskName };

/** The desks on which each paper is visible to the eye. */
const PAPER_DESK_NAMES: Record<keyof typeof PAPER_COLORS, DeskName[]> = {
  white: DESK_NAMES,
  toned: DESK_NAMES.filter((name) => name !== 'oak'),
  black: DESK_NAMES.filter((name) => name !== 'slate'),
};

export function projectPoint(point: Point, camera: Camera): Point {
  const x = point.x - camera.x;
  const y = point.y - camera.y;
  const depth = camera.distance - y * Math.sin(camera.tilt);
  const { x: viewX, y: viewDepth } = placePoint(
    { x, y: depth },
    { x: 0, y: 0, rotation: camera.pan },
  );
  const scale = camera.focalLengthPx / Math.max(viewDepth, MIN_DEPTH);
  return placePoint(
    { x: viewX * scale, y: y * Math.cos(camera.tilt) * scale },
    { x: FRAME_SIZE.width / 2, y: FRAME_SIZE.height / 2, rotation: camera.roll },
  );
}

export function getExpectedCorners({ sheetShapes, sheetPlacement, camera }: Scene): Quad | null {
  if (sheetShapes.length === 0) return null;
  return mapQuad(SHEET_CORNERS, (corner) =>
    projectPoint(placePoint(corner, sheetPlacement), camera),
  );
}

function createCamera(random: Random): Camera {
  const focalLengthPx = random.getNumber(225, 310);
  const sheetWidthPx = random.getNumber(100, 135);
  return {
    x: random.getNumber(-0.05, 0.05),
    y: random.getNumber(-0.05, 0.15),
    distance: focalLengthPx / sheetWidthPx,
    tilt: random.getNumber(0, 0.65),
    roll: random.getNumber(-0.08, 0.08),
    pan: 0,
    focalLengthPx,
  };
}

/** Returns a sheet with a few strokes, in full view. */
export function createScene(
  random: Random,
  { paper = 'white', deskName }: SceneOptions = {},
): Scene {
  const strokes = Array.from({ length: random.getInteger(0, 10) }, () => createStroke(random));
  return {
    camera: createCamera(random),
    desk: createDesk(deskName ?? random.pickItem(PAPER_DESK_NAMES[paper]), random),
    sheetPlacement: { x: 0, y: 0, rotation: random.getNumber(-0.2, 0.2) },
    sheetShapes: [...createSheet(PAPER_COLORS[paper]), ...strokes],
    foregroundShapes: [],
    exposure: random.getNumber(0.75, 1),
  };
}

export function moveSheet(scene: Scene, { x = 0, y = 0, rotation = 0 }: Partial<Placement>): Scene {
  const start = scene.sheetPlacement;
  return {
    ...scene,
    sheetPlacement: { x: start.x + x, y: start.y + y, rotation: start.rotation + rotation },
  };
}

export function moveCamera(
  scene: Scene,
  { x = 0, y = 0, distance = 0, tilt = 0, roll = 0, pan = 0 }: Partial<Camera>,
): Scene {
  const start = scene.camera;
  return {
    ...scene,
    camera: {
      ...start,
      x: start.x + x,
      y: start.y + y,
      distance: start.distance + distance,
      tilt: start.tilt + tilt,
      roll: start.roll + roll,
      pan: start.pan + pan,
    },
  };
}

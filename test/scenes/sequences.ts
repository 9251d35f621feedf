import type { Random } from '@/lib/random';
import { createHand, SKIN_COLORS } from './hand';
import {
  addCameraShake,
  createOscillation,
  getProgress,
  SEQUENCE_DURATION_S,
  type Sequence,
} from './motion';
import { createScene, FRAME_SIZE, moveCamera, moveSheet } from './scene';
import { placePoint } from './shapes';
import { createPaintPatch, createSketchbook, createStroke, SHEET_CORNERS } from './sheets';

function createHandHeldSequence(random: Random, scene = createScene(random)): Sequence {
  return addCameraShake(() => scene, 1, random);
}

function createRestSequence(random: Random): Sequence {
  const scene = createScene(random);
  return { getScene: () => scene };
}

function createRotationSequence(random: Random): Sequence {
  const scene = createScene(random);
  const rotation = (random.getSign() * 2 * Math.PI) / 3;
  return {
    getScene: (timeS) => moveSheet(scene, { rotation: rotation * getProgress(timeS, 0.5, 3.5) }),
  };
}

function createBumpSequence(random: Random): Sequence {
  const scene = createScene(random);
  const bumpedScene = moveCamera(scene, {
    x: random.getSign() * random.getNumber(0.08, 0.14),
    y: random.getSign() * random.getNumber(0.15, 0.25),
    roll: random.getNumber(-0.15, 0.15),
  });
  return { getScene: (timeS) => (timeS < 2 ? scene : bumpedScene), recoveryStartS: 2 };
}

function createDimmingSequence(random: Random): Sequence {
  const scene = createScene(random);
  const getScene = (timeS: number) => ({
    ...scene,
    exposure: 1 - 0.78 * getProgress(timeS, 0.5, 3),
  });
  return addCameraShake(getScene, 0.3, random);
}

function createOcclusionSequence(random: Random): Sequence {
  const scene = createScene(random);
  const corner = placePoint(random.pickItem(SHEET_CORNERS), scene.sheetPlacement);
  const rotation = Math.atan2(corner.y, corner.x) + random.getNumber(-0.5, 0.5);
  const skinColor = random.pickItem(SKIN_COLORS);
  const getOffsetX = createOscillation(0.15, random);
  const getOffsetY = createOscillation(0.2, random);
  const getScene = (timeS: number) => {
    const placement = {
      x: 0.7 * corner.x + getOffsetX(timeS),
      y: 0.7 * corner.y + getOffsetY(timeS),
      rotation,
    };
    return { ...scene, foregroundShapes: createHand(placement, skinColor) };
  };
  return addCameraShake(getScene, 0.3, random);
}

function createPaintingSequence(random: Random): Sequence {
  const scene = createScene(random);
  const marks = Array.from({ length: 80 }, () =>
    random.getBoolean(0.25) ? createPaintPatch(random) : createStroke(random),
  );
  const getScene = (timeS: number) => {
    const markCount = Math.round((marks.length * timeS) / SEQUENCE_DURATION_S);
    return { ...scene, sheetShapes: [...scene.sheetShapes, ...marks.slice(0, markCount)] };
  };
  return addCameraShake(getScene, 0.3, random);
}

function createSketchbookSequence(random: Random): Sequence {
  const strokes = Array.from({ length: 6 }, () => createStroke(random));
  const scene = { ...createScene(random), sheetShapes: [...createSketchbook(), ...strokes] };
  return addCameraShake(() => scene, 0.3, random);
}

/** The sheet's centre ends this far from the frame's edge, with a fifth of its width out of view. */
const PARTIAL_VIEW_MARGIN = 0.3;

function createSlideSequence(random: Random): Sequence {
  const scene = createScene(random);
  const { camera, sheetPlacement } = scene;
  const halfViewWidth = ((FRAME_SIZE.width / 2) * camera.distance) / camera.focalLengthPx;
  const endX = camera.x + random.getSign() * (halfViewWidth - PARTIAL_VIEW_MARGIN);
  return {
    getScene(timeS) {
      const progress = getProgress(timeS, 0.5, 2.5);
      const y = 0.05 * Math.sin(2 * timeS);
      return moveSheet(scene, {
        x: endX * progress,
        y,
        rotation: -sheetPlacement.rotation * progress,
      });
    },
  };
}

function createPanSequence(random: Random): Sequence {
  const scene = { ...createScene(random), sheetPlacement: { x: 0, y: 0, rotation: 0 } };
  const { focalLengthPx, distance } = scene.camera;
  const halfViewAngle = Math.atan(FRAME_SIZE.width / 2 / focalLengthPx);
  const endPan = random.getSign() * (halfViewAngle - Math.atan(PARTIAL_VIEW_MARGIN / distance));
  return { getScene: (timeS) => moveCamera(scene, { pan: endPan * getProgress(timeS, 0.5, 2.5) }) };
}

/** Three sides do not show a change of tilt along the hidden side, so this case has no target. */
export function createTiltingPartialViewSequence(random: Random): Sequence {
  return addCameraShake(createSlideSequence(random).getScene, 0.3, random);
}

function createRemovalSequence(random: Random): Sequence {
  const scene = createScene(random);
  const emptyScene = { ...scene, sheetShapes: [] };
  const returnedScene = moveSheet(scene, {
    y: random.getNumber(-0.2, 0.2),
    rotation: random.getNumber(-0.25, 0.25),
  });
  return {
    getScene(timeS) {
      if (timeS < 0.8) return scene;
      return timeS < 2.6 ? emptyScene : returnedScene;
    },
    recoveryStartS: 2.6,
  };
}

export const SEQUENCE_FACTORIES = {
  'at rest': createRestSequence,
  'hand-held phone': createHandHeldSequence,
  'sheet turned by 120°': createRotationSequence,
  bump: createBumpSequence,
  'dimming light': createDimmingSequence,
  'hand over a corner': createOcclusionSequence,
  'strokes and paint': createPaintingSequence,
  'toned paper': (random) =>
    createHandHeldSequence(random, createScene(random, { paper: 'toned' })),
  'black paper': (random) =>
    createHandHeldSequence(random, createScene(random, { paper: 'black' })),
  'open sketchbook': createSketchbookSequence,
  'one side slid out of view': createSlideSequence,
  'one side panned out of view': createPanSequence,
  'sheet taken away': createRemovalSequence,
} satisfies Record<string, (random: Random) => Sequence>;

import { clampNumber } from '@/lib/geometry/number';
import type { Random } from '@/lib/random';
import { createHand, SKIN_COLORS } from './hand';
import { createScene, FRAME_SIZE, moveCamera, moveSheet, type Scene } from './scene';
import { placePoint } from './shapes';
import { createPaintPatch, createSketchbook, createStroke, SHEET_CORNERS } from './sheets';

export const SEQUENCE_DURATION_S = 4;

export type Sequence = {
  getScene(timeS: number): Scene;
  /** The time at which the sheet is at rest again after a bump or an absence. */
  recoveryStartS?: number;
};

/** Eases from 0 at `startS` to 1 at `endS`. */
function getProgress(timeS: number, startS: number, endS: number): number {
  const fraction = clampNumber((timeS - startS) / (endS - startS), 0, 1);
  return fraction * fraction * (3 - 2 * fraction);
}

/** Returns a function of time: a slow sway, a faster correction and a small tremor. */
function createOscillation(amplitude: number, random: Random): (timeS: number) => number {
  const waves = [
    { frequencyHz: random.getNumber(0.2, 0.5), gain: 1 },
    { frequencyHz: random.getNumber(1, 2), gain: 0.25 },
    { frequencyHz: random.getNumber(4, 7), gain: 0.05 },
  ].map((wave) => ({ ...wave, phase: random.getNumber(0, 1) }));
  return (timeS) =>
    waves.reduce(
      (sum, { frequencyHz, gain, phase }) =>
        sum + amplitude * gain * Math.sin(2 * Math.PI * (frequencyHz * timeS + phase)),
      0,
    );
}

/** A `strength` of 1 is a phone held in one hand. */
function addCameraShake(
  getScene: Sequence['getScene'],
  strength: number,
  random: Random,
): Sequence {
  const oscillations = [0.07, 0.07, 0.08, 0.05, 0.04].map((amplitude) =>
    createOscillation(amplitude * strength, random),
  );
  return {
    getScene(timeS) {
      const [x, y, distance, tilt, roll] = oscillations.map((getValue) => getValue(timeS));
      return moveCamera(getScene(timeS), { x, y, distance, tilt, roll });
    },
  };
}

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

function createPartialViewSequence(random: Random): Sequence {
  const scene = { ...createScene(random), sheetPlacement: { x: 0, y: 0, rotation: 0 } };
  const { x, distance, focalLengthPx } = scene.camera;
  const halfViewWidth = ((FRAME_SIZE.width / 2) * distance) / focalLengthPx;
  // The sheet slides until a fifth of its width is out of view.
  const endX = x + random.getSign() * (halfViewWidth - 0.3);
  return addCameraShake(
    (timeS) => moveSheet(scene, { x: endX * getProgress(timeS, 0.5, 2.5) }),
    0.3,
    random,
  );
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
  'one side out of view': createPartialViewSequence,
  'sheet taken away': createRemovalSequence,
} satisfies Record<string, (random: Random) => Sequence>;

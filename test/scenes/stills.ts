import type { Random } from '@/lib/random';
import { SEQUENCE_DURATION_S } from './motion';
import { createScene, moveCamera, moveSheet, type Scene } from './scene';
import { SEQUENCE_FACTORIES } from './sequences';
import { createRectangle, placeShapes } from './shapes';
import { createSheet, createStroke, PAPER_COLORS } from './sheets';

function createSequenceStill(name: keyof typeof SEQUENCE_FACTORIES, random: Random): Scene {
  return SEQUENCE_FACTORIES[name](random).getScene(random.getNumber(0, SEQUENCE_DURATION_S));
}

function createRotatedStill(random: Random): Scene {
  const scene = moveCamera(createScene(random), { distance: random.getNumber(0.3, 1.5) });
  return moveSheet(scene, { rotation: random.getNumber(0, Math.PI) });
}

/** The board is a second, larger rectangle around the sheet. */
export function createDrawingBoardStill(random: Random): Scene {
  const scene = moveCamera(createScene(random), { distance: 0.3 });
  const board = { points: createRectangle(0, 0, 1.25, 1.7), color: '#8a6844' };
  return { ...scene, sheetShapes: [board, ...scene.sheetShapes] };
}

/** A drawn sheet lies askew on one to three blank ones. */
export function createStackStill(random: Random): Scene {
  const scene = moveCamera(createScene(random), { distance: 0.3 });
  const lowerSheets = Array.from({ length: random.getInteger(1, 3) }, () =>
    placeShapes(createSheet(PAPER_COLORS.white), {
      x: random.getNumber(-0.08, 0.08),
      y: random.getNumber(-0.08, 0.08),
      rotation: random.pickItem([-1, 1]) * random.getNumber(0.1, 0.35),
    }),
  );
  const strokes = Array.from({ length: 10 }, () => createStroke(random));
  return { ...scene, sheetShapes: [...lowerSheets.flat(), ...scene.sheetShapes, ...strokes] };
}

export function createSheetStill(random: Random): Scene {
  if (random.getBoolean(0.1)) return createDrawingBoardStill(random);
  if (random.getBoolean(0.3)) return createRotatedStill(random);
  const name = random.pickItem([
    'dimming light',
    'strokes and paint',
    'toned paper',
    'black paper',
    'open sketchbook',
  ] as const);
  return createSequenceStill(name, random);
}

export function createOccludedStill(random: Random): Scene {
  return createSequenceStill('hand over a corner', random);
}

/** Returns a desk with objects, and sometimes a hand, but no sheet. */
export function createEmptyStill(random: Random): Scene {
  const scene = random.getBoolean(0.5) ? createOccludedStill(random) : createScene(random);
  return { ...scene, sheetShapes: [] };
}

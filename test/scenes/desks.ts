import type { Random } from '@/lib/random';
import { createEllipse, createPolyline, createRectangle, placeShapes, type Shape } from './shapes';

export type Desk = { color: string; shapes: Shape[] };

/** Patterns reach this far from the desk's centre, in sheet widths. */
const PATTERN_RADIUS = 1.9;

function createWoodDesk(color: string, grainOpacity: number, random: Random): Desk {
  const shapes = Array.from({ length: 50 }, () => {
    const y = random.getNumber(-PATTERN_RADIUS, PATTERN_RADIUS);
    return {
      points: [-1, -0.5, 0, 0.5, 1].map((fraction) => ({
        x: fraction * PATTERN_RADIUS,
        y: y + random.getNumber(-0.02, 0.02),
      })),
      color: random.pickItem(['#2a1608', '#f0d0a0']),
      opacity: random.getNumber(0.2, 1) * grainOpacity,
      strokeWidth: random.getNumber(0.005, 0.05),
    };
  });
  return { color, shapes };
}

function createGrid(spacing: number, style: Omit<Shape, 'points'>): Shape[] {
  const shapes: Shape[] = [];
  for (let position = -PATTERN_RADIUS; position <= PATTERN_RADIUS; position += spacing) {
    shapes.push(
      { ...style, points: createPolyline([position, -PATTERN_RADIUS], [position, PATTERN_RADIUS]) },
      { ...style, points: createPolyline([-PATTERN_RADIUS, position], [PATTERN_RADIUS, position]) },
    );
  }
  return shapes;
}

const DESK_FACTORIES = {
  walnut: (random: Random) => createWoodDesk('#5a3a26', 0.16, random),
  oak: (random: Random) => createWoodDesk('#c09560', 0.16, random),
  birch: (random: Random) => createWoodDesk('#e4d8c4', 0.04, random),
  slate: () => ({ color: '#33363b', shapes: [] }),
  cuttingMat: () => ({
    color: '#27664f',
    shapes: createGrid(0.2, { color: '#d8e8d0', opacity: 0.5, strokeWidth: 0.006 }),
  }),
  tablecloth: () => ({
    color: '#b9c2cc',
    shapes: createGrid(0.24, { color: '#31508c', opacity: 0.3, strokeWidth: 0.12 }),
  }),
} satisfies Record<string, (random: Random) => Desk>;

export type DeskName = keyof typeof DESK_FACTORIES;

// Object.keys widens its result to string[].
export const DESK_NAMES = Object.keys(DESK_FACTORIES) as DeskName[];

/** Each object lies to the right of the origin, clear of a sheet that is centred there. */
const DESK_OBJECTS: Record<string, Shape[]> = {
  pencil: [{ points: createRectangle(0.92, 0, 0.035, 0.8), color: '#d9a520' }],
  eraser: [{ points: createRectangle(1, 0, 0.12, 0.22), color: '#f1ece6' }],
  phone: [{ points: createRectangle(1.1, 0, 0.34, 0.72), color: '#17171b' }],
  mug: [
    { points: createEllipse(1.12, 0, 0.21), color: '#ebe9e4' },
    { points: createEllipse(1.12, 0, 0.17), color: '#40260f' },
  ],
  laptop: [
    { points: createRectangle(1.45, 0, 1, 1.45), color: '#b6b8bd' },
    { points: createRectangle(1.62, 0, 0.5, 1.3), color: '#222226' },
    { points: createRectangle(1.15, 0, 0.32, 0.5), color: '#a5a7ad' },
  ],
};

/** Returns a desk with its pattern at a random angle and random objects around the centre. */
export function createDesk(name: DeskName, random: Random): Desk {
  const rotateShapes = (shapes: Shape[]) =>
    placeShapes(shapes, { x: 0, y: 0, rotation: random.getNumber(0, 2 * Math.PI) });
  const { color, shapes } = DESK_FACTORIES[name](random);
  const objects = Object.values(DESK_OBJECTS).filter(() => random.getBoolean(0.6));
  return { color, shapes: [shapes, ...objects].flatMap(rotateShapes) };
}

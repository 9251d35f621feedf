import { interpolateNumber } from '@/lib/geometry/number';
import { getDistance } from '@/lib/geometry/point';
import type { Random } from '@/lib/random';
import type { Point } from '@/models/geometry';
import { FULL_TURN, getAngle, movePoint } from '../math';

/** Returns the direction that an element follows at `point`. */
export type FlowField = (point: Point) => number;

export type Flows = { dominantFlow: FlowField; supportFlow: FlowField };

/** Every dominant flow passes through `focus` at about `angle`. */
type FlowOptions = { focus: Point; angle: number; curvature: number };

/** Returns a flow at `angle` to the rays from `center`. A quarter turn gives circles. */
export function createVortexFlow(center: Point, angle: number): FlowField {
  return (point) => getAngle(center, point) + angle;
}

/** Parallel lanes that share one long S-curve. */
function createCurrent({ focus, angle, curvature }: FlowOptions, random: Random): Flows {
  const amplitude = interpolateNumber(0.05, 0.75, curvature);
  const frequency = FULL_TURN / random.getNumber(1500, 2300);
  const phase = random.getNumber(0, FULL_TURN);
  const flow: FlowField = ({ x, y }) => {
    const distance = (x - focus.x) * Math.cos(angle) + (y - focus.y) * Math.sin(angle);
    return angle + amplitude * Math.sin(frequency * distance + phase);
  };
  return { dominantFlow: flow, supportFlow: flow };
}

/** Concentric arcs about a point near or beyond the edge of the sheet. */
function createOrbit({ focus, angle, curvature }: FlowOptions, random: Random): Flows {
  const quarterTurn = (random.getSign() * Math.PI) / 2;
  const radius = interpolateNumber(1200, 520, curvature) * random.getNumber(0.9, 1.2);
  const center = movePoint(focus, angle + quarterTurn, radius);
  const flow = createVortexFlow(center, quarterTurn);
  return { dominantFlow: flow, supportFlow: flow };
}

/** Curved rays that spread from a point outside the sheet. */
function createRadial({ focus, angle, curvature }: FlowOptions, random: Random): Flows {
  const sourceDistance = random.getNumber(850, 1150);
  const source = movePoint(focus, angle, -sourceDistance);
  const twist = random.getSign() * interpolateNumber(0.05, 0.9, curvature);
  const flow: FlowField = (point) =>
    getAngle(source, point) + twist * (getDistance(source, point) / sourceDistance - 1);
  return { dominantFlow: flow, supportFlow: flow };
}

/** The supporting elements share a direction that runs across the dominant one. */
function createCrossing(options: FlowOptions, random: Random): Flows {
  const { dominantFlow } = createCurrent({ ...options, curvature: options.curvature / 2 }, random);
  const rotation = random.getSign() * interpolateNumber(Math.PI / 2, 0.9, options.curvature);
  return { dominantFlow, supportFlow: (point) => dominantFlow(point) + rotation };
}

export const FLOW_FIELDS = {
  current: createCurrent,
  orbit: createOrbit,
  radial: createRadial,
  crossing: createCrossing,
};

export type FlowFieldName = keyof typeof FLOW_FIELDS;

export const FLOW_FIELD_NAMES = Object.keys(FLOW_FIELDS) as FlowFieldName[];

import { clampNumber, interpolateNumber } from '@/lib/geometry/number';
import type { Point } from '@/models/geometry';
import { getInset } from '../bounds';
import { getSpineLength } from '../frame';
import { createSeries } from '../math';
import { isSlenderMotif, type Motif } from '../motifs/motif';
import { MIN_BEND_RADIUS_PER_WIDTH } from './draw-element';
import type { FlowField } from './flow-fields';
import type { LayoutState } from './layout-state';
import { pickPoint } from './sheet';
import { traceSpine } from './spine';

/** A band of free space. */
export type Lane = { spine: Point[]; length: number; width: number };

const START_CANDIDATE_COUNT = 40;
const MAX_LANE_COUNT = 6;

/** Ink deflects the flow up to this many layout units beyond the lane's own clearance. */
const DEFLECTION_RANGE = 160;
/** The tightest bend of a narrow lane at curvatures 0 and 1, in layout units. */
const STRAIGHT_BEND_RADIUS = 700;
const CURVED_BEND_RADIUS = 150;

/** Returns the supporting flow, turned near existing ink so that it runs alongside. */
function createDeflectedFlow({ composition, inkField }: LayoutState, clearance: number): FlowField {
  return (point) => {
    const angle = composition.supportFlow(point);
    const proximity = 1 - (inkField.getDistance(point) - clearance) / DEFLECTION_RANGE;
    if (proximity <= 0) return angle;
    const normal = inkField.getGradient(point);
    const x = Math.cos(angle);
    const y = Math.sin(angle);
    const deflection = Math.min(0.95, 1.3 * proximity) * (x * normal.x + y * normal.y);
    return Math.atan2(y - deflection * normal.y, x - deflection * normal.x);
  };
}

function getInkClearance(point: Point, { inkField, style }: LayoutState): number {
  return inkField.getDistance(point) - style.elementGap;
}

function getFreeWidth(point: Point, state: LayoutState): number {
  return 2 * Math.min(getInset(state.composition.area, point), getInkClearance(point, state));
}

/** Returns random points with room for `motif`: beside ink if it is slender, else in open space. */
function selectStartPoints(motif: Motif, state: LayoutState): Point[] {
  const { composition, random } = state;
  return createSeries(START_CANDIDATE_COUNT, () =>
    pickPoint(composition.area, motif.minWidth / 2, random),
  )
    .map((point) => ({ point, freeWidth: getFreeWidth(point, state) }))
    .filter(({ freeWidth }) => freeWidth >= motif.minWidth)
    .map(({ point, freeWidth }) => ({
      point,
      score: isSlenderMotif(motif)
        ? -Math.abs(getInkClearance(point, state) - motif.minWidth)
        : freeWidth,
    }))
    .sort((first, second) => second.score - first.score)
    .slice(0, MAX_LANE_COUNT)
    .map(({ point }) => point);
}

/** Follows the deflected flow from `start` for as long as a band of `width` has room. */
function traceFreeSpine(start: Point, length: number, width: number, state: LayoutState): Point[] {
  const { composition, style } = state;
  const bendRadius = interpolateNumber(
    STRAIGHT_BEND_RADIUS,
    CURVED_BEND_RADIUS,
    Math.sqrt(style.curvature),
  );
  return traceSpine(start, {
    flow: createDeflectedFlow(state, style.elementGap + width / 2),
    length,
    minRadius: MIN_BEND_RADIUS_PER_WIDTH * width + bendRadius,
    // A motif seldom fills its frame, so the frame's edges may overhang a little.
    isFree: (point) =>
      getInset(composition.area, point) > 0.25 * width &&
      getInkClearance(point, state) > 0.4 * width,
  });
}

function traceLane(motif: Motif, start: Point, targetArea: number, state: LayoutState): Lane {
  const { composition, style, random } = state;
  const [minAspect, maxAspect] = motif.aspectRange;
  const aspect = maxAspect * Math.min(1, random.getNumber(0.65, 1) * style.lengthScale);
  const width = clampNumber(
    Math.sqrt(targetArea / aspect),
    motif.minWidth,
    getFreeWidth(start, state),
  );
  const targetLength = clampNumber(targetArea / width, width * minAspect, width * maxAspect);
  const spine = motif.isRound
    ? traceSpine(start, {
        flow: composition.supportFlow,
        length: targetLength,
        minRadius: Infinity,
      })
    : traceFreeSpine(start, targetLength, width, state);
  const length = getSpineLength(spine);
  return { spine, length, width: Math.min(width, length / minAspect) };
}

/** Returns a few free lanes that follow the flow and are large enough for `motif`. */
export function findLanes(motif: Motif, targetArea: number, state: LayoutState): Lane[] {
  return selectStartPoints(motif, state)
    .map((start) => traceLane(motif, start, targetArea, state))
    .filter(
      (lane) =>
        motif.isRound || (lane.length >= state.style.minLaneLength && lane.width >= motif.minWidth),
    );
}

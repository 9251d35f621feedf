import { curveCatmullRom, curveCatmullRomClosed, line } from 'd3-shape';
import { getDistance } from '@/lib/geometry/point';
import type { Point } from '@/models/geometry';
import {
  type GuideGeometry,
  type GuideShape,
  UNITS_PER_PAPER_WIDTH,
} from '@/models/guide-geometry';

/** Maps a point in paper coordinates to the output's coordinates. */
export type PointProjection = (point: Point) => Point;

export type GuidePath = {
  /** Unique within one guide. */
  key: string;
  elementIndex: number;
  kind: GuideShape['kind'];
  /** SVG path data, in output coordinates. */
  pathData: string;
  /** In output units. Zero for the filled kinds. */
  strokeWidth: number;
};

export const REGION_OPACITY = 0.16;

const formatOpenSpline = line<Point>(
  (point) => point.x,
  (point) => point.y,
)
  .curve(curveCatmullRom)
  .digits(2);

const formatClosedSpline = line<Point>(
  (point) => point.x,
  (point) => point.y,
)
  .curve(curveCatmullRomClosed)
  .digits(2);

/** Projects the x, y pair at the start of each group of `groupSize` values. */
function projectValues(
  values: number[],
  groupSize: number,
  projectPoint: PointProjection,
): Point[] {
  const points: Point[] = [];
  for (let index = 0; index < values.length; index += groupSize) {
    points.push(
      projectPoint({
        x: values[index] / UNITS_PER_PAPER_WIDTH,
        y: values[index + 1] / UNITS_PER_PAPER_WIDTH,
      }),
    );
  }
  return points;
}

function formatCircle(center: Point, radius: number): string {
  const arc = `A${radius.toFixed(2)},${radius.toFixed(2)} 0 1 0 `;
  const left = `${(center.x - radius).toFixed(2)},${center.y.toFixed(2)}`;
  const right = `${(center.x + radius).toFixed(2)},${center.y.toFixed(2)}`;
  return `M${left}${arc}${right}${arc}${left}Z`;
}

function formatShape(shape: GuideShape, projectPoint: PointProjection, unitLength: number): string {
  switch (shape.kind) {
    case 'stroke':
      return formatOpenSpline(projectValues(shape.points, 2, projectPoint)) ?? '';
    case 'region':
      return formatClosedSpline(projectValues(shape.points, 2, projectPoint)) ?? '';
    case 'dots':
      return projectValues(shape.circles, 3, projectPoint)
        .map((center, index) => formatCircle(center, shape.circles[index * 3 + 2] * unitLength))
        .join('');
  }
}

/** Returns the output length of one geometry unit, averaged over both axes at the guide's centre. */
function getUnitLength(projectPoint: PointProjection): number {
  const step = 1 / UNITS_PER_PAPER_WIDTH;
  const center = projectPoint({ x: 0, y: 0 });
  const horizontalLength = getDistance(center, projectPoint({ x: step, y: 0 }));
  const verticalLength = getDistance(center, projectPoint({ x: 0, y: step }));
  return (horizontalLength + verticalLength) / 2;
}

/** Returns one SVG path per shape, in painting order: regions lie under strokes and dots. */
export function getGuidePaths(geometry: GuideGeometry, projectPoint: PointProjection): GuidePath[] {
  const unitLength = getUnitLength(projectPoint);
  const paths = geometry.elements.flatMap((element, elementIndex) =>
    element.shapes.map((shape, shapeIndex) => ({
      key: `${elementIndex}-${shapeIndex}`,
      elementIndex,
      kind: shape.kind,
      pathData: formatShape(shape, projectPoint, unitLength),
      strokeWidth: shape.kind === 'stroke' ? shape.width * unitLength : 0,
    })),
  );
  return [
    ...paths.filter((path) => path.kind === 'region'),
    ...paths.filter((path) => path.kind !== 'region'),
  ];
}

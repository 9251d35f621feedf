import { z } from 'zod';
import { ELEMENT_TYPES } from './guide';

/** Geometry stores paper coordinates and lengths as integers, in this many units per paper width. */
export const UNITS_PER_PAPER_WIDTH = 1000;

/** One predicate for the whole array, which avoids a schema call per number. */
function createIntegerGroupsSchema(groupSize: number) {
  return z.custom<number[]>(
    (value) =>
      Array.isArray(value) &&
      value.length > 0 &&
      value.length % groupSize === 0 &&
      value.every(Number.isInteger),
    { error: `value must be a non-empty array of integers in groups of ${groupSize}` },
  );
}

/** `points` holds x, y pairs on a centripetal Catmull-Rom spline; `circles` holds x, y, radius. */
const guideShapeSchema = z.discriminatedUnion('kind', [
  z.object({
    kind: z.literal('stroke'),
    width: z.int().positive(),
    points: createIntegerGroupsSchema(2),
  }),
  z.object({ kind: z.literal('region'), points: createIntegerGroupsSchema(2) }),
  z.object({ kind: z.literal('dots'), circles: createIntegerGroupsSchema(3) }),
]);
export type GuideShape = z.infer<typeof guideShapeSchema>;

export const guideGeometrySchema = z.object({
  /** In drawing order, the dominant element first. */
  elements: z.array(z.object({ type: z.enum(ELEMENT_TYPES), shapes: z.array(guideShapeSchema) })),
});
export type GuideGeometry = z.infer<typeof guideGeometrySchema>;

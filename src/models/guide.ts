import { z } from 'zod';
import { idSchema, unitIntervalSchema } from './fields';
import { IDENTITY_TRANSFORM, transformSchema } from './geometry';

export const ELEMENT_TYPES = ['line', 'loop', 'wave', 'dots', 'region', 'openPath'] as const;
export type ElementType = (typeof ELEMENT_TYPES)[number];

/** `mirrored` negates x before the rest of the transform applies. */
const guideTransformSchema = transformSchema.extend({ mirrored: z.boolean() });
export type GuideTransform = z.infer<typeof guideTransformSchema>;

/** The part of `GuideParams` that the Canvas changes and Replay reconstructs. */
const guideStateSchema = z.object({
  transform: guideTransformSchema,
  opacity: unitIntervalSchema,
  locked: z.boolean(),
  hidden: z.boolean(),
  /** `null` shows every element. */
  visibleElementCount: z.int().min(1).nullable(),
});
export type GuideState = z.infer<typeof guideStateSchema>;

export const INITIAL_GUIDE_STATE: GuideState = {
  transform: { ...IDENTITY_TRANSFORM, mirrored: false },
  opacity: 0.7,
  locked: false,
  hidden: false,
  visibleElementCount: null,
};

export const guideParamsSchema = z.object({
  layerId: idSchema,
  seed: z.uint32(),
  /** One entry per drawn element. */
  elements: z.array(z.enum(ELEMENT_TYPES)),
  density: unitIntervalSchema,
  curvature: unitIntervalSchema,
  ...guideStateSchema.shape,
});
export type GuideParams = z.infer<typeof guideParamsSchema>;

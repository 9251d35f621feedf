import { z } from 'zod';
import {
  createTextSchema,
  idSchema,
  intensitySchema,
  timestampSchema,
  unitIntervalSchema,
  utcOffsetSchema,
} from './fields';
import { quadSchema, transformSchema } from './geometry';
import {
  MAX_COLOR_COUNT,
  MAX_FEELING_COUNT,
  MAX_LABEL_LENGTH,
  MAX_MATERIAL_COUNT,
  MAX_NOTE_LENGTH,
  MAX_REFLECTION_LENGTH,
  MAX_TAG_COUNT,
} from './limits';

export const INTENTIONS = ['leaveTrace', 'slowDown', 'sortThingsOut', 'drawFreely'] as const;
export type Intention = (typeof INTENTIONS)[number];

export const SHIFTS = ['staying', 'easing', 'turning', 'none'] as const;

export const CANVAS_MODES = ['live', 'static'] as const;
export type CanvasMode = (typeof CANVAS_MODES)[number];

/** Stored by id and translated for display. Any other material is the user's own text. */
export const BUILT_IN_MATERIALS = ['pencil', 'marker', 'watercolour', 'crayon', 'collage'] as const;

const feelingIdsSchema = z.array(z.string().min(1).max(64)).max(MAX_FEELING_COUNT);
const labelSchema = createTextSchema(MAX_LABEL_LENGTH);

export const checkInSchema = z.object({
  feelingsBefore: feelingIdsSchema.min(1),
  intensityBefore: intensitySchema,
  intention: z.enum(INTENTIONS),
  tags: z.array(labelSchema).max(MAX_TAG_COUNT),
  note: createTextSchema(MAX_NOTE_LENGTH).optional(),
});
export type CheckIn = z.infer<typeof checkInSchema>;

export const reflectionSchema = z.object({
  feelingsAfter: feelingIdsSchema,
  intensityAfter: intensitySchema.optional(),
  shift: z.enum(SHIFTS),
  reflection: createTextSchema(MAX_REFLECTION_LENGTH).optional(),
  materials: z.array(labelSchema).max(MAX_MATERIAL_COUNT),
  colors: z.array(z.string().regex(/^#[0-9a-f]{6}$/)).max(MAX_COLOR_COUNT),
});
export type Reflection = z.infer<typeof reflectionSchema>;

export const layerSchema = z.object({
  id: idSchema,
  pageId: idSchema,
  /** Position in the page's stack. Deleting a layer leaves a gap. */
  index: z.int().min(0),
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
  utcOffsetMinutes: utcOffsetSchema,
  ...checkInSchema.shape,
  ...reflectionSchema.shape,
  /** `snapshots/<layer id>/<snapshot id>.jpg`, relative to the documents directory. */
  snapshotPath: z
    .string()
    .regex(/^snapshots\/[0-9a-f-]{36}\/[0-9a-f-]{36}\.jpg$/)
    .optional(),
  durationSec: z.int().min(0).optional(),
  mode: z.enum(CANVAS_MODES),
  /** Maps this layer's paper coordinates to the page's. */
  alignTransform: transformSchema,
  isVisible: z.boolean(),
  /** Absent until the user sets it; the default depends on the layer's position in the stack. */
  stackOpacity: unitIntervalSchema.optional(),
  status: z.enum(['draft', 'complete']),

  // The remaining fields exist only while `status` is 'draft'.
  draftStep: z.enum(['guideSetup', 'canvas', 'reflection']).optional(),
  isTimerEnabled: z.boolean().optional(),
  /** The sheet's corners, as fractions of the camera frame's width and height. */
  manualCorners: quadSchema.optional(),
  isStaticOfferDismissed: z.boolean().optional(),
  /** The opacity of the previous layer on the Canvas. */
  overlayOpacity: unitIntervalSchema.optional(),
  /** Reflection text as typed, which may be unconfirmed or over its limit. */
  draftText: z.object({ reflection: z.string(), material: z.string() }).optional(),
});
export type Layer = z.infer<typeof layerSchema>;

export type LayerChanges = Partial<
  Omit<Layer, 'id' | 'pageId' | 'index' | 'createdAt' | 'updatedAt' | 'utcOffsetMinutes'>
>;

import { z } from 'zod';

/*
 * Paper coordinates have their origin at the centre of the sheet, x to the right and y downwards.
 * Their unit is the paper width, so x spans ±0.5 and y spans ±0.5 / paperAspect.
 */

const pointSchema = z.object({ x: z.number(), y: z.number() });
export type Point = z.infer<typeof pointSchema>;

/** Four corners, clockwise. */
export const quadSchema = z.tuple([pointSchema, pointSchema, pointSchema, pointSchema]);
export type Quad = z.infer<typeof quadSchema>;

export type Size = { width: number; height: number };

/** Scales and rotates (radians, clockwise) about the origin, then moves by `tx` and `ty`. */
export const transformSchema = z.object({
  tx: z.number(),
  ty: z.number(),
  scale: z.number().positive(),
  rotation: z.number(),
});
export type Transform = z.infer<typeof transformSchema>;

export const IDENTITY_TRANSFORM: Transform = { tx: 0, ty: 0, scale: 1, rotation: 0 };

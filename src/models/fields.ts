import { z } from 'zod';
import { MAX_INTENSITY, MIN_INTENSITY } from './limits';
import { countCodePoints } from './text';

/** Ids appear in storage keys and file names, so only UUIDs are accepted. */
export const idSchema = z.uuid();

/** A UTC instant with milliseconds. The fixed width makes text order equal time order. */
export const timestampSchema = z.iso.datetime({ precision: 3 });

/** Minutes east of UTC: 780 in Auckland's summer, -600 in Honolulu. */
export const utcOffsetSchema = z.int().min(-960).max(960);

export const unitIntervalSchema = z.number().min(0).max(1);

export const intensitySchema = z.int().min(MIN_INTENSITY).max(MAX_INTENSITY);

export function createTextSchema(maxLength: number) {
  return z
    .string()
    .min(1)
    .refine((text) => text.length <= maxLength || countCodePoints(text) <= maxLength, {
      error: `text must have at most ${maxLength} code points`,
    });
}

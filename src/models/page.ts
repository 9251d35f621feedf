import { z } from 'zod';
import { createTextSchema, idSchema, timestampSchema, utcOffsetSchema } from './fields';
import { MAX_TITLE_LENGTH } from './limits';

export const pageSchema = z.object({
  id: idSchema,
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
  utcOffsetMinutes: utcOffsetSchema,
  title: createTextSchema(MAX_TITLE_LENGTH).optional(),
  /** Width ÷ height. */
  paperAspect: z.number().min(0.25).max(4),
});
export type Page = z.infer<typeof pageSchema>;

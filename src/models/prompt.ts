import { z } from 'zod';
import { createTextSchema, idSchema, timestampSchema } from './fields';
import { MAX_PROMPT_LENGTH } from './limits';

export const PROMPT_CATEGORIES = [
  'direction',
  'speed',
  'density',
  'boundaries',
  'repetition',
  'negativeSpace',
] as const;
export type PromptCategory = (typeof PROMPT_CATEGORIES)[number];

export const PROMPT_FILTERS = ['all', 'starred', ...PROMPT_CATEGORIES] as const;
export type PromptFilter = (typeof PROMPT_FILTERS)[number];

export type Prompt = {
  id: string;
  category: PromptCategory;
  text: string;
  /** The bundled text of a built-in prompt. */
  originalText?: string;
  builtIn: boolean;
  enabled: boolean;
  saved: boolean;
  edited: boolean;
};

const commonFields = {
  id: idSchema,
  /** The user's own words. Absent from an unedited built-in prompt and a deleted custom one. */
  text: createTextSchema(MAX_PROMPT_LENGTH).optional(),
  enabled: z.boolean(),
  saved: z.boolean(),
  updatedAt: timestampSchema,
};

/**
 * Only the user's changes are stored: overrides of a built-in prompt, or a whole custom prompt.
 *
 * A reset or a deletion rewrites the record and never removes it. Restore merges records by `id`
 * and `updatedAt`, so without a newer record an older archive would bring the change back.
 */
export const promptRecordSchema = z.discriminatedUnion('builtIn', [
  z.object({ ...commonFields, builtIn: z.literal(true) }),
  z.object({
    ...commonFields,
    builtIn: z.literal(false),
    category: z.enum(PROMPT_CATEGORIES),
    createdAt: timestampSchema,
  }),
]);
export type PromptRecord = z.infer<typeof promptRecordSchema>;

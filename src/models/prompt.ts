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

export type Prompt = {
  id: string;
  category: PromptCategory;
  text: string;
  builtIn: boolean;
  enabled: boolean;
  saved: boolean;
  edited: boolean;
};

const promptTextSchema = createTextSchema(MAX_PROMPT_LENGTH);
const commonFields = {
  id: idSchema,
  enabled: z.boolean(),
  saved: z.boolean(),
  updatedAt: timestampSchema,
};

/** Only the user's changes are stored: overrides of a built-in prompt, or a whole custom prompt. */
export const promptRecordSchema = z.discriminatedUnion('builtIn', [
  z.object({ ...commonFields, builtIn: z.literal(true), text: promptTextSchema.optional() }),
  z.object({
    ...commonFields,
    builtIn: z.literal(false),
    text: promptTextSchema,
    category: z.enum(PROMPT_CATEGORIES),
    createdAt: timestampSchema,
  }),
]);
export type PromptRecord = z.infer<typeof promptRecordSchema>;

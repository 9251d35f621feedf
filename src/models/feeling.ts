import { z } from 'zod';
import builtInFeelings from './data/feelings.json';
import { createTextSchema, idSchema, timestampSchema } from './fields';
import { ELEMENT_TYPES } from './guide';
import { MAX_LABEL_LENGTH } from './limits';

/** Built-in feelings have fixed ids. Their labels are in the `feelings` translations. */
export type BuiltInFeelingId = keyof typeof builtInFeelings;

export const BUILT_IN_FEELING_IDS = Object.keys(builtInFeelings) as BuiltInFeelingId[];

export function isBuiltInFeelingId(feelingId: string): feelingId is BuiltInFeelingId {
  return Object.hasOwn(builtInFeelings, feelingId);
}

export const customFeelingSchema = z.object({
  id: idSchema,
  label: createTextSchema(MAX_LABEL_LENGTH),
  builtIn: z.literal(false),
  /** The element mix that the user picked. Nothing is derived from `label`. */
  elements: z.array(z.enum(ELEMENT_TYPES)).min(1),
  /** A removed feeling leaves the grid, and stays on the layers that use it. */
  isRemoved: z.boolean(),
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
});
export type CustomFeeling = z.infer<typeof customFeelingSchema>;

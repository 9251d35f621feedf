import { mergeLabels, parseMaterials } from '@/lib/labels';
import { type Layer, type Reflection, reflectionSchema } from '@/models/layer';
import { normalizeOptionalText } from '@/models/text';

/** A reflection as the form holds it, with text as typed. */
export type ReflectionValues = Omit<Reflection, 'reflection'> & {
  reflectionText: string;
  materialText: string;
};

export function createReflectionValues(layer: Layer): ReflectionValues {
  return {
    feelingsAfter: layer.feelingsAfter,
    intensityAfter: layer.intensityAfter,
    shift: layer.shift,
    materials: layer.materials,
    colors: layer.colors,
    reflectionText: layer.draftText?.reflection ?? layer.reflection ?? '',
    materialText: layer.draftText?.material ?? '',
  };
}

/** Validates the form with the stored record's schema. Unconfirmed text counts as materials. */
export function parseReflectionValues(
  { reflectionText, materialText, ...values }: ReflectionValues,
  getMaterialLabel: (material: string) => string,
) {
  return reflectionSchema.safeParse({
    ...values,
    reflection: normalizeOptionalText(reflectionText),
    materials: mergeLabels(values.materials, parseMaterials(materialText, getMaterialLabel)),
  });
}

import { BUILT_IN_MATERIALS } from '@/models/layer';
import { normalizeText } from '@/models/text';
import { foldText } from './search/fold-text';
import { parseQuery } from './search/parse-query';
import { normalizeSingleLine } from './single-line';

/** A line break, or a Latin, Arabic or CJK comma other than the decimal comma of "0,5 mm". */
const LABEL_SEPARATOR = /[\n،，、]|(?<!\d),|,(?!\d)/;
/** Hash signs that start a word. The keycap emoji also starts with one, and is not a match. */
const HASHTAG_PREFIX = /(^|[\s,،，、])[#＃]+(?!\uFE0F|\u20E3)/g;

/** Tags or materials with equal keys are the same one. */
export function getLabelKey(label: string): string {
  return normalizeText(label).toLowerCase();
}

export function includesLabel(labels: readonly string[], label: string): boolean {
  return labels.map(getLabelKey).includes(getLabelKey(label));
}

export function removeLabel(labels: readonly string[], label: string): string[] {
  return labels.filter((otherLabel) => getLabelKey(otherLabel) !== getLabelKey(label));
}

/** Concatenates lists without duplicates. The first spelling of each label is retained. */
export function mergeLabels(...labelLists: (readonly string[])[]): string[] {
  const labelsByKey = new Map<string, string>();
  for (const label of labelLists.flat()) {
    const key = getLabelKey(label);
    if (!labelsByKey.has(key)) labelsByKey.set(key, label);
  }
  return Array.from(labelsByKey.values());
}

export function matchesQuery(label: string, query: string): boolean {
  return parseQuery(query).every((term) => foldText(label).includes(term));
}

function splitLabels(text: string): string[] {
  return text
    .split(LABEL_SEPARATOR)
    .map(normalizeSingleLine)
    .filter((label) => label !== '');
}

/** Reads both "work, family" and "#work #family" as two tags. */
export function parseTags(text: string): string[] {
  return splitLabels(text.replace(HASHTAG_PREFIX, '\n'));
}

/** A typed name of a built-in material becomes that material's id. */
export function parseMaterials(
  text: string,
  getMaterialLabel: (material: string) => string,
): string[] {
  return splitLabels(text).map(
    (label) =>
      BUILT_IN_MATERIALS.find((id) => includesLabel([id, getMaterialLabel(id)], label)) ?? label,
  );
}

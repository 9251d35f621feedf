import { getMean, getSum } from '@/lib/collections';
import builtInFeelings from '@/models/data/feelings.json';
import { type BuiltInFeelingId, type CustomFeeling, isBuiltInFeelingId } from '@/models/feeling';
import { ELEMENT_TYPES, type ElementType } from '@/models/guide';
import { FLOW_FIELD_NAMES, type FlowFieldName } from './layout/flow-fields';
import { isSlenderMotif, isStrokeType } from './motifs/motif';
import { MOTIF_NAMES, MOTIFS, type MotifName } from './motifs/motif-catalog';

/** The form that a feeling gives to a guide. Numbers run from 0 to 1 unless stated otherwise. */
export type Character = {
  /** Relative frequency of each element type. */
  elementMix: Partial<Record<ElementType, number>>;
  dominantMotifs: MotifName[];
  /** At least one for each type in `elementMix`. */
  supportMotifs: MotifName[];
  compositions: FlowFieldName[];
  /** 0 points right, 90 up and -90 down. */
  directionsDegrees: number[];
  /** From straight to deeply bent. */
  curvature: number;
  /** From long repeats to short ones. */
  rhythm: number;
  /** From even to erratic. */
  irregularity: number;
  /** From thin strokes to thick ones. */
  weight: number;
  /** From small elements to large ones. */
  size: number;
  /** From close elements to distant ones. */
  spacing: number;
  /** From -1 (the dominant element is always high) to 1 (always low). */
  verticalBias: number;
};

// JSON imports type names as plain strings. character.test.ts checks each name and range.
const BUILT_IN_CHARACTERS = builtInFeelings as Record<BuiltInFeelingId, Character>;

function createNeutralCharacter(elementTypes: readonly ElementType[]): Character {
  const motifNames = MOTIF_NAMES.filter((name) => elementTypes.includes(MOTIFS[name].type));
  const broadMotifNames = motifNames.filter((name) => !isSlenderMotif(MOTIFS[name]));
  const strokeMotifNames = broadMotifNames.filter((name) => isStrokeType(MOTIFS[name].type));
  return {
    elementMix: Object.fromEntries(elementTypes.map((type) => [type, 1])),
    dominantMotifs: strokeMotifNames.length > 0 ? strokeMotifNames : broadMotifNames,
    supportMotifs: motifNames,
    compositions: FLOW_FIELD_NAMES,
    directionsDegrees: [0, 35, 65, -35, -65],
    curvature: 0.5,
    rhythm: 0.5,
    irregularity: 0.4,
    weight: 0.5,
    size: 0.6,
    spacing: 0.4,
    verticalBias: 0,
  };
}

function getCharacter(feelingId: string, customFeelings: readonly CustomFeeling[]): Character {
  if (isBuiltInFeelingId(feelingId)) return BUILT_IN_CHARACTERS[feelingId];
  const customFeeling = customFeelings.find((feeling) => feeling.id === feelingId);
  return createNeutralCharacter(customFeeling?.elements ?? ELEMENT_TYPES);
}

function getElementShare({ elementMix }: Character, type: ElementType): number {
  return (elementMix[type] ?? 0) / getSum(Object.values(elementMix), (weight) => weight);
}

/** Averages the feelings' numbers and joins their lists. The order of `feelingIds` has no effect. */
export function blendCharacters(
  feelingIds: readonly string[],
  customFeelings: readonly CustomFeeling[],
): Character {
  const characters = [...feelingIds].sort().map((id) => getCharacter(id, customFeelings));
  const blendValues = (getValue: (character: Character) => number) => getMean(characters, getValue);
  return {
    elementMix: Object.fromEntries(
      ELEMENT_TYPES.map((type) => [
        type,
        blendValues((character) => getElementShare(character, type)),
      ]),
    ),
    dominantMotifs: characters.flatMap((character) => character.dominantMotifs),
    supportMotifs: characters.flatMap((character) => character.supportMotifs),
    compositions: characters.flatMap((character) => character.compositions),
    directionsDegrees: characters.flatMap((character) => character.directionsDegrees),
    curvature: blendValues((character) => character.curvature),
    rhythm: blendValues((character) => character.rhythm),
    irregularity: blendValues((character) => character.irregularity),
    weight: blendValues((character) => character.weight),
    size: blendValues((character) => character.size),
    spacing: blendValues((character) => character.spacing),
    verticalBias: blendValues((character) => character.verticalBias),
  };
}

import type { Random } from '@/lib/random';
import { ELEMENT_TYPES, type ElementType } from '@/models/guide';
import type { Character } from './character';
import { findBestItem } from './math';
import { isStrokeType, type Motif } from './motifs/motif';
import { MOTIFS, NARROW_MOTIFS } from './motifs/motif-catalog';

export type MotifSelection = {
  dominant: Motif;
  /** One per supporting element, in placement order. */
  supports: Motif[];
  /** The mix's least demanding motifs, for an element whose own type has no room. */
  fallbacks: Motif[];
};

/** Strokes need the most room, and regions need none. */
const PLACEMENT_ORDER: Record<ElementType, number> = {
  line: 0,
  loop: 0,
  wave: 0,
  openPath: 0,
  dots: 1,
  region: 2,
};

function getSupportMotifs(character: Character, type: ElementType): Motif[] {
  return character.supportMotifs.map((name) => MOTIFS[name]).filter((motif) => motif.type === type);
}

function findNarrowestMotif(motifs: Motif[]): Motif {
  return findBestItem(motifs, (motif) => -motif.minWidth);
}

function isRoundFigure(motif: Motif): boolean {
  return motif.isRound === true && isStrokeType(motif.type);
}

/** Favours the first region, which gives depth, and counts against a sheet crowded with strokes. */
function getTypePriority(type: ElementType, selectedTypes: ElementType[]): number {
  const sameTypeCount = selectedTypes.filter((selectedType) => selectedType === type).length;
  if (type === 'region' && sameTypeCount === 0) return 1.6;
  const strokeCount = selectedTypes.filter(isStrokeType).length;
  const crowding = isStrokeType(type) ? Math.max(1, strokeCount - 0.6) : 1;
  const repetition = 1 + (type === 'dots' ? 2.5 : 1) * sameTypeCount ** 2;
  return 1 / (repetition * crowding);
}

function selectSupportMotif(
  type: ElementType,
  selectedMotifs: Motif[],
  character: Character,
  random: Random,
): Motif {
  const candidates = getSupportMotifs(character, type);
  const isRepeatedType = selectedMotifs.slice(1).some((motif) => motif.type === type);
  // A second element of one type is an accent, so it takes the plainest motif.
  const motif = isRepeatedType ? findNarrowestMotif(candidates) : random.pickItem(candidates);
  // Two round figures read as a pair of eyes.
  return isRoundFigure(motif) && selectedMotifs.some(isRoundFigure) ? NARROW_MOTIFS[type] : motif;
}

function getFallbackMotifs(character: Character): Motif[] {
  const types = ELEMENT_TYPES.filter((type) => character.elementMix[type]);
  const inkMotifs = types.filter((type) => type !== 'region').map((type) => NARROW_MOTIFS[type]);
  return [inkMotifs, getSupportMotifs(character, 'region')]
    .filter((motifs) => motifs.length > 0)
    .map(findNarrowestMotif);
}

export function selectMotifs(
  character: Character,
  elementCount: number,
  random: Random,
): MotifSelection {
  const dominant: Motif = MOTIFS[random.pickItem(character.dominantMotifs)];

  const supports: Motif[] = [];
  while (supports.length < elementCount - 1) {
    const selectedTypes = [dominant, ...supports].map((motif) => motif.type);
    const nextType = findBestItem(
      ELEMENT_TYPES,
      (type) =>
        (character.elementMix[type] ?? 0) *
        getTypePriority(type, selectedTypes) *
        random.getNumber(0.55, 1.45),
    );
    supports.push(selectSupportMotif(nextType, [dominant, ...supports], character, random));
  }
  supports.sort((first, second) => PLACEMENT_ORDER[first.type] - PLACEMENT_ORDER[second.type]);
  return { dominant, supports, fallbacks: getFallbackMotifs(character) };
}

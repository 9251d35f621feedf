import { findBestItem } from '@/lib/collections';
import type { Random } from '@/lib/random';
import { ELEMENT_TYPES, type ElementType } from '@/models/guide';
import type { Character } from './character';
import type { GuideStyle } from './guide-style';
import { isStrokeType, type Motif } from './motifs/motif';
import { MOTIFS, type MotifName, NARROW_MOTIFS } from './motifs/motif-catalog';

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

const LONG_STROKE_SUBSTITUTES: Partial<Record<MotifName, MotifName>> = {
  hatching: 'dashes',
  patches: 'lattice',
  ripples: 'swell',
  rings: 'coil',
};

const FIRST_REGION_PRIORITY = 1.6;

function getMotifs(names: MotifName[], { prefersLongStrokes }: GuideStyle): Motif[] {
  return names.map(
    (name) => MOTIFS[prefersLongStrokes ? (LONG_STROKE_SUBSTITUTES[name] ?? name) : name],
  );
}

function findNarrowestMotif(motifs: Motif[]): Motif {
  return findBestItem(motifs, (motif) => -motif.minWidth);
}

function isRoundFigure(motif: Motif): boolean {
  return motif === MOTIFS.flourish || (motif.isRound === true && isStrokeType(motif.type));
}

/** Two round figures read as eyes, and hatching around one reads as a sun. */
function isFigurativePair(first: Motif, second: Motif): boolean {
  return isRoundFigure(first) && (isRoundFigure(second) || second === MOTIFS.hatching);
}

/** Favours the first region, which gives depth, and counts against a sheet crowded with strokes. */
function getTypePriority(type: ElementType, selectedTypes: ElementType[]): number {
  const sameTypeCount = selectedTypes.filter((selectedType) => selectedType === type).length;
  if (type === 'region' && sameTypeCount === 0) return FIRST_REGION_PRIORITY;
  const strokeCount = selectedTypes.filter(isStrokeType).length;
  const crowding = isStrokeType(type) ? Math.max(1, strokeCount - 0.6) : 1;
  const repetition = 1 + (type === 'dots' ? 2.5 : 1) * sameTypeCount ** 2;
  return 1 / (repetition * crowding);
}

function selectSupportMotif(
  type: ElementType,
  selectedMotifs: Motif[],
  supportMotifs: Motif[],
  random: Random,
): Motif {
  const typeMotifs = supportMotifs.filter((motif) => motif.type === type);
  const candidates = typeMotifs.filter((motif) => motif !== selectedMotifs[0]);
  if (candidates.length === 0) return NARROW_MOTIFS[type];
  const isRepeatedType = selectedMotifs.slice(1).some((motif) => motif.type === type);
  // A second element of one type is an accent, so it takes the plainest motif.
  const motif = isRepeatedType ? findNarrowestMotif(candidates) : random.pickItem(candidates);
  return selectedMotifs.some((other) => isFigurativePair(other, motif))
    ? NARROW_MOTIFS[type]
    : motif;
}

function getFallbackMotifs(supportMotifs: Motif[]): Motif[] {
  const regionMotifs = supportMotifs.filter(({ type }) => type === 'region');
  const inkMotifs = supportMotifs
    .filter(({ type }) => type !== 'region')
    .map(({ type }) => NARROW_MOTIFS[type]);
  return [inkMotifs, regionMotifs].filter((motifs) => motifs.length > 0).map(findNarrowestMotif);
}

/** Each supporting element takes the type that is furthest below its share of the mix. */
export function selectMotifs(
  character: Character,
  style: GuideStyle,
  random: Random,
): MotifSelection {
  const dominant = random.pickItem(getMotifs(character.dominantMotifs, style));
  const supportMotifs = getMotifs(character.supportMotifs, style);
  const supports: Motif[] = [];
  while (supports.length < style.elementCount - 1) {
    const selectedTypes = [dominant, ...supports].map((motif) => motif.type);
    const nextType = findBestItem(
      ELEMENT_TYPES,
      (type) =>
        (character.elementMix[type] ?? 0) *
        getTypePriority(type, selectedTypes) *
        random.getNumber(0.55, 1.45),
    );
    supports.push(selectSupportMotif(nextType, [dominant, ...supports], supportMotifs, random));
  }
  supports.sort((first, second) => PLACEMENT_ORDER[first.type] - PLACEMENT_ORDER[second.type]);
  return { dominant, supports, fallbacks: getFallbackMotifs(supportMotifs) };
}

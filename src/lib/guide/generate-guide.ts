import { createRandom } from '@/lib/random';
import type { CustomFeeling } from '@/models/feeling';
import type { ElementType } from '@/models/guide';
import type { GuideGeometry } from '@/models/guide-geometry';
import type { Intention } from '@/models/layer';
import { MAX_INTENSITY, MIN_INTENSITY } from '@/models/limits';
import { blendCharacters } from './character';
import { encodeGeometry } from './encode-geometry';
import { getGuideStyle } from './guide-style';
import { createComposition } from './layout/composition';
import { createFlowingLayout } from './layout/flowing-layout';
import { createGroupedLayout } from './layout/grouped-layout';
import { createLayoutState } from './layout/layout-state';
import { selectMotifs } from './select-motifs';

export type GuideInput = {
  seed: number;
  /** One or two built-in or custom ids, in any order. An unknown id has the neutral character. */
  feelingIds: readonly string[];
  customFeelings: readonly CustomFeeling[];
  intensity: number;
  intention: Intention;
  paperAspect: number;
};

export type GeneratedGuide = {
  elements: ElementType[];
  density: number;
  curvature: number;
  geometry: GuideGeometry;
};

const MAX_GEOMETRY_BYTES = 4000;
/** Most guides take one attempt. The limit is far above what the most crowded mix needs. */
const MAX_ATTEMPT_COUNT = 500;

function validateInput({ feelingIds, intensity }: GuideInput): void {
  if (feelingIds.length === 0) throw new RangeError('feelingIds must not be empty');
  if (!Number.isInteger(intensity) || intensity < MIN_INTENSITY || intensity > MAX_INTENSITY) {
    throw new RangeError(
      `intensity must be an integer from ${MIN_INTENSITY} to ${MAX_INTENSITY}, received ${intensity}`,
    );
  }
}

/** The same input always gives the same guide. */
export function generateGuide(input: GuideInput): GeneratedGuide {
  validateInput(input);
  const random = createRandom(input.seed);
  const character = blendCharacters(input.feelingIds, input.customFeelings);
  const style = getGuideStyle(character, input.intensity, input.intention);
  const createLayout =
    input.intention === 'sortThingsOut' ? createGroupedLayout : createFlowingLayout;

  for (let attempt = 0; attempt < MAX_ATTEMPT_COUNT; attempt += 1) {
    const motifs = selectMotifs(character, style, random);
    const composition = createComposition(character, style, input.paperAspect, random);
    const elements = createLayout(motifs, createLayoutState(composition, style, random));
    if (!elements) continue;

    const geometry = encodeGeometry(elements, style.strokeWidth, input.paperAspect);
    if (JSON.stringify(geometry).length > MAX_GEOMETRY_BYTES) continue;

    const { density, curvature } = style;
    return { elements: elements.map(({ type }) => type), density, curvature, geometry };
  }
  throw new Error(
    `No valid layout in ${MAX_ATTEMPT_COUNT} attempts for seed ${input.seed} and paperAspect ${input.paperAspect}`,
  );
}

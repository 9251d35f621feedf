import { RADIANS_PER_DEGREE } from '@/lib/geometry/number';
import type { Motif } from '../motifs/motif';
import { NARROW_MOTIFS } from '../motifs/motif-catalog';
import type { MotifSelection } from '../select-motifs';
import { createVortexFlow } from './flow-fields';
import { isBalanced, isOffCenter, isTraceable } from './layout-rules';
import { addElement, type LayoutState, type PlacedElement } from './layout-state';
import { placeDominant } from './place-dominant';
import { placeRegion } from './place-region';
import { placeSupport } from './place-support';

/** Short of a quarter turn, because a concentric arc above a round element reads as an eyebrow. */
const VORTEX_ANGLE = 62 * RADIANS_PER_DEGREE;

function placeFirstFittingMotif(motifs: Motif[], state: LayoutState): PlacedElement | null {
  for (const motif of motifs) {
    const element =
      motif.type === 'region'
        ? placeRegion(motif, state.composition.area, state)
        : placeSupport(motif, state);
    if (element) return element;
  }
  return null;
}

/**
 * Places the dominant element, then fits the others around it along the flow. Returns null when an
 * element has no room or breaks a rule.
 */
export function createFlowingLayout(
  { dominant, supports, fallbacks }: MotifSelection,
  state: LayoutState,
): PlacedElement[] | null {
  const dominantElement = placeDominant(dominant, state);
  if (!isOffCenter(dominantElement) || !isTraceable(dominantElement)) return null;
  addElement(state, dominantElement);
  if (dominant.isRound) {
    // A round element has no direction to share, so the others wind about it.
    const angle = state.random.getSign() * VORTEX_ANGLE;
    state.composition.supportFlow = createVortexFlow(dominantElement.bounds, angle);
  }

  for (const motif of supports) {
    const element = placeFirstFittingMotif([motif, NARROW_MOTIFS[motif.type], ...fallbacks], state);
    if (!element) return null;
    addElement(state, element);
  }
  return isBalanced(state.elements, state.composition.area) ? state.elements : null;
}

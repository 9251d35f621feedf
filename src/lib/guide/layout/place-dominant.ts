import { clampNumber } from '@/lib/geometry/number';
import { getArea, getChordLength } from '../bounds';
import type { Motif } from '../motifs/motif';
import { createFlowFrame, drawElement, fitElement } from './draw-element';
import type { LayoutState, PlacedElement } from './layout-state';

/** The share of the drawing area that the frame covers, before the style's `areaScale`. */
const AREA_SHARE = 0.43;
const ROUND_AREA_SHARE = 0.39;

/** Draws the dominant element along the flow, as near to the focus as its size allows. */
export function placeDominant(motif: Motif, state: LayoutState): PlacedElement {
  const { composition, style, random } = state;
  const { focus, dominantFlow } = composition;
  const areaShare = (motif.isRound ? ROUND_AREA_SHARE : AREA_SHARE) * random.getNumber(0.85, 1.1);
  const area = getArea(composition.area) * areaShare * style.areaScale;
  const preferredLength =
    getChordLength(composition.area, dominantFlow(focus)) *
    Math.min(1.02, random.getNumber(0.82, 0.98) * style.lengthScale);
  const length = Math.sqrt(area * clampNumber(preferredLength ** 2 / area, ...motif.aspectRange));
  const frame = createFlowFrame(motif, dominantFlow, focus, length, area / length);
  return fitElement(drawElement(motif, frame, state), composition.area, focus);
}

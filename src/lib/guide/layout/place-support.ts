import { findBestItem } from '@/lib/collections';
import { getDistance } from '@/lib/geometry/point';
import { createFrame } from '../frame';
import { sampleInk } from '../marks';
import type { Motif } from '../motifs/motif';
import { drawElement, fitElement } from './draw-element';
import { findLanes, type Lane } from './lanes';
import { isTraceable } from './layout-rules';
import { getBalancePoint, type LayoutState, type PlacedElement } from './layout-state';

/** The first supporting element's area, as a share of the dominant one's. */
const FIRST_AREA_SHARE = 0.42;
/** The ratio between the areas of successive supporting elements. */
const AREA_DECAY = 0.8;
const FIT_SCALES = [1, 0.92, 0.84];

// Lengths are in layout units.
const MAX_LANE_LENGTH = 850;
/** A lane this far from the balance point loses as much score as its full size earns. */
const BALANCE_DISTANCE = 1600;
const MIN_INK_GAP = 36;

function selectLane(motif: Motif, state: LayoutState): Lane | null {
  const { elements, style } = state;
  const targetArea = Math.min(
    elements[0].area * FIRST_AREA_SHARE * AREA_DECAY ** (elements.length - 1),
    (MAX_LANE_LENGTH ** 2 * style.lengthScale) / motif.aspectRange[1],
  );
  const lanes = findLanes(motif, targetArea, state);
  if (lanes.length === 0) return null;
  const balancePoint = getBalancePoint(elements);
  return findBestItem(lanes, ({ spine, length, width }) => {
    const midpoint = spine[Math.floor(spine.length / 2)];
    const sizeScore = Math.sqrt((length * width) / targetArea);
    return sizeScore - getDistance(midpoint, balancePoint) / BALANCE_DISTANCE;
  });
}

function isClearOfInk({ marks }: PlacedElement, { inkField, style }: LayoutState): boolean {
  const minDistance = Math.max(MIN_INK_GAP + style.strokeWidth, 0.7 * style.elementGap);
  return sampleInk(marks).every(
    (circle) => inkField.getDistance(circle) - circle.radius >= minDistance,
  );
}

/** Draws strokes or dots in the best free lane. Returns null when the motif has no room. */
export function placeSupport(motif: Motif, state: LayoutState): PlacedElement | null {
  const lane = selectLane(motif, state);
  if (!lane) return null;
  const fullSizeElement = drawElement(motif, createFrame(lane.spine, lane.width), state);
  for (const scale of FIT_SCALES) {
    const element = fitElement(
      fullSizeElement,
      state.composition.area,
      fullSizeElement.bounds,
      scale,
    );
    if (isClearOfInk(element, state)) return isTraceable(element) ? element : null;
  }
  return null;
}

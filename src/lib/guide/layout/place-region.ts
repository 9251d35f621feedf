import { findBestItem } from '@/lib/collections';
import { getDistance } from '@/lib/geometry/point';
import type { Point } from '@/models/geometry';
import { type Bounds, getArea, getInset } from '../bounds';
import { createSeries } from '../math';
import type { Motif } from '../motifs/motif';
import { createFlowFrame, drawElement, fitElement } from './draw-element';
import { getBalancePoint, type LayoutState, type PlacedElement } from './layout-state';
import { pickPoint } from './sheet';

const CENTER_CANDIDATE_COUNT = 24;
/** The first region's area, as a share of the dominant element's. */
const FIRST_AREA_SHARE = 0.5;
/** Each region already on the sheet adds this to the divisor of the next one's area. */
const AREA_FALLOFF = 2.2;
const MAX_PANEL_SHARE = 0.4;
/** The share of its frame that a round motif fills. */
const ROUND_FILL_SHARE = Math.PI / 4;
/** In layout units. Two regions further apart than this are equally well separated. */
const SUFFICIENT_REGION_GAP = 100;

function getSupportRegions({ elements }: LayoutState): PlacedElement[] {
  return elements.slice(1).filter((element) => element.type === 'region');
}

/**
 * Every region lies partly under ink, like a print out of register. The first one belongs to the
 * dominant element, and the others keep away from earlier regions.
 */
function selectCenter(radius: number, panel: Bounds, state: LayoutState): Point {
  const { elements, inkField, random } = state;
  const regions = getSupportRegions(state);
  const balancePoint = getBalancePoint(elements);
  const candidates = createSeries(CENTER_CANDIDATE_COUNT, () =>
    pickPoint(panel, 0.9 * radius, random),
  );
  return findBestItem(candidates, (center) => {
    const inkError = Math.abs(inkField.getDistance(center) - 0.4 * radius);
    const gaps = regions.map((region) => -getInset(region.bounds, center) - radius);
    const neighborError =
      regions.length === 0
        ? Math.abs(getDistance(center, elements[0].bounds) - 1.1 * radius)
        : Math.max(0, SUFFICIENT_REGION_GAP - Math.min(...gaps));
    return -(1.4 * inkError + neighborError + 0.15 * getDistance(center, balancePoint));
  });
}

export function placeRegion(motif: Motif, panel: Bounds, state: LayoutState): PlacedElement {
  const { composition, random, elements } = state;
  const rankedArea =
    (elements[0].area * FIRST_AREA_SHARE) / (1 + AREA_FALLOFF * getSupportRegions(state).length);
  const filledArea =
    Math.min(rankedArea, getArea(panel) * MAX_PANEL_SHARE) * random.getNumber(0.8, 1.1);
  const frameArea = motif.isRound ? filledArea / ROUND_FILL_SHARE : filledArea;
  const aspect = random.getNumber(...motif.aspectRange);
  const width = Math.max(motif.minWidth, Math.sqrt(frameArea / aspect));
  const center = selectCenter(Math.sqrt(frameArea) / 2, panel, state);
  const frame = createFlowFrame(motif, composition.supportFlow, center, width * aspect, width);
  return fitElement(drawElement(motif, frame, state), panel, center);
}

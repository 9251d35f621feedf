import { findBestItem } from '@/lib/collections';
import { type Axis, type Bounds, getArea, getExtent, getShorterAxis, splitBounds } from '../bounds';
import { isSlenderMotif, type Motif } from '../motifs/motif';
import { BROAD_MOTIFS, NARROW_MOTIFS } from '../motifs/motif-catalog';
import type { LayoutState } from './layout-state';

/** The part of a panel that one element fills. */
export type Cell = { motif: Motif; bounds: Bounds };

// Lengths are in layout units.
const PANEL_GAP = 120;
const CELL_GAP = 40;
/** A strip is this much wider than the least that its motif needs. */
const STRIP_PADDING = 20;

/** Strips come from other cells until the dominant element's is this many times as wide. */
const DOMINANT_WIDTH_RATIO = 2.2;
const MIN_ELEMENT_COUNT_FOR_THREE_PANELS = 5;

/** Returns one panel per group, largest first. */
export function createPanels({
  composition: { area, focus },
  style,
  random,
}: LayoutState): Bounds[] {
  const shortAxis = getShorterAxis(area);
  const longAxis = shortAxis === 'x' ? 'y' : 'x';
  // The first part takes about `share` of the panel, towards the focus or, for side -1, away from it.
  const splitPanel = (panel: Bounds, axis: Axis, share: number, side = 1) => {
    const extent = (getExtent(panel, axis) - PANEL_GAP) * share * random.getNumber(0.94, 1.06);
    return splitBounds(panel, axis, side * Math.sign(focus[axis]), extent, PANEL_GAP);
  };

  if (style.elementCount < MIN_ELEMENT_COUNT_FOR_THREE_PANELS) {
    const [first, second] = splitPanel(area, longAxis, 0.65);
    // Trimming a stacked panel on one side staggers the groups.
    return [first, splitPanel(second, shortAxis, 0.95, -1)[0]];
  }
  // Two small groups side by side above a wide one would read as a face, so they are stacked.
  const isStacked = (longAxis === 'y' && focus.y > 0) || random.getBoolean(0.3);
  const [first, remainder] = splitPanel(area, longAxis, isStacked ? 0.48 : 0.57);
  if (!isStacked) return [first, ...splitPanel(remainder, shortAxis, 0.6)];
  const [second, third] = splitPanel(remainder, longAxis, 0.58);
  return [first, splitPanel(second, shortAxis, 1.05, -1)[0], splitPanel(third, shortAxis, 0.9)[0]];
}

function getCellWidth({ bounds }: Cell): number {
  return getExtent(bounds, getShorterAxis(bounds));
}

/** Swaps a motif that is too broad or too slender for its cell for another of the same type. */
function adaptMotif(cell: Cell): Cell {
  const { type, minWidth, aspectRange } = cell.motif;
  const width = getCellWidth(cell);
  const length = getArea(cell.bounds) / width;
  if (minWidth > Math.min(width, length / aspectRange[0])) {
    return { ...cell, motif: NARROW_MOTIFS[type] };
  }
  const isTooSlender = isSlenderMotif(cell.motif) && BROAD_MOTIFS[type].minWidth <= width;
  return isTooSlender ? { ...cell, motif: BROAD_MOTIFS[type] } : cell;
}

/** The first motifs each lead a panel. Every further one takes a strip of the widest panel. */
export function createCells(motifs: Motif[], panels: Bounds[]): Cell[] {
  const leadCells = panels.map((bounds, index) => ({ motif: motifs[index], bounds }));
  const getRelativeWidth = (cell: Cell) =>
    getCellWidth(cell) / (cell === leadCells[0] ? DOMINANT_WIDTH_RATIO : 1);
  const stripCells = motifs.slice(panels.length).map(({ type }) => {
    const motif = NARROW_MOTIFS[type];
    const leadCell = findBestItem(leadCells, getRelativeWidth);
    const axis = getShorterAxis(leadCell.bounds);
    const outerSide = leadCell.bounds[axis] > 0 ? 1 : -1;
    const [strip, remainder] = splitBounds(
      leadCell.bounds,
      axis,
      outerSide,
      motif.minWidth + STRIP_PADDING,
      CELL_GAP,
    );
    leadCell.bounds = remainder;
    return { motif, bounds: strip };
  });
  return [...leadCells.map(adaptMotif), ...stripCells];
}

import { clampNumber } from '@/lib/geometry/number';
import { type Bounds, getShorterAxis } from '../bounds';
import { getAngleDifference } from '../math';
import type { Motif } from '../motifs/motif';
import type { MotifSelection } from '../select-motifs';
import { type Cell, createCells, createPanels } from './cells';
import { createFlowFrame, drawElement, fitElement } from './draw-element';
import type { FlowField } from './flow-fields';
import { isTraceable } from './layout-rules';
import { addElement, type LayoutState, type PlacedElement } from './layout-state';
import { placeRegion } from './place-region';

/** The share of the flow's slant and bend that an element keeps in a square cell. */
const FLOW_SHARE = 0.35;

/** Returns `flow` straightened towards the long axis of `bounds`. */
function alignFlow(flow: FlowField, bounds: Bounds): FlowField {
  const axisAngle = getShorterAxis(bounds) === 'y' ? 0 : Math.PI / 2;
  const angle = Math.cos(flow(bounds) - axisAngle) >= 0 ? axisAngle : axisAngle + Math.PI;
  const squareness =
    Math.min(bounds.halfWidth, bounds.halfHeight) / Math.max(bounds.halfWidth, bounds.halfHeight);
  return (point) => angle + FLOW_SHARE * squareness * getAngleDifference(angle, flow(point));
}

function fillCell({ motif, bounds }: Cell, state: LayoutState): PlacedElement {
  const cellLength = 2 * Math.max(bounds.halfWidth, bounds.halfHeight);
  const cellWidth = 2 * Math.min(bounds.halfWidth, bounds.halfHeight);
  const aspect = clampNumber(cellLength / cellWidth, ...motif.aspectRange);
  const width = Math.min(cellWidth, cellLength / aspect);
  const flow = alignFlow(state.composition.dominantFlow, bounds);
  const frame = createFlowFrame(motif, flow, bounds, width * aspect, width);
  return fitElement(drawElement(motif, frame, state), bounds, bounds);
}

/**
 * Sorts the elements into two or three groups with wide gaps between them. Returns null when an
 * element is too small to trace.
 */
export function createGroupedLayout(
  { dominant, supports }: MotifSelection,
  state: LayoutState,
): PlacedElement[] | null {
  const panels = createPanels(state);
  const motifs = [dominant, ...supports];
  const needsCell = (motif: Motif, index: number) =>
    index < panels.length || motif.type !== 'region';

  for (const cell of createCells(motifs.filter(needsCell), panels)) {
    const element = fillCell(cell, state);
    if (!isTraceable(element)) return null;
    addElement(state, element);
  }
  motifs.slice(state.elements.length).forEach((motif, index) => {
    addElement(state, placeRegion(motif, panels[index % panels.length], state));
  });
  return state.elements;
}

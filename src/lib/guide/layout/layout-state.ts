import { getSum } from '@/lib/collections';
import type { Random } from '@/lib/random';
import type { Point } from '@/models/geometry';
import type { ElementType } from '@/models/guide';
import type { Bounds } from '../bounds';
import type { GuideStyle } from '../guide-style';
import { type Mark, sampleInk } from '../marks';
import type { Composition } from './composition';
import { createDistanceField, type DistanceField } from './distance-field';

export type PlacedElement = {
  type: ElementType;
  marks: Mark[];
  bounds: Bounds;
  /** The area of the element's frame, which stands for its visual weight. */
  area: number;
};

/** What the placement of the next element depends on. */
export type LayoutState = {
  composition: Composition;
  style: GuideStyle;
  random: Random;
  /** The dominant element is the first. */
  elements: PlacedElement[];
  /** Holds the strokes and dots of `elements`, and the outline of a dominant region. */
  inkField: DistanceField;
};

export function createLayoutState(
  composition: Composition,
  style: GuideStyle,
  random: Random,
): LayoutState {
  return {
    composition,
    style,
    random,
    elements: [],
    inkField: createDistanceField(composition.area),
  };
}

export function addElement(state: LayoutState, element: PlacedElement): void {
  state.elements.push(element);
  if (element.type !== 'region' || state.elements.length === 1) {
    state.inkField.addInk(sampleInk(element.marks));
  }
}

export function getCenterOfMass(elements: PlacedElement[]): Point {
  const totalArea = getSum(elements, ({ area }) => area);
  return {
    x: getSum(elements, ({ bounds, area }) => bounds.x * area) / totalArea,
    y: getSum(elements, ({ bounds, area }) => bounds.y * area) / totalArea,
  };
}

/** Returns the point at which a smaller element would best counter the weight of `elements`. */
export function getBalancePoint(elements: PlacedElement[]): Point {
  const { x, y } = getCenterOfMass(elements);
  return { x: -3 * x, y: -3 * y };
}

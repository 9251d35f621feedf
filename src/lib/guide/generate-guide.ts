import { roundToDecimals } from '@/lib/geometry/number';
import { createRandom, type Random } from '@/lib/random';
import { BUILT_IN_FEELING_IDS, type CustomFeeling, isBuiltInFeelingId } from '@/models/feeling';
import { ELEMENT_TYPES, type ElementType } from '@/models/guide';
import {
  type GuideGeometry,
  type GuideShape,
  UNITS_PER_PAPER_WIDTH,
} from '@/models/guide-geometry';
import type { Intention } from '@/models/layer';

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

function getElementMix({ feelingIds, customFeelings }: GuideInput): ElementType[] {
  return [...feelingIds].sort().flatMap((feelingId) => {
    if (isBuiltInFeelingId(feelingId)) {
      const feelingIndex = BUILT_IN_FEELING_IDS.indexOf(feelingId);
      return [0, 1, 3].map(
        (offset) => ELEMENT_TYPES[(feelingIndex + offset) % ELEMENT_TYPES.length],
      );
    }
    return customFeelings.find((feeling) => feeling.id === feelingId)?.elements ?? ELEMENT_TYPES;
  });
}

function createShape(
  type: ElementType,
  centerY: number,
  radius: number,
  random: Random,
): GuideShape {
  const centerX = random.getNumber(-80, 80);
  const phase = random.getNumber(0, 2 * Math.PI);
  const sampleValues = (count: number, getValues: (fraction: number) => number[]) =>
    Array.from({ length: count }, (_, index) => getValues(index / count)).flatMap(
      ([x, y, ...rest]) =>
        [centerX + x * 260, centerY + y * radius, ...rest].map((value) =>
          roundToDecimals(value, 0),
        ),
    );
  const createStroke = (getValues: (fraction: number) => number[]): GuideShape => ({
    kind: 'stroke',
    width: 8,
    points: sampleValues(30, getValues),
  });
  switch (type) {
    case 'line':
      return createStroke((t) => [2 * t - 1, (2 * t - 1) * Math.sin(phase)]);
    case 'loop':
      return createStroke((t) => [2 * t - 1 + 0.25 * Math.sin(t * 19), Math.cos(t * 19)]);
    case 'wave':
      return createStroke((t) => [2 * t - 1, 0.5 * Math.sin(t * 14 + phase)]);
    case 'openPath':
      return createStroke((t) => [2 * t - 1, Math.sin(t * 5 + phase)]);
    case 'dots':
      return {
        kind: 'dots',
        circles: sampleValues(8, (t) => [2 * t - 1, Math.sin(t * 4 + phase), 11]),
      };
    case 'region':
      return {
        kind: 'region',
        points: sampleValues(7, (t) => [
          Math.cos(t * 2 * Math.PI) * random.getNumber(0.7, 1),
          Math.sin(t * 2 * Math.PI),
        ]),
      };
  }
}

export function generateGuide(input: GuideInput): GeneratedGuide {
  const random = createRandom(input.seed);
  const density = roundToDecimals(0.15 + 0.15 * (input.intensity - 1), 2);
  const fullCount = Math.round(2 + density * 9);
  const elementCount = input.intention === 'drawFreely' ? Math.ceil(fullCount / 2) : fullCount;
  const elementMix = getElementMix(input);
  const elements = Array.from({ length: elementCount }, () => random.pickItem(elementMix));
  const rowHeight = (0.8 * UNITS_PER_PAPER_WIDTH) / input.paperAspect / elementCount;
  const geometry = {
    elements: elements.map((type, index) => ({
      type,
      shapes: [
        createShape(type, (index + 0.5 - elementCount / 2) * rowHeight, rowHeight * 0.36, random),
      ],
    })),
  };
  return { elements, density, curvature: density, geometry };
}

import fc from 'fast-check';
import { BUILT_IN_FEELING_IDS } from '@/models/feeling';
import { ELEMENT_TYPES } from '@/models/guide';
import { guideGeometrySchema } from '@/models/guide-geometry';
import { INTENTIONS } from '@/models/layer';
import { getPaperAspect, PAPER_FORMATS, PAPER_ORIENTATIONS } from '@/models/paper';
import {
  getCoverage,
  getDominantOffset,
  getGutterWidth,
  getMarginFraction,
  getMinElementDistance,
  getMinTurnRadius,
  getShapes,
  getStrokeLength,
  measureGuide,
} from '../../../test/guide-measurements';
import { generateGuide } from './generate-guide';

const inputArbitrary = fc.record({
  seed: fc.integer({ min: 0, max: 2 ** 32 - 1 }),
  feelingIds: fc.oneof(
    {
      weight: 4,
      arbitrary: fc.shuffledSubarray([...BUILT_IN_FEELING_IDS, 'custom'], {
        minLength: 1,
        maxLength: 2,
      }),
    },
    { weight: 1, arbitrary: fc.constant(['custom']) },
  ),
  customFeelings: fc
    .subarray([...ELEMENT_TYPES], { minLength: 1 })
    .map((elements) => [{ id: 'custom', elements }]),
  intensity: fc.integer({ min: 1, max: 5 }),
  intention: fc.constantFrom(...INTENTIONS),
  paperAspect: fc
    .tuple(fc.constantFrom(...PAPER_FORMATS), fc.constantFrom(...PAPER_ORIENTATIONS))
    .map(([format, orientation]) => getPaperAspect(format, orientation)),
});

/** The seed is fixed, so the properties receive the same inputs and can share their guides. */
const samplesByInput = new Map();

function getSample(input) {
  const key = JSON.stringify(input);
  if (!samplesByInput.has(key)) {
    const guide = generateGuide(input);
    const sheet = measureGuide(guide.geometry, input.paperAspect);
    samplesByInput.set(key, { input, guide, sheet });
  }
  return samplesByInput.get(key);
}

function checkGuides(checkGuide, overrides = {}) {
  fc.assert(
    fc.property(inputArbitrary, (generatedInput) => {
      checkGuide(getSample({ ...generatedInput, ...overrides }));
    }),
  );
}

it('gives the same guide for the same input', () => {
  checkGuides(({ input, guide }) => expect(generateGuide(input)).toEqual(guide));
});

it('gives the same guide for either order of feelings', () => {
  checkGuides(({ input, guide }) => {
    expect(generateGuide({ ...input, feelingIds: [...input.feelingIds].reverse() })).toEqual(guide);
  });
});

it('draws the exact element count, halved and rounded up for drawFreely', () => {
  checkGuides(({ input, guide }) => {
    const expectedCounts = input.intention === 'drawFreely' ? [2, 2, 3, 3, 4] : [3, 4, 5, 6, 7];

    expect(guide.geometry.elements).toHaveLength(expectedCounts[input.intensity - 1]);
  });
});

it('lists the type of each drawn element', () => {
  checkGuides(({ guide }) => {
    expect(guide.elements).toEqual(guide.geometry.elements.map((element) => element.type));
  });
});

it('is unchanged by storing and validating it', () => {
  checkGuides(({ guide: { geometry } }) => {
    expect(guideGeometrySchema.parse(JSON.parse(JSON.stringify(geometry)))).toEqual(geometry);
  });
});

it('takes at most 4 KB as JSON at the highest intensity', () => {
  checkGuides(
    ({ guide }) => expect(JSON.stringify(guide.geometry).length).toBeLessThanOrEqual(4000),
    { intensity: 5 },
  );
});

it('leaves an 8% margin', () => {
  checkGuides(({ sheet }) => expect(getMarginFraction(sheet)).toBeGreaterThanOrEqual(0.08));
});

it('leaves a quarter of the area inside the margin empty', () => {
  checkGuides(({ sheet }) => expect(getCoverage(sheet).total).toBeLessThanOrEqual(0.75));
});

it('puts at least 15% of the covered area in each half of the sheet', () => {
  checkGuides(({ sheet }) => expect(getCoverage(sheet).minHalfShare).toBeGreaterThanOrEqual(0.15));
});

it('sets the dominant element at least 12 mm off-centre', () => {
  checkGuides(({ sheet }) => expect(getDominantOffset(sheet)).toBeGreaterThanOrEqual(12));
});

it('keeps the ink of different elements at least 3 mm apart', () => {
  checkGuides(({ sheet }) => expect(getMinElementDistance(sheet)).toBeGreaterThanOrEqual(3));
});

it('has no stroke that turns within a radius of 0.75 mm', () => {
  checkGuides(({ sheet }) => {
    expect(Math.min(...getShapes(sheet, 'stroke').map(getMinTurnRadius))).toBeGreaterThan(0.75);
  });
});

it('has no stroke shorter than 6 mm', () => {
  checkGuides(({ sheet }) => {
    expect(Math.min(...getShapes(sheet, 'stroke').map(getStrokeLength))).toBeGreaterThanOrEqual(6);
  });
});

it('has no dot under 2 mm across', () => {
  checkGuides(({ sheet }) => {
    expect(
      Math.min(...getShapes(sheet, 'dots').map((dot) => 2 * dot.radius)),
    ).toBeGreaterThanOrEqual(2);
  });
});

it('separates groups by at least 20 mm for sortThingsOut', () => {
  checkGuides(({ sheet }) => expect(getGutterWidth(sheet)).toBeGreaterThanOrEqual(20), {
    intention: 'sortThingsOut',
  });
});

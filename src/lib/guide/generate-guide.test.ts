import { createHash } from 'node:crypto';
import { getMean } from '@/lib/collections';
import { BUILT_IN_FEELING_IDS } from '@/models/feeling';
import { getShapes, getStrokeLength, measureGuide } from '../../../test/guide-measurements';
import { generateGuide } from './generate-guide';

const A_SERIES_ASPECT = 210 / 297;
const INTENSITIES = [1, 2, 3, 4, 5];

function createGuide(overrides) {
  return generateGuide({
    seed: 1,
    feelingIds: ['calm'],
    customFeelings: [],
    intensity: 3,
    intention: 'leaveTrace',
    paperAspect: A_SERIES_ASPECT,
    ...overrides,
  });
}

describe('intensity', () => {
  const guides = INTENSITIES.map((intensity) => createGuide({ intensity }));

  it('sets the density', () => {
    expect(guides.map((guide) => guide.density)).toEqual([0.15, 0.3, 0.45, 0.6, 0.75]);
  });

  it('raises the curvature', () => {
    expect(guides.map((guide) => guide.curvature)).toEqual([0.32, 0.39, 0.47, 0.54, 0.62]);
  });

  it('adds one element per step', () => {
    expect(guides.map((guide) => guide.elements.length)).toEqual([3, 4, 5, 6, 7]);
  });

  it.each([0, 6, 2.5])('is refused at %d', (intensity) => {
    expect(() => createGuide({ intensity })).toThrow(
      `intensity must be an integer from 1 to 5, received ${intensity}`,
    );
  });
});

describe('slowDown', () => {
  const [defaultStrokes, slowStrokes] = ['leaveTrace', 'slowDown'].map((intention) =>
    BUILT_IN_FEELING_IDS.flatMap((feelingId) =>
      [1, 2, 3, 4].flatMap((seed) => {
        const { geometry } = createGuide({ seed, feelingIds: [feelingId], intention });
        return getShapes(measureGuide(geometry, A_SERIES_ASPECT), 'stroke');
      }),
    ),
  );

  function getSlowToDefaultRatio(measureStroke) {
    return getMean(slowStrokes, measureStroke) / getMean(defaultStrokes, measureStroke);
  }

  it('lengthens strokes', () => {
    expect(getSlowToDefaultRatio(getStrokeLength)).toBeGreaterThan(1.15);
  });

  it('widens strokes', () => {
    expect(getSlowToDefaultRatio((stroke) => stroke.radius)).toBeGreaterThan(1.3);
  });
});

it('refuses an empty list of feelings', () => {
  expect(() => createGuide({ feelingIds: [] })).toThrow('feelingIds must not be empty');
});

it('gives 100 seeds 100 different guides', () => {
  const guides = Array.from({ length: 100 }, (_, seed) => JSON.stringify(createGuide({ seed })));

  expect(new Set(guides).size).toBe(100);
});

it('draws only the elements that a custom feeling lists', () => {
  const customFeelings = [{ id: 'custom', elements: ['loop', 'dots'] }];
  const { elements } = createGuide({ feelingIds: ['custom'], customFeelings, intensity: 5 });

  expect(new Set(elements)).toEqual(new Set(['loop', 'dots']));
});

it.each([0.25, 4])('fills the most extreme stored paper aspect, %d', (paperAspect) => {
  expect(createGuide({ paperAspect, intensity: 5 }).elements).toHaveLength(7);
});

// A change to the generator changes these digests. Look at the contact sheets, then update them.
it.each([
  [{ feelingIds: ['calm'], intensity: 1 }, 'c0c6d0a6ae0c'],
  [{ feelingIds: ['joyful', 'anxious'], intensity: 5, intention: 'slowDown' }, '652fd08c231d'],
  [{ feelingIds: ['angry'], intention: 'sortThingsOut', paperAspect: 1 }, '38f41e871687'],
  [{ feelingIds: ['unknown'], intention: 'drawFreely', seed: 4_294_967_295 }, '503f822ff554'],
])('matches the pinned guide for %j', (overrides, expectedDigest) => {
  const digest = createHash('sha256')
    .update(JSON.stringify(createGuide(overrides)))
    .digest('hex');

  expect(digest.slice(0, 12)).toBe(expectedDigest);
});

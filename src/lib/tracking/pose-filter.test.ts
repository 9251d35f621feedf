import fc from 'fast-check';
import { createRectangleQuad } from '@/lib/geometry/quad';
import { getMaxCornerDistance } from './corners';
import { createPoseFilter, updatePoseFilter } from './pose-filter';

function createCorners(x) {
  return createRectangleQuad({ x, y: 0 }, { width: 100, height: 140 });
}

/** Starts at x = 0, and returns the filter's output for each measured x. */
function filterPositions(positions) {
  let filter = createPoseFilter(createCorners(0), 0);
  return positions.map((x, index) => {
    filter = updatePoseFilter(filter, {
      corners: createCorners(x),
      timestampMs: (index + 1) * 66,
      getDisplacement: getMaxCornerDistance,
    });
    return filter.corners[0].x;
  });
}

it('ignores noise within the dead band', () => {
  expect(filterPositions([0.3, -0.3, 0.2, 0.35])).toEqual([0, 0, 0, 0]);
});

it('ignores a single outlier of any size at rest', () => {
  fc.assert(
    fc.property(fc.double({ min: -300, max: 300, noNaN: true }), (outlier) => {
      expect(filterPositions([0, outlier, 0, 0])).toEqual([0, 0, 0, 0]);
    }),
  );
});

it('holds its position for an outlier during steady motion', () => {
  expect(filterPositions([2, 4, 6, 40]).at(-1)).toBeCloseTo(6, 0);
});

it('lags steady motion by less than 0.2 px', () => {
  expect(filterPositions([3, 6, 9, 12, 15]).at(-1)).toBeGreaterThan(14.8);
});

it('follows a drift that is slower than the dead band in each frame', () => {
  const positions = Array.from({ length: 100 }, (_, index) => (index + 1) * 0.05);

  expect(filterPositions(positions).at(-1)).toBeGreaterThan(4.4);
});

import { getIntersectionOverUnion } from './overlap';
import { createRectangle } from './shapes';

it.each([
  [0, 1],
  [1, 0.6],
  [5, 0],
])('gives squares of side 4 that are %i apart an overlap of %d', (distance, expectedOverlap) => {
  expect(
    getIntersectionOverUnion(createRectangle(0, 0, 4, 4), createRectangle(distance, 0, 4, 4)),
  ).toBeCloseTo(expectedOverlap);
});

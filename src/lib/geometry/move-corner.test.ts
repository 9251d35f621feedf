import fc from 'fast-check';
import { moveCorner } from './move-corner';
import { isConvexClockwise } from './polygon';
import { createRectangleQuad } from './quad';

const SQUARE = createRectangleQuad({ x: 0.25, y: 0.25 }, { width: 0.5, height: 0.5 });

it('moves only the given corner', () => {
  expect(moveCorner(SQUARE, 0, { x: 0.125, y: 0.375 })).toEqual([
    { x: 0.125, y: 0.375 },
    ...SQUARE.slice(1),
  ]);
});

it('stops a corner at the edge of the unit square', () => {
  expect(moveCorner(SQUARE, 1, { x: 3, y: -2 })[1]).toEqual({ x: 1, y: 0 });
});

it('stops a corner before the diagonal between its neighbours', () => {
  expect(moveCorner(SQUARE, 0, { x: 1, y: 1 })[0]).toEqual({
    x: expect.closeTo(0.472),
    y: expect.closeTo(0.472),
  });
});

it('keeps the quad convex through any sequence of moves', () => {
  const coordinate = fc.double({ min: -1, max: 2, noNaN: true });
  const move = fc.tuple(fc.nat(3), fc.record({ x: coordinate, y: coordinate }));

  fc.assert(
    fc.property(fc.array(move), (moves) => {
      const quad = moves.reduce(
        (moved, [index, target]) => moveCorner(moved, index, target),
        SQUARE,
      );
      expect(isConvexClockwise(quad)).toBe(true);
    }),
  );
});

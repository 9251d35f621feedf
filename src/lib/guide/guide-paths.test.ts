import { getGuidePaths } from './guide-paths';

const geometry = {
  elements: [
    { type: 'line', shapes: [{ kind: 'stroke', width: 10, points: [-100, 0, 100, 200] }] },
    { type: 'dots', shapes: [{ kind: 'dots', circles: [0, 0, 20] }] },
    { type: 'region', shapes: [{ kind: 'region', points: [0, 0, 100, 0, 100, 100] }] },
  ],
};
const paths = getGuidePaths(geometry, ({ x, y }) => ({ x: 100 + x * 200, y: 100 + y * 200 }));

it('paints regions first', () => {
  expect(paths.map((path) => path.kind)).toEqual(['region', 'stroke', 'dots']);
});

it('projects the points of a stroke', () => {
  expect(paths[1].pathData).toBe('M80,100L120,140');
});

it('scales the width of a stroke with the projection', () => {
  expect(paths[1].strokeWidth).toBeCloseTo(2);
});

it('scales the radius of a dot with the projection', () => {
  expect(paths[2].pathData).toMatch(/^M96.00,100.00A4.00,4.00 /);
});

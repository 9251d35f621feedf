import { applyHomography, createHomography, invertHomography } from './homography';
import { getPaperQuad } from './quad';

const paperQuad = getPaperQuad(0.5);
const trapezoid = [
  { x: 40, y: 0 },
  { x: 80, y: 0 },
  { x: 120, y: 100 },
  { x: 0, y: 100 },
];
const homography = createHomography(paperQuad, trapezoid);

it.each([0, 1, 2, 3])('maps source corner %i to the same target corner', (index) => {
  expect(applyHomography(homography, paperQuad[index])).toEqual({
    x: expect.closeTo(trapezoid[index].x),
    y: expect.closeTo(trapezoid[index].y),
  });
});

it('maps the centre to the intersection of the diagonals', () => {
  expect(applyHomography(homography, { x: 0, y: 0 })).toEqual({
    x: expect.closeTo(60),
    y: expect.closeTo(25),
  });
});

it('maps a target point back through the inverse', () => {
  expect(applyHomography(invertHomography(homography), { x: 120, y: 100 })).toEqual({
    x: expect.closeTo(0.5),
    y: expect.closeTo(1),
  });
});

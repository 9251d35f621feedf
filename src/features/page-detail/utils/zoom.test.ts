import { INITIAL_ZOOM, panZoom, scaleZoom } from './zoom';

const LAYOUT = {
  viewportSize: { width: 300, height: 600 },
  sheetSize: { width: 300, height: 400 },
};
const VIEWPORT_CENTER = { x: 150, y: 300 };

it('keeps the focused point of the sheet under the fingers', () => {
  expect(scaleZoom(INITIAL_ZOOM, 2, { x: 250, y: 350 }, LAYOUT)).toEqual({
    x: -100,
    y: -50,
    scale: 2,
  });
});

it('limits the scale to 4', () => {
  expect(scaleZoom(INITIAL_ZOOM, 10, VIEWPORT_CENTER, LAYOUT).scale).toBe(4);
});

it('stops a pan where the sheet meets the edge of the viewport', () => {
  const zoom = panZoom({ x: 0, y: 0, scale: 2 }, { x: 900, y: -900 }, LAYOUT);

  expect(zoom).toEqual({ x: 150, y: -100, scale: 2 });
});

it('centres the sheet when it is zoomed all the way out', () => {
  const zoom = scaleZoom({ x: 150, y: 100, scale: 2 }, 0.1, VIEWPORT_CENTER, LAYOUT);

  expect(zoom).toEqual({ x: 0, y: 0, scale: 1 });
});

import { createRectangleQuad } from '@/lib/geometry/quad';
import {
  clampZoom,
  getCornerEditingScale,
  mapFrameToViewport,
  mapViewportToFrame,
  rescaleZoom,
} from './frame-zoom';

const createSquare = (x, y, size) => createRectangleQuad({ x, y }, { width: size, height: size });

it('maps the frame past the viewport when it is magnified', () => {
  expect(mapFrameToViewport(createSquare(0, 0, 1), { scale: 2, tx: 0.5, ty: 0 })).toEqual(
    createSquare(0, -0.5, 2),
  );
});

it('maps the viewport past the frame when it is zoomed out', () => {
  expect(mapViewportToFrame(createSquare(0, 0, 1), { scale: 0.5, tx: 0, ty: 0 })).toEqual(
    createSquare(-0.5, -0.5, 2),
  );
});

it('stops a pan at the edge of the frame', () => {
  expect(clampZoom({ scale: 2, tx: 3, ty: -3 })).toEqual({ scale: 2, tx: 0.5, ty: -0.5 });
});

it('centres a frame that is not magnified', () => {
  expect(clampZoom({ scale: 1, tx: 0.2, ty: 0.3 })).toEqual({ scale: 1, tx: 0, ty: 0 });
});

it('keeps the same part of the frame centred when the scale changes', () => {
  expect(rescaleZoom({ scale: 2, tx: 0.5, ty: -0.25 }, 4)).toEqual({ scale: 4, tx: 1, ty: -0.5 });
});

it('zooms out far enough to edit corners outside the frame', () => {
  expect(getCornerEditingScale(createSquare(-1, -1, 3))).toBeCloseTo(0.3);
});

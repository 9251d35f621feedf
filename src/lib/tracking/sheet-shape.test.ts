import { FRAME_SIZE, projectPoint } from '../../../test/scenes/scene';
import { createRectangle, placePoint } from '../../../test/scenes/shapes';
import { estimateFocalLengthRatio, getSheetShape } from './sheet-shape';

function projectSheet(focalLengthPx, tilt) {
  const camera = { x: 0, y: 0, distance: 3, tilt, roll: 0, pan: 0, focalLengthPx };
  return createRectangle(0, 0, 1, 2).map((corner) =>
    projectPoint(placePoint(corner, { x: 0, y: 0, rotation: 0.5 }), camera),
  );
}

it('recovers the aspect ratio of a tilted sheet', () => {
  expect(Math.exp(getSheetShape(projectSheet(256, 0.6), FRAME_SIZE).logAspect)).toBeCloseTo(0.5);
});

it('measures no skew for a tilted rectangle', () => {
  expect(getSheetShape(projectSheet(256, 0.6), FRAME_SIZE).skew).toBeCloseTo(0);
});

it('estimates the focal length from a tilted sheet', () => {
  expect(estimateFocalLengthRatio(projectSheet(320, 0.6), FRAME_SIZE)).toBeCloseTo(1);
});

it('keeps the typical focal length for a sheet that faces the camera', () => {
  expect(estimateFocalLengthRatio(projectSheet(320, 0), FRAME_SIZE)).toBeCloseTo(0.8);
});

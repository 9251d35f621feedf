import fc from 'fast-check';
import { moveCorner } from '@/lib/geometry/move-corner';
import { A_SERIES_ASPECT, getSheetCorners } from '../../../test/sheet-photo';
import {
  getCropRegion,
  getSnapshotSize,
  measureSheetAspect,
  WHOLE_IMAGE_CORNERS,
} from './crop-geometry';

const PHOTO_SIZE = { width: 1200, height: 1600 };

function measureAspect(sheetOptions) {
  return measureSheetAspect(getSheetCorners(sheetOptions), PHOTO_SIZE, A_SERIES_ASPECT);
}

it.each([0.67, 0.8, 1])(
  "gives the page's own paper its exact aspect at focal length ratio %d",
  (focalLengthRatio) => {
    expect(measureAspect({ focalLengthRatio })).toBe(210 / 297);
  },
);

it.each([
  ['square', 1],
  ['Letter', 8.5 / 11],
  ['sideways', 297 / 210],
])('preserves the aspect of a %s sheet on an A-series page', (_name, sheetAspect) => {
  expect(Math.abs(measureAspect({ sheetAspect, tilt: 0.3 }) / sheetAspect - 1)).toBeLessThan(0.01);
});

it('preserves the aspect of a whole photo on a page of nearly the same shape', () => {
  expect(measureSheetAspect(WHOLE_IMAGE_CORNERS, PHOTO_SIZE, 8.5 / 11)).toBeCloseTo(0.75, 6);
});

describe('for any photo size and any handle positions', () => {
  const edgePx = fc.integer({ min: 1, max: 20_000 });
  const photoSize = fc.record({ width: edgePx, height: edgePx });
  const fraction = fc.integer({ min: 0, max: 1000 }).map((value) => value / 1000);
  const corners = fc
    .array(fc.record({ index: fc.nat(3), x: fraction, y: fraction }))
    .map((drags) =>
      drags.reduce((quad, drag) => moveCorner(quad, drag.index, drag), WHOLE_IMAGE_CORNERS),
    );

  it('crops at least one pixel, inside the photo', () => {
    fc.assert(
      fc.property(corners, photoSize, (quad, size) => {
        const { originX, originY, width, height } = getCropRegion(quad, size).rectangle;

        expect(Math.min(width, height)).toBeGreaterThanOrEqual(1);
        expect(originX + width).toBeLessThanOrEqual(size.width);
        expect(originY + height).toBeLessThanOrEqual(size.height);
      }),
    );
  });

  it('gives the snapshot edges of 1 to 2048 px', () => {
    fc.assert(
      fc.property(corners, photoSize, (quad, size) => {
        const region = getCropRegion(quad, size);
        const aspect = measureSheetAspect(quad, size, A_SERIES_ASPECT);
        const { width, height } = getSnapshotSize(region.corners, region.size, aspect);

        expect(Math.min(width, height)).toBeGreaterThanOrEqual(1);
        expect(Math.max(width, height)).toBeLessThanOrEqual(2048);
      }),
    );
  });
});

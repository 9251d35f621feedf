import { createRectangleQuad } from '@/lib/geometry/quad';
import { createRectangleFrame } from '../../../test/scenes/plain-frames';
import { redetectSheet } from './redetect-sheet';
import { startTracking } from './track-sheet';

const frame = createRectangleFrame({ left: 50, top: 60, right: 190, bottom: 260 });

function createTrackedSheet(height) {
  return startTracking(frame, createRectangleQuad({ x: 50, y: 60 }, { width: 140, height }));
}

it('replaces a tracked outline that has a wrong side', () => {
  expect(redetectSheet(frame, createTrackedSheet(150)).corners[2].y).toBeCloseTo(260);
});

it('keeps a tracked outline that is right', () => {
  expect(redetectSheet(frame, createTrackedSheet(200))).toBeNull();
});

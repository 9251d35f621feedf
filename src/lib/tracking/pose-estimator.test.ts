import { createGrayFrame, createRectangleFrame } from '../../../test/scenes/plain-frames';
import { createPoseEstimator } from './pose-estimator';

const FRAME_INTERVAL_MS = 100;

function createSheetFrame(shiftPx) {
  return createRectangleFrame({ left: 40 + shiftPx, top: 60, right: 170 + shiftPx, bottom: 250 });
}

const sheetFrame = createSheetFrame(0);
const emptyFrame = createGrayFrame(() => 60);

function repeatFrame(frame, count) {
  return new Array(count).fill(frame);
}

function estimatePoses(frames) {
  const estimator = createPoseEstimator();
  return frames.map((frame, index) => estimator.estimatePose(frame, index * FRAME_INTERVAL_MS));
}

it('tracks a sheet from its first frame', () => {
  expect(estimatePoses([sheetFrame])[0].status).toBe('tracking');
});

it('is lost until a sheet appears', () => {
  expect(estimatePoses([emptyFrame])).toEqual([{ corners: null, status: 'lost' }]);
});

it.each([
  ['shifted by 1 px', createSheetFrame(1)],
  ['shifted by 6 px', createSheetFrame(6)],
  ['shifted by 20 px', createSheetFrame(20)],
  ['shifted by 50 px', createSheetFrame(50)],
  ['empty', emptyFrame],
])('does not move for one frame that is %s', (_, outlierFrame) => {
  const poses = estimatePoses([
    ...repeatFrame(sheetFrame, 6),
    outlierFrame,
    ...repeatFrame(sheetFrame, 3),
  ]);

  expect(new Set(poses.map((pose) => pose.corners[0].x.toFixed(3)))).toEqual(new Set(['40.000']));
});

it('follows a bump on its second frame', () => {
  const poses = estimatePoses([sheetFrame, ...repeatFrame(createSheetFrame(20), 2)]);

  expect(poses[2].corners[0].x).toBeCloseTo(60, 0);
});

it('detects the sheet again after a bump beyond the search radius', () => {
  const poses = estimatePoses([sheetFrame, ...repeatFrame(createSheetFrame(50), 6)]);

  expect(poses[6].corners[0].x).toBeCloseTo(90, 0);
});

it('holds the last pose as unstable for 500 ms after the sheet disappears', () => {
  const poses = estimatePoses([sheetFrame, ...repeatFrame(emptyFrame, 5)]);

  expect(poses[5]).toEqual({ corners: poses[0].corners, status: 'unstable' });
});

it('is lost 600 ms after the sheet disappears', () => {
  const poses = estimatePoses([sheetFrame, ...repeatFrame(emptyFrame, 6)]);

  expect(poses[6]).toEqual({ corners: null, status: 'lost' });
});

it('waits 400 ms between detections while lost', () => {
  const poses = estimatePoses([emptyFrame, ...repeatFrame(sheetFrame, 4)]);

  expect(poses.map((pose) => pose.status)).toEqual(['lost', 'lost', 'lost', 'lost', 'tracking']);
});

it('reports the corners of a large frame in its own pixels', () => {
  const frame = createRectangleFrame(
    { left: 100, top: 120, right: 380, bottom: 520 },
    { width: 480, height: 640 },
  );

  expect(estimatePoses([frame, frame])[1].corners[2]).toEqual({
    x: expect.closeTo(380),
    y: expect.closeTo(520),
  });
});

import { createPaperTracker } from './paper-tracker';

const FRAME_SIZE = { width: 240, height: 320 };

/** Returns a dark frame with a light sheet from (48, 64) to (192, 272). */
function createSheetFrame() {
  const data = new Uint8Array(FRAME_SIZE.width * FRAME_SIZE.height * 4).fill(70);
  for (let row = 64; row < 272; row += 1) {
    data.fill(235, (row * FRAME_SIZE.width + 48) * 4, (row * FRAME_SIZE.width + 192) * 4);
  }
  return { ...FRAME_SIZE, data };
}

function createEmptyFrame() {
  const frame = createSheetFrame();
  frame.data.fill(70);
  return frame;
}

/** Returns a tracker that has received the sheet for 1 s. */
function startTracking() {
  let nowMs = 0;
  const onPose = jest.fn();
  const tracker = createPaperTracker({ getMonotonicMs: () => nowMs }, onPose);
  for (; nowMs < 1000; nowMs += 67) tracker.processFrame(createSheetFrame());
  onPose.mockClear();
  return { tracker, onPose };
}

it('reports the corners as fractions of the frame', () => {
  const { tracker, onPose } = startTracking();

  tracker.processFrame(createSheetFrame());

  expect(onPose).toHaveBeenCalledWith(
    [
      { x: expect.closeTo(0.2), y: expect.closeTo(0.2) },
      { x: expect.closeTo(0.8), y: expect.closeTo(0.2) },
      { x: expect.closeTo(0.8), y: expect.closeTo(0.85) },
      { x: expect.closeTo(0.2), y: expect.closeTo(0.85) },
    ],
    'tracking',
  );
});

it('holds no pose after resetPose', () => {
  const { tracker, onPose } = startTracking();

  tracker.resetPose();
  tracker.processFrame(createEmptyFrame());

  expect(onPose).toHaveBeenCalledWith(null, 'lost');
});

it('reports lost on a frame failure', () => {
  const { tracker, onPose } = startTracking();

  tracker.reportFrameFailure();

  expect(onPose).toHaveBeenCalledWith(null, 'lost');
});

it('reports nothing after dispose', () => {
  const { tracker, onPose } = startTracking();

  tracker.dispose();
  tracker.processFrame(createSheetFrame());
  tracker.reportFrameFailure();

  expect(onPose).not.toHaveBeenCalled();
});

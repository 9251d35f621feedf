import { createStallDetector } from './stall-detector';

function checkFrames(brightnessValues) {
  const detector = createStallDetector();
  for (const brightness of brightnessValues) {
    detector.assertNotStalled({
      width: 16,
      height: 16,
      data: new Uint8Array(1024).fill(brightness),
    });
  }
}

const repeatValue = (value, count) => new Array(count).fill(value);

it('throws when the first 60 frames are black', () => {
  expect(() => checkFrames(repeatValue(0, 60))).toThrow(
    'The camera texture was black for 60 frames',
  );
});

it('accepts 59 black frames while the camera starts', () => {
  expect(() => checkFrames([...repeatValue(0, 59), 120])).not.toThrow();
});

it('throws when an image repeats 60 times', () => {
  expect(() => checkFrames(repeatValue(120, 61))).toThrow(
    'The camera texture was unchanged for 60 frames',
  );
});

it('restarts the count when the image changes', () => {
  expect(() => checkFrames([...repeatValue(120, 50), ...repeatValue(121, 50)])).not.toThrow();
});

it('accepts dark frames that differ by sensor noise', () => {
  expect(() => checkFrames(repeatValue([1, 2], 100).flat())).not.toThrow();
});

it('accepts black frames after an image, as from a covered lens', () => {
  expect(() => checkFrames([120, ...repeatValue(0, 200)])).not.toThrow();
});

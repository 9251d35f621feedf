import { IDENTITY_TRANSFORM } from '@/models/geometry';
import { createTouchTransformer } from './touch-transform';

const createTouches = (...positions) => positions.map(([x, y], id) => ({ id, x, y }));

function startGesture(...positions) {
  const target = {
    transform: IDENTITY_TRANSFORM,
    scaleRange: { minimum: 0.25, maximum: 4 },
    mapTouch: (touch) => touch,
    getTransform: () => target.transform,
    onChange(transform) {
      target.transform = transform;
    },
    onChangeEnd: jest.fn(),
  };
  const transformer = createTouchTransformer(target);
  transformer.setTouches(createTouches(...positions));
  return { target, ...transformer };
}

function expectTransform(target, expectedFields) {
  for (const [name, value] of Object.entries({ ...IDENTITY_TRANSFORM, ...expectedFields })) {
    expect(target.transform[name]).toBeCloseTo(value);
  }
}

it('moves with one finger', () => {
  const { target, moveTouches } = startGesture([10, 10]);

  moveTouches(createTouches([40, -10]));

  expectTransform(target, { tx: 30, ty: -20 });
});

it('ignores the movement of a tap', () => {
  const { target, moveTouches } = startGesture([10, 10]);

  moveTouches(createTouches([12, 11]));

  expect(target.transform).toBe(IDENTITY_TRANSFORM);
});

it('scales and rotates about a finger that stays still', () => {
  const { target, moveTouches } = startGesture([100, 0], [150, 0]);

  moveTouches(createTouches([100, 0], [100, 100]));

  expectTransform(target, { tx: 100, ty: -200, scale: 2, rotation: Math.PI / 2 });
});

it('keeps the midpoint of the fingers fixed at the scale limit', () => {
  const { target, moveTouches } = startGesture([90, 0], [110, 0]);

  moveTouches(createTouches([0, 0], [200, 0]));

  expectTransform(target, { tx: -300, scale: 4 });
});

it('does not jump when a move reports an added finger', () => {
  const { target, moveTouches } = startGesture([0, 0]);
  moveTouches(createTouches([20, 0]));

  moveTouches(createTouches([20, 0], [200, 200]));
  moveTouches(createTouches([21, 0], [201, 200]));

  expectTransform(target, { tx: 21 });
});

it('does not jump when the first finger is lifted', () => {
  const { target, setTouches, moveTouches } = startGesture([-50, 0], [50, 0]);
  moveTouches(createTouches([-100, 0], [100, 0]));

  setTouches([{ id: 1, x: 100, y: 0 }]);
  moveTouches([{ id: 1, x: 101, y: 0 }]);

  expectTransform(target, { tx: 1, scale: 2 });
});

it('only moves when two fingers start at one point', () => {
  const { target, moveTouches } = startGesture([10, 10], [10, 10]);

  moveTouches(createTouches([10, 10], [30, 10]));

  expectTransform(target, { tx: 10 });
});

import { getAnimatedPathData, openCanvas, performGesture } from '../canvas-steps';
import { adjustSlider, pressControl } from '../render-app';

const DRAG = [{ from: { x: 150, y: 200 }, to: { x: 220, y: 260 } }];

async function mirrorFadeAndLockGuide() {
  await pressControl('Mirror', 'switch');
  adjustSlider('Guide opacity', -3);
  await pressControl('Lock', 'switch');
}

it('saves a mirrored, locked guide at 40% opacity, which a drag has not moved', async () => {
  const { readRecords } = await openCanvas();

  await mirrorFadeAndLockGuide();
  await performGesture(DRAG);

  expect(readRecords().guideParams).toMatchObject({
    transform: { tx: 0, ty: 0, scale: 1, rotation: 0, mirrored: true },
    opacity: 0.4,
    locked: true,
  });
});

it('moves the guide on the screen only after it is unlocked', async () => {
  await openCanvas();
  await mirrorFadeAndLockGuide();
  const lockedPathData = getAnimatedPathData();

  await performGesture(DRAG);
  expect(getAnimatedPathData()).toEqual(lockedPathData);

  await pressControl('Lock', 'switch');
  await performGesture(DRAG);
  expect(getAnimatedPathData()).not.toEqual(lockedPathData);
});

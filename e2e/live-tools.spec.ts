import { expect } from '@playwright/test';
import { getButtonCenter, measureCornerError, startDrawing } from './support/canvas';
import { tapControl, tapSlider, test } from './support/test';
import { createTouchscreen } from './support/touch';

const matchPosition = ({ x, y }) => ({ x: expect.closeTo(x, 0), y: expect.closeTo(y, 0) });

async function openLiveCanvas(page) {
  await page.goto('/');
  await startDrawing(page, 'Live');
  await expect(page.getByRole('status', { name: 'Paper: Tracking' })).toBeVisible();
}

test('a corner follows a finger out of the frame, and Automatic brings it back', async ({
  page,
}) => {
  await openLiveCanvas(page);
  await tapControl(page, 'More');
  await tapControl(page, 'Paper corners, Automatic');
  const touchscreen = await createTouchscreen(page);
  const frame = await page.getByTestId('camera-preview').boundingBox();
  const target = { x: frame.x - 30, y: frame.y - 30 };

  await touchscreen.performGesture([await getButtonCenter(page, 'Top left corner')], [target]);
  await expect.poll(() => getButtonCenter(page, 'Top left corner')).toEqual(matchPosition(target));

  await tapControl(page, 'Automatic');
  await expect.poll(() => measureCornerError(page)).toBeLessThan(5);
});

test('a pinch on a locked guide magnifies the camera and the overlay together', async ({
  page,
}) => {
  await openLiveCanvas(page);
  await tapControl(page, 'Lock', 'switch');
  const touchscreen = await createTouchscreen(page);
  const getFrameWidth = async () => (await page.getByTestId('camera-preview').boundingBox()).width;
  const initialWidth = await getFrameWidth();

  await touchscreen.performGesture(
    [
      { x: 100, y: 300 },
      { x: 200, y: 300 },
    ],
    [
      { x: 50, y: 300 },
      { x: 250, y: 300 },
    ],
  );

  await expect.poll(async () => (await getFrameWidth()) / initialWidth).toBeCloseTo(2);
  await expect.poll(() => measureCornerError(page)).toBeLessThan(10);
});

test('folded controls return on a long press', async ({ page }) => {
  await page.goto('/');
  await startDrawing(page, 'Static');
  await tapControl(page, 'Fold controls away');
  const touchscreen = await createTouchscreen(page);

  await touchscreen.pressFinger(0, await getButtonCenter(page, 'Show controls'));

  await expect(page.getByRole('button', { name: 'Done' })).toBeVisible();
});

test('one alignment handle follows a finger while the other stays', async ({ page }) => {
  await page.goto('/');
  await startDrawing(page, 'Static');
  for (const name of ['Done', 'Save', 'Add layer']) await tapControl(page, name);
  await tapControl(page, 'Calm', 'checkbox');
  await tapSlider(page, 'How strong', 0.5);
  await tapControl(page, 'Continue');
  await tapControl(page, 'Static', 'radio');
  await tapControl(page, 'Start drawing');
  const touchscreen = await createTouchscreen(page);
  const pivot = await getButtonCenter(page, 'Reference point 2');
  const target = { x: 220, y: 200 };

  await touchscreen.performGesture([await getButtonCenter(page, 'Reference point 1')], [target]);

  await expect
    .poll(() => getButtonCenter(page, 'Reference point 1'))
    .toEqual(matchPosition(target));
  expect(await getButtonCenter(page, 'Reference point 2')).toEqual(matchPosition(pivot));
});

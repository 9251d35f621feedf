import { expect } from '@playwright/test';
import sharp from 'sharp';
import { createSheetPhoto, getSheetCorners, measureMarkError } from '../test/sheet-photo';
import { startDrawing } from './support/canvas';
import { choosePhoto, confirmCrop, takeSnapshot } from './support/snapshot';
import { tapControl, test } from './support/test';
import { createTouchscreen } from './support/touch';

/** Returns the file of the snapshot or thumbnail on screen. */
async function readVisibleSnapshot(page) {
  const image = page.getByTestId('snapshot-frame').locator('img:visible').last();
  const bytes = await image.evaluate(async ({ src }) => {
    const response = await fetch(src);
    return new Uint8Array(await response.arrayBuffer());
  });
  return Buffer.from(bytes);
}

function createBlankPng(width, height, background = '#808080') {
  return sharp({ create: { width, height, channels: 4, background } })
    .png()
    .toBuffer();
}

test.beforeEach(async ({ page }) => {
  await page.goto('/');
  await startDrawing(page, 'Static');
  await tapControl(page, 'Done');
});

test('a sideways photo is straightened, and is in the journal after a reload', async ({ page }) => {
  await takeSnapshot(page, await createSheetPhoto({ orientation: 6 }));
  await tapControl(page, 'Save');
  await tapControl(page, 'Back');

  await page.reload();

  expect(await measureMarkError(await readVisibleSnapshot(page))).toBeLessThan(0.01);
});

test('corners dragged under the magnifier straighten the sheet', async ({ page }) => {
  await choosePhoto(page, await createSheetPhoto());
  await tapControl(page, 'Use whole photo');
  const photo = await page.getByTestId('crop-photo').boundingBox();
  const touchscreen = await createTouchscreen(page);

  for (const [index, { x, y }] of getSheetCorners().entries()) {
    const handle = await page
      .getByRole('button', { name: /corner$/ })
      .nth(index)
      .boundingBox();
    await touchscreen.pressFinger(0, {
      x: handle.x + handle.width / 2,
      y: handle.y + handle.height / 2,
    });
    await touchscreen.moveFingers([
      { x: photo.x + x * photo.width, y: photo.y + y * photo.height },
    ]);
    await expect(page.getByTestId('magnifier')).toHaveCSS('opacity', '1');
    await touchscreen.liftFinger(0);
    await expect(page.getByTestId('magnifier')).toHaveCSS('opacity', '0');
  }
  await confirmCrop(page);

  expect(await measureMarkError(await readVisibleSnapshot(page))).toBeLessThan(0.01);
});

test('a transparent panorama is stored on white, in its own proportions', async ({ page }) => {
  await takeSnapshot(page, await createBlankPng(8000, 1000, '#00000000'));

  const thumbnail = sharp(await readVisibleSnapshot(page));

  expect(await thumbnail.metadata()).toMatchObject({ width: 400, height: 50 });
  expect((await thumbnail.stats()).channels[0].min).toBe(255);
});

test('a file that is not an image leaves the entry intact', async ({ page }) => {
  await page.getByLabel('One sentence').fill('Wider loops');
  await choosePhoto(page, Buffer.from('not an image'));
  await expect(page.getByText('That photo can’t be opened')).toBeVisible();

  await tapControl(page, 'Back to your entry');

  await expect(page.getByLabel('One sentence')).toHaveValue('Wider loops');
});

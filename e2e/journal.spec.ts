import { expect } from '@playwright/test';
import { tapControl, test } from './support/test';

const SHEET_ANIMATION_MS = 500;
const DOUBLE_TAP_INTERVAL_MS = 100;

async function savePageWithoutDrawing(page) {
  await tapControl(page, 'Start a new page');
  await tapControl(page, 'Calm', 'checkbox');
  await page.getByRole('slider').tap();
  await tapControl(page, 'Continue');
  await tapControl(page, 'Save without drawing');
}

test('a double tap on "Delete page" does not confirm the deletion', async ({ page }) => {
  await page.goto('/');
  await savePageWithoutDrawing(page);
  await tapControl(page, 'Page options');
  await page.waitForTimeout(SHEET_ANIMATION_MS);
  const { x, y, width } = await page.getByRole('button', { name: 'Delete page' }).boundingBox();

  // The confirmation's button appears over the top edge of the menu's row.
  await page.touchscreen.tap(x + width / 2, y + 2);
  await page.waitForTimeout(DOUBLE_TAP_INTERVAL_MS);
  await page.touchscreen.tap(x + width / 2, y + 2);
  await tapControl(page, 'Cancel');

  await expect(page.getByRole('heading', { name: 'Layer 1' })).toBeVisible();
});

import { expect } from '@playwright/test';
import { measureCornerError, startDrawing } from './support/canvas';
import { tapControl, test } from './support/test';

const MAX_CORNER_ERROR_PX = 6;

async function expectGuideOnMovingSheet(page) {
  const cameraPreview = page.getByTestId('camera-preview');
  for (let sampleIndex = 0; sampleIndex < 3; sampleIndex += 1) {
    await expect.poll(() => measureCornerError(page)).toBeLessThan(MAX_CORNER_ERROR_PX);
    const sheetCorners = await cameraPreview.getAttribute('data-sheet-corners');
    await page.waitForTimeout(1000);
    await expect(cameraPreview).not.toHaveAttribute('data-sheet-corners', sheetCorners);
  }
}

async function saveEntry(page, sentence) {
  await tapControl(page, 'Done');
  await page.getByRole('textbox', { name: 'One sentence' }).fill(sentence);
  await tapControl(page, 'Save');
  await expect(page.getByRole('button', { name: 'Page options' })).toBeVisible();
  await tapControl(page, 'Back');
}

test('a new user finds a Live page, a Static page and a draft after a reload', async ({ page }) => {
  await page.goto('/');
  await expect(page.getByText('No pages yet')).toBeVisible();

  await test.step('make a Live entry', async () => {
    await startDrawing(page, 'Live');
    await expect(page.getByRole('status', { name: /Tracking/ })).toBeVisible();
    await expectGuideOnMovingSheet(page);
    await saveEntry(page, 'Drawn over the camera.');
  });

  await test.step('make a Static entry', async () => {
    await startDrawing(page, 'Static');
    await saveEntry(page, 'Drawn beside the phone.');
  });

  await test.step('reload in the middle of a third', async () => {
    await startDrawing(page, 'Static');
    await tapControl(page, 'Mirror', 'switch');
    await page.reload();
  });

  await expect(page.getByRole('button', { name: /1 layer$/ })).toHaveCount(2);
  await page.getByText('Resume').tap();
  await expect(page.getByRole('switch', { name: 'Mirror' })).toBeChecked();
});

import { expect } from '@playwright/test';
import { tapControl, tapSlider } from './test';

/** Goes from any tab to the Canvas of a new entry. `mode` is 'Static', or 'Live' on its first use. */
export async function startDrawing(page, mode) {
  await tapControl(page, 'New', 'tab');
  await tapControl(page, 'Anxious', 'checkbox');
  await tapSlider(page, 'How strong', 0.5);
  await tapControl(page, 'Continue');
  await tapControl(page, mode, 'radio');
  await tapControl(page, 'Start drawing');
  if (mode === 'Live') await tapControl(page, 'Got it');
  await expect(page.getByTestId('guide-path').last()).toBeVisible();
}

/** Returns the page coordinates of the centre of a button or handle. */
export async function getButtonCenter(page, name) {
  const { x, y, width, height } = await page.getByRole('button', { name }).boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}

/** Returns the largest distance from a corner of the simulated sheet to its mark, in points. */
export function measureCornerError(page) {
  return page.evaluate(() => {
    const preview = document.querySelector('[data-testid="camera-preview"]');
    const { left, top, width, height } = preview.getBoundingClientRect();
    const path = document.querySelector('[data-testid="corner-marks"]');
    // Each mark is "M end L corner L end".
    const marks = path.getAttribute('d').split('M').slice(1);
    const errors = JSON.parse(preview.dataset.sheetCorners).map((corner, index) => {
      const coordinates = marks[index].split('L')[1].split(',').map(Number);
      const { x, y } = new DOMPoint(...coordinates).matrixTransform(path.getScreenCTM());
      return Math.hypot(left + corner.x * width - x, top + corner.y * height - y);
    });
    return Math.max(...errors);
  });
}

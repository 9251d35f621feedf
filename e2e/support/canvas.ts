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

/** Returns the largest distance from a corner of the simulated sheet to its mark, in points. */
export function measureCornerError(page) {
  return page.evaluate(() => {
    const preview = document.querySelector('[data-testid="camera-preview"]');
    const { width, height } = preview.getBoundingClientRect();
    const pathData = document.querySelector('[data-testid="corner-marks"]').getAttribute('d');
    // Each mark is "M end L corner L end".
    const marks = pathData.split('M').slice(1);
    const errors = JSON.parse(preview.dataset.sheetCorners).map((corner, index) => {
      const [x, y] = marks[index].split('L')[1].split(',').map(Number);
      return Math.hypot(corner.x * width - x, corner.y * height - y);
    });
    return Math.max(...errors);
  });
}

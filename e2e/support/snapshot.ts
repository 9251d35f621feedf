import { expect } from '@playwright/test';
import { createSheetPhoto } from '../../test/sheet-photo';
import { tapControl } from './test';

const PROCESSING_TIMEOUT_MS = 30_000;

/** Goes from Reflection or Edit to the Crop screen, with the image file in `buffer`. */
export async function choosePhoto(page, buffer) {
  await page.getByRole('button', { name: /^(Take|Retake) snapshot$/ }).tap();
  const fileChooser = page.waitForEvent('filechooser');
  await tapControl(page, 'Choose a photo');
  await (await fileChooser).setFiles({ name: 'photo.jpg', mimeType: 'image/jpeg', buffer });
}

/** Goes from the Crop screen back to Reflection or Edit, with the snapshot stored. */
export async function confirmCrop(page) {
  await tapControl(page, 'Use snapshot');
  await expect(page.getByRole('button', { name: 'Retake snapshot' })).toBeVisible({
    timeout: PROCESSING_TIMEOUT_MS,
  });
}

/** Adds or retakes a snapshot from Reflection or Edit. The default photo shows a tilted sheet. */
export async function takeSnapshot(page, buffer) {
  await choosePhoto(page, buffer ?? (await createSheetPhoto()));
  await confirmCrop(page);
}

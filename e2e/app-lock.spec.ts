import { expect } from '@playwright/test';
import { tapControl, test, waitForTransition } from './support/test';

/** The preview reports a hidden tab as the background. */
async function leaveAndReturn(page) {
  for (const visibilityState of ['hidden', 'visible']) {
    await page.evaluate((value) => {
      Object.defineProperty(document, 'visibilityState', { value, configurable: true });
      document.dispatchEvent(new Event('visibilitychange'));
    }, visibilityState);
  }
}

test.beforeEach(async ({ page }) => {
  await page.goto('/');
  await tapControl(page, 'Settings', 'tab');
  await tapControl(page, 'App lock', 'switch');
  await tapControl(page, 'Authenticate');
  await expect(page.getByRole('switch', { name: 'App lock' })).toBeChecked();
});

test('the journal opens after a relaunch only once authentication succeeds', async ({ page }) => {
  await page.reload();
  await tapControl(page, 'Fail');
  await expect(page.getByText(/^That didn’t work/)).toBeVisible();
  await expect(page.getByText('No pages yet')).toHaveCount(0);

  await tapControl(page, 'Unlock');
  await tapControl(page, 'Authenticate');

  await expect(page.getByText('No pages yet')).toBeVisible();
});

test('an open sheet ignores touches while the app is locked', async ({ page }) => {
  await tapControl(page, 'Delete all data');
  await waitForTransition(page);
  const deleteButton = page.getByRole('button', { name: 'Delete everything' });
  const { x, y, width, height } = await deleteButton.boundingBox();
  await leaveAndReturn(page);
  await tapControl(page, 'Fail');
  await expect(deleteButton).toHaveCount(0);

  await page.touchscreen.tap(x + width / 2, y + height / 2);
  await tapControl(page, 'Unlock');
  await tapControl(page, 'Authenticate');

  await expect(deleteButton).toBeVisible();
});

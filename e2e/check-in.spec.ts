import { expect } from '@playwright/test';
import { tapControl, test } from './support/test';

test('the hint for a third feeling is whole at the top edge of the form', async ({ page }) => {
  await page.setViewportSize({ width: 360, height: 640 });
  await page.goto('/');
  await tapControl(page, 'New', 'tab');
  await page.getByRole('checkbox', { name: 'Calm' }).evaluate((chip) => chip.scrollIntoView());

  for (const name of ['Tired', 'Sad', 'Calm']) await tapControl(page, name, 'checkbox');

  await expect(page.getByText('Two at most')).toBeInViewport({ ratio: 1 });
});

import { expect } from '@playwright/test';
import { tapControl, test } from './support/test';

test.use({ colorScheme: 'dark' });

test('a stored theme that differs from the system reaches the tab bar at launch', async ({
  page,
}) => {
  await page.goto('/');
  await tapControl(page, 'Settings', 'tab');
  await tapControl(page, 'Theme, System');
  await tapControl(page, 'Light', 'radio');

  await page.reload();

  const tabLabel = page.getByRole('tab', { name: 'Journal' }).getByText('Journal');
  await expect(tabLabel).toHaveCSS('color', 'rgb(138, 90, 11)');
});

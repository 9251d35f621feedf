import { expect } from '@playwright/test';
import { tapControl, test, waitForTransition } from './support/test';

const SHEET_ANIMATION_MS = 500;
const SCROLL_DURATION_MS = 700;
const DOUBLE_TAP_INTERVAL_MS = 100;

async function savePageWithoutDrawing(page) {
  await tapControl(page, 'Calm', 'checkbox');
  await page.getByRole('slider').tap();
  await tapControl(page, 'Continue');
  await tapControl(page, 'Save without drawing');
}

async function findCardNameAtCenter(page) {
  await page.waitForTimeout(SCROLL_DURATION_MS);
  return page.getByRole('button', { name: /Intensity/ }).evaluateAll((cards) => {
    const getDistance = (card) => Math.abs(card.getBoundingClientRect().y - innerHeight / 2);
    return cards.sort((first, second) => getDistance(first) - getDistance(second))[0].ariaLabel;
  });
}

test('a double tap on "Delete page" does not confirm the deletion', async ({ page }) => {
  await page.goto('/');
  await tapControl(page, 'Start a new page');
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

test('a long journal mounts no more rows while another screen covers it', async ({ page }) => {
  await page.goto('/?journal=200');
  await tapControl(page, 'New', 'tab');
  await page.evaluate(() => {
    window.maxGuideCount = 0;
    new MutationObserver(() => {
      const guideCount = document.querySelectorAll('[data-testid="guide"]').length;
      window.maxGuideCount = Math.max(window.maxGuideCount, guideCount);
    }).observe(document.body, { childList: true, subtree: true });
  });

  await savePageWithoutDrawing(page);
  await waitForTransition(page);

  expect(await page.evaluate(() => window.maxGuideCount)).toBeLessThan(30);
});

test('the list keeps its scroll position while a page is open', async ({ page }) => {
  await page.goto('/?journal=200');
  await page.getByRole('button', { name: /^After the call/ }).hover();
  await page.mouse.wheel(0, 2000);
  const card = page.getByRole('button', { name: await findCardNameAtCenter(page), exact: true });
  const expectedTop = (await card.boundingBox()).y;

  await card.tap();
  await tapControl(page, 'Back');

  await expect.poll(async () => (await card.boundingBox()).y).toBeCloseTo(expectedTop, 0);
});

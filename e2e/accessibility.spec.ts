import { AxeBuilder } from '@axe-core/playwright';
import { expect } from '@playwright/test';
import { tapControl, tapSlider, test, waitForTransition } from './support/test';

const WCAG_AA_TAGS = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa'];

test.use({ viewport: { width: 320, height: 568 }, contextOptions: { reducedMotion: 'reduce' } });

/** Lists the text and controls that cross a side of the window, outside horizontal scroll views. */
function listHorizontalOverflows(page) {
  return page.locator('[dir="auto"], [role]').evaluateAll((elements) => {
    const isInHorizontalScrollView = ({ parentElement: parent }) =>
      parent && (getComputedStyle(parent).overflowX === 'auto' || isInHorizontalScrollView(parent));

    return elements
      .filter((element) => {
        const { left, right } = element.getBoundingClientRect();
        return Math.round(left) < 0 || Math.round(right) > document.body.clientWidth;
      })
      .filter((element) => !isInHorizontalScrollView(element))
      .map((element) => element.ariaLabel ?? element.textContent);
  });
}

async function expectAccessible(page, selector = '#root') {
  await waitForTransition(page);
  // Legacy mode analyses in the same page, which is faster, and the app has no frames.
  const axe = new AxeBuilder({ page }).setLegacyMode().include(selector).withTags(WCAG_AA_TAGS);
  const { violations } = await axe.analyze();

  expect
    .soft(violations.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`)))
    .toEqual([]);
  expect.soft(await listHorizontalOverflows(page)).toEqual([]);
}

test('the main screens meet WCAG AA and fit the smallest phone', async ({ page }) => {
  await page.goto('/');
  await tapControl(page, 'New', 'tab');
  await tapControl(page, 'Overwhelmed', 'checkbox');
  await tapSlider(page, 'How strong', 0.5);
  await expectAccessible(page);

  await tapControl(page, 'Continue');
  await tapControl(page, 'Static', 'radio');
  await expectAccessible(page);

  await tapControl(page, 'Start drawing');
  await expectAccessible(page);

  await tapControl(page, 'More');
  await expectAccessible(page, '[role="dialog"]');
  await tapControl(page, 'Close');

  for (const buttonName of ['Done', 'Save', 'Back']) {
    await tapControl(page, buttonName);
    await test.step(`after ${buttonName}`, () => expectAccessible(page));
  }

  for (const tabName of ['Prompts', 'Settings']) {
    await tapControl(page, tabName, 'tab');
    await test.step(tabName, () => expectAccessible(page));
  }
});

test('the tag field has the focus after Enter, for the next tag', async ({ page }) => {
  await page.goto('/');
  await tapControl(page, 'New', 'tab');
  await tapControl(page, 'Add a tag');

  await page.keyboard.type('work\nhome\n', { delay: 20 });

  await expect(page.getByRole('checkbox', { checked: true })).toHaveText(['work', 'home']);
});

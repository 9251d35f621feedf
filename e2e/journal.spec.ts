import { expect } from '@playwright/test';
import { addDays } from 'date-fns/addDays';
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

/** Fixes `new Date()` from the next load. Playwright's clock breaks subclasses such as UTCDate. */
function setLaunchTime(page, date) {
  return page.addInitScript((timeMs) => {
    window.Date = new Proxy(Date, {
      construct: (target, values, newTarget) =>
        Reflect.construct(target, values.length > 0 ? values : [timeMs], newTarget),
    });
  }, date.getTime());
}

function getBrowserTimeZone(page) {
  return page.evaluate(() => Intl.DateTimeFormat().resolvedOptions().timeZone);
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
  await page.goto('/?journal=80');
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
  await page.goto('/?journal=80');
  await page.getByRole('button', { name: /^After the call/ }).hover();
  await page.mouse.wheel(0, 2000);
  const card = page.getByRole('button', { name: await findCardNameAtCenter(page), exact: true });
  const expectedTop = (await card.boundingBox()).y;

  await card.tap();
  await tapControl(page, 'Back');

  await expect.poll(async () => (await card.boundingBox()).y).toBeCloseTo(expectedTop, 0);
});

test('the calendar jumps to a month of an earlier year', async ({ page }) => {
  const year = String(new Date().getFullYear() - 2);
  await page.goto('/?journal=400');
  await tapControl(page, 'Show as a calendar');

  await page
    .getByRole('button', { name: /Go to a month/ })
    .first()
    .tap();
  await tapControl(page, year, 'radio');
  await tapControl(page, `December ${year}`);

  await expect(
    page.getByRole('button', { name: `December ${year}, Go to a month` }),
  ).toBeInViewport();
});

test.describe('a page made at 00:30 in Auckland', () => {
  // Unsets the context's time zone, which cannot be replaced during a test.
  test.use({ timezoneId: '' });

  const cases = [
    ['in Honolulu', '2027-01-07T11:30Z', 'Pacific/Honolulu', 'Fri 8 Jan', 'Friday 8 January'],
    [
      'after daylight saving ends',
      '2027-04-03T11:30Z',
      'Pacific/Auckland',
      'Sun 4 Apr',
      'Sunday 4 April',
    ],
  ];

  for (const [description, createdAt, timezoneId, expectedCardDate, expectedTileDate] of cases) {
    test(`keeps its date ${description}`, async ({ page, context }) => {
      const session = await context.newCDPSession(page);
      await session.send('Emulation.setTimezoneOverride', { timezoneId: 'Pacific/Auckland' });
      await setLaunchTime(page, new Date(createdAt));
      await page.goto('/');
      await tapControl(page, 'Start a new page');
      await savePageWithoutDrawing(page);

      await session.send('Emulation.setTimezoneOverride', { timezoneId });
      await setLaunchTime(page, addDays(createdAt, 3));
      await page.reload();

      expect(await getBrowserTimeZone(page)).toBe(timezoneId);
      await expect(page.getByText(expectedCardDate)).toBeVisible();
      await tapControl(page, 'Show as a calendar');
      await expect(page.getByRole('button', { name: `${expectedTileDate}, 1 page` })).toBeVisible();
    });
  }
});

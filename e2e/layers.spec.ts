import { expect } from '@playwright/test';
import { startDrawing } from './support/canvas';
import { takeSnapshot } from './support/snapshot';
import { tapControl, tapSlider, test } from './support/test';
import { createTouchscreen } from './support/touch';

/** Returns the page coordinates of a point on the horizontal centre line of `locator`. */
async function getCenterLinePoint(locator, widthFraction) {
  const { x, y, width, height } = await locator.boundingBox();
  return { x: x + width * widthFraction, y: y + height / 2 };
}

async function dragSlider(page, name, startFraction, endFraction) {
  const touchscreen = await createTouchscreen(page);
  const slider = page.getByRole('slider', { name });
  await touchscreen.performGesture(
    [await getCenterLinePoint(slider, startFraction)],
    [await getCenterLinePoint(slider, endFraction)],
  );
}

/** Counts the snapshots and thumbnails in the preview's file store. */
function countSnapshotFiles(page) {
  return page.evaluate(async () => {
    const getResult = (request) =>
      new Promise((resolve) => request.addEventListener('success', () => resolve(request.result)));
    const database = await getResult(indexedDB.open('onionskin-files'));
    const paths = await getResult(
      database.transaction('entries').objectStore('entries').getAllKeys(),
    );
    return paths.filter((path) => path.endsWith('.jpg')).length;
  });
}

async function openSamplePage(page) {
  await page.goto('/?journal=sample');
  await page.getByText('After the call').tap();
}

for (const hasSnapshots of [false, true]) {
  const variant = hasSnapshots ? 'with snapshots' : 'without snapshots';

  test(`a page ${variant} is replayed, layered and deleted`, async ({ page }) => {
    async function saveDrawing() {
      await tapControl(page, 'Done');
      if (hasSnapshots) await takeSnapshot(page);
      await tapControl(page, 'Save');
    }

    await page.goto('/');
    await startDrawing(page, 'Static');
    await tapControl(page, 'Marker');
    await tapControl(page, 'Hide', 'switch');
    await saveDrawing();

    await test.step('the guide shows at the marker, and is hidden after it', async () => {
      await tapControl(page, 'Replay');
      await expect(page.getByTestId('marker-tick')).toBeVisible();
      await expect(page.getByText('You finished here')).toBeVisible({ timeout: 15_000 });
      await expect(page.getByTestId('replay-guide')).toHaveCSS('opacity', '0');

      await tapControl(page, 'Previous marker');
      await expect(page.getByText('You marked this moment')).toBeVisible();
      await expect(page.getByTestId('replay-guide')).toHaveCSS('opacity', '0.7');

      await dragSlider(page, 'Replay position', 0.5, 1);
      await expect(page.getByTestId('replay-guide')).toHaveCSS('opacity', '0');
      await tapControl(page, 'Back');
    });

    await test.step('an added layer joins the stack, and can be hidden', async () => {
      await tapControl(page, 'Add layer');
      await tapControl(page, 'Calm', 'checkbox');
      await tapSlider(page, 'How strong', 0);
      await tapControl(page, 'Continue');
      await tapControl(page, 'Static', 'radio');
      await tapControl(page, 'Start drawing');
      await tapControl(page, 'Auto align');
      await tapControl(page, 'Finish aligning');
      await saveDrawing();

      const pictures = page
        .getByRole('img', { name: /^Page preview/ })
        .getByTestId(hasSnapshots ? 'snapshot-frame' : 'guide');
      await expect(page.getByRole('group', { name: /^Before:/ })).toHaveText(['Calm', 'Anxious']);
      await expect(pictures).toHaveCount(2);
      await tapControl(page, 'Hide layer 2');
      await expect(pictures).toHaveCount(1);
    });

    await test.step('deletion empties the Journal and the file store', async () => {
      await expect.poll(() => countSnapshotFiles(page)).toBe(hasSnapshots ? 4 : 0);
      await tapControl(page, 'Page options');
      await tapControl(page, 'Delete page');
      await expect(page.getByRole('dialog', { name: 'Delete this page?' })).toBeVisible();
      await tapControl(page, 'Delete page');
      await expect(page.getByText('No pages yet')).toBeVisible();
      await expect.poll(() => countSnapshotFiles(page)).toBe(0);
    });
  });
}

test('the full-screen picture follows a pinch and a pan', async ({ page }) => {
  await openSamplePage(page);
  await tapControl(page, 'View full screen');
  const touchscreen = await createTouchscreen(page);
  const picture = page.getByRole('img', { name: /^Page preview/ });
  const getPoints = (...fractions) =>
    fractions.map((fraction) => ({ x: page.viewportSize().width * fraction, y: 400 }));

  await touchscreen.performGesture(getPoints(0.4, 0.6), getPoints(0.05, 0.95));
  expect((await picture.boundingBox()).width).toBeGreaterThan(2 * page.viewportSize().width);

  const { x: zoomedX } = await picture.boundingBox();
  await touchscreen.performGesture(getPoints(0.2), getPoints(0.7));
  expect((await picture.boundingBox()).x - zoomedX).toBeGreaterThan(100);
});

test('an opacity drag shows a copy of a picture that has scrolled out of view', async ({
  page,
}) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await openSamplePage(page);
  const touchscreen = await createTouchscreen(page);
  const slider = page.getByRole('slider', { name: 'Layer 1 opacity' });
  await slider.scrollIntoViewIfNeeded();

  await touchscreen.pressFinger(0, await getCenterLinePoint(slider, 0.4));
  await touchscreen.moveFingers([await getCenterLinePoint(slider, 1)]);
  await expect(page.getByTestId('floating-preview')).toBeInViewport();

  await touchscreen.liftFinger(0);
  await expect(page.getByTestId('floating-preview')).toHaveCount(0);
});

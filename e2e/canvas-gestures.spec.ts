import { expect } from '@playwright/test';
import { measureCornerError, startDrawing } from './support/canvas';
import { tapControl, test } from './support/test';
import { createTouchscreen } from './support/touch';

const getDistance = (from, to) => Math.hypot(to.x - from.x, to.y - from.y);
const offsetPoint = ({ x, y }, deltaX, deltaY) => ({ x: x + deltaX, y: y + deltaY });

/**
 * Returns the page coordinates of the start of each stroke and region. A dot's path starts at its
 * left edge on the screen, which is not a fixed point of the guide, so paths with arcs are left out.
 */
function getPathStarts(page) {
  return page.locator('[data-testid="guide-path"]:not([d*="A"])').evaluateAll((paths) =>
    paths.map((path) => {
      const { x, y } = path.getPointAtLength(0).matrixTransform(path.getScreenCTM());
      return { x, y };
    }),
  );
}

/** Picks two points of the guide that are far apart, and returns an assertion on their positions. */
async function trackGuidePoints(page) {
  const starts = await getPathStarts(page);
  const distances = starts.map((start) => getDistance(starts[0], start));
  const pathIndexes = [0, distances.indexOf(Math.max(...distances))];

  async function measureError(expectedPoints) {
    const currentStarts = await getPathStarts(page);
    return Math.max(
      ...pathIndexes.map((pathIndex, index) =>
        getDistance(currentStarts[pathIndex], expectedPoints[index]),
      ),
    );
  }

  return {
    points: pathIndexes.map((pathIndex) => starts[pathIndex]),
    expectPositions: (expectedPoints) =>
      expect.poll(() => measureError(expectedPoints)).toBeLessThan(1),
  };
}

/** Returns two positions on a diagonal through the stage's middle, 60% as far apart as `points`. */
function getPinchEndPositions(points) {
  const radius = 0.3 * getDistance(points[0], points[1]);
  return [-radius, radius].map((offset) =>
    offsetPoint({ x: 195, y: 390 }, 0.6 * offset, -0.8 * offset),
  );
}

async function openCanvas(page, mode, url = '/') {
  await page.goto(url);
  await startDrawing(page, mode);
  if (mode === 'Live') await expect(page.getByRole('status', { name: /^Paper/ })).toBeVisible();
  return { touchscreen: await createTouchscreen(page), ...(await trackGuidePoints(page)) };
}

test('one finger drags the guide by its own movement', async ({ page }) => {
  const { touchscreen, points, expectPositions } = await openCanvas(page, 'Static');

  await touchscreen.performGesture([{ x: 200, y: 400 }], [{ x: 240, y: 330 }]);

  await expectPositions(points.map((point) => offsetPoint(point, 40, -70)));
});

test('a drag, pinch and twist keep the guide under both fingers', async ({ page }) => {
  const { touchscreen, points, expectPositions } = await openCanvas(page, 'Static');

  await touchscreen.performGesture(points, getPinchEndPositions(points));

  await expectPositions(getPinchEndPositions(points));
});

test('the guide stays under both fingers on a sheet in perspective', async ({ page }) => {
  const { touchscreen, points, expectPositions } = await openCanvas(
    page,
    'Live',
    '/?camera=scripted',
  );

  await touchscreen.performGesture(points, getPinchEndPositions(points));

  await expectPositions(getPinchEndPositions(points));
});

test('the guide does not jump when a finger is added and another is lifted', async ({ page }) => {
  const { touchscreen, points, expectPositions } = await openCanvas(page, 'Static');

  await touchscreen.pressFinger(0, { x: 100, y: 300 });
  await touchscreen.moveFingers({ 0: { x: 130, y: 300 } });
  await touchscreen.pressFinger(1, { x: 280, y: 520 });
  await touchscreen.liftFinger(0);
  await touchscreen.moveFingers({ 1: { x: 280, y: 560 } });
  await touchscreen.liftFinger(1);

  await expectPositions(points.map((point) => offsetPoint(point, 30, 40)));
});

test('a locked guide ignores a pinch, and follows a drag once unlocked', async ({ page }) => {
  const { touchscreen, points, expectPositions } = await openCanvas(page, 'Static');

  await tapControl(page, 'Lock', 'switch');
  await touchscreen.performGesture(points, getPinchEndPositions(points));
  await tapControl(page, 'Lock', 'switch');
  await touchscreen.performGesture([{ x: 200, y: 400 }], [{ x: 230, y: 400 }]);

  await expectPositions(points.map((point) => offsetPoint(point, 30, 0)));
});

test('the overlay stays on the moving sheet of the simulated camera', async ({ page }) => {
  await openCanvas(page, 'Live');

  for (let sampleIndex = 0; sampleIndex < 4; sampleIndex += 1) {
    await page.waitForTimeout(800);
    await expect.poll(() => measureCornerError(page), { timeout: 2000 }).toBeLessThan(5);
  }
});

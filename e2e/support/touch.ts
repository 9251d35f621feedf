import { waitForTransition } from './test';

const MOVE_STEP_COUNT = 8;
/** A finger that lifts while moving starts a fling, and Chromium drops the tap that ends a fling. */
const LIFT_DELAY_MS = 150;

/**
 * Returns a touchscreen with several fingers, which Playwright's own lacks. Positions are page
 * coordinates, and a finger's id is any small integer.
 */
export async function createTouchscreen(page) {
  await waitForTransition(page);
  const session = await page.context().newCDPSession(page);
  let fingers = [];

  function dispatchTouches(type, touchPoints) {
    return session.send('Input.dispatchTouchEvent', { type, touchPoints });
  }

  async function pressFinger(id, position) {
    fingers = [...fingers, { id, ...position }];
    await dispatchTouches('touchStart', fingers);
  }

  /** Moves fingers together in straight lines. `positionsById` leaves out those that stay still. */
  async function moveFingers(positionsById) {
    const startFingers = fingers;
    for (let step = 1; step <= MOVE_STEP_COUNT; step += 1) {
      const fraction = step / MOVE_STEP_COUNT;
      fingers = startFingers.map(({ id, x, y }) => {
        const end = positionsById[id] ?? { x, y };
        return { id, x: x + (end.x - x) * fraction, y: y + (end.y - y) * fraction };
      });
      await dispatchTouches('touchMove', fingers);
    }
  }

  async function liftFinger(id) {
    await page.waitForTimeout(LIFT_DELAY_MS);
    const liftedFingers = fingers.filter((finger) => finger.id === id);
    fingers = fingers.filter((finger) => finger.id !== id);
    await dispatchTouches('touchEnd', liftedFingers);
  }

  /** Presses one finger at each start position, moves it to its end position and lifts it. */
  async function performGesture(startPositions, endPositions) {
    for (const [id, position] of startPositions.entries()) await pressFinger(id, position);
    await moveFingers(endPositions);
    for (const id of startPositions.keys()) await liftFinger(id);
  }

  return { pressFinger, moveFingers, liftFinger, performGesture };
}

import { screen } from '@testing-library/react-native';
import { completeCheckIn, completeGuideSetup, readStoredLayers } from '../entry-steps';
import { advanceTime, pressControl, renderApp } from '../render-app';

/** The time by which `pressControl` advances the clock after its press. */
const PRESS_DURATION_MS = 500;

async function startTimedDrawing() {
  const services = await renderApp();
  await completeCheckIn();
  await completeGuideSetup({ isTimerEnabled: true });
  return services;
}

/** Presses a button `delaySec` after the previous press. */
async function pressAfterDelay(name, delaySec) {
  await advanceTime(delaySec * 1000 - PRESS_DURATION_MS);
  await pressControl(name);
}

it('saves 40 seconds for a 60-second drawing with a 20-second pause', async () => {
  const services = await startTimedDrawing();

  await pressAfterDelay('Pause', 30);
  await pressAfterDelay('Resume drawing', 20);
  await pressAfterDelay('Done', 10);
  await pressAfterDelay('Save', 15);

  expect(readStoredLayers(services)).toMatchObject([{ status: 'complete', durationSec: 40 }]);
});

it('shows the time only while paused', async () => {
  await startTimedDrawing();
  expect(screen.queryByText(/\d:\d\d/)).not.toBeOnTheScreen();

  await pressAfterDelay('Pause', 30);

  expect(screen.getByText('Paused at 0:30')).toBeOnTheScreen();
});

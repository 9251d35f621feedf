import { screen } from '@testing-library/react-native';
import { openCanvas } from '../canvas-steps';
import { advanceTime, pressControl } from '../render-app';

// Opening the Canvas advances the clock by 1 s, and each press by 0.5 s.

it('saves 40 seconds for a 60-second drawing with a 20-second pause', async () => {
  const { readRecords } = await openCanvas({ isTimerEnabled: true });

  await advanceTime(29_000);
  await pressControl('Pause');
  await advanceTime(19_500);
  await pressControl('Resume drawing');
  await advanceTime(9500);
  await pressControl('Done');

  expect(readRecords().layer.durationSec).toBe(40);
});

it('shows the time only while paused', async () => {
  await openCanvas({ isTimerEnabled: true });

  await advanceTime(29_000);
  expect(screen.queryByText(/\d:\d\d/)).not.toBeOnTheScreen();

  await pressControl('Pause');
  expect(screen.getByText('Paused at 0:30')).toBeOnTheScreen();
});

import { fireEvent, screen } from '@testing-library/react-native';
import { openCanvas } from '../canvas-steps';
import { advanceTime, pressControl } from '../render-app';
import { takeSnapshot } from '../snapshot-steps';

/** Each `pressControl` advances the clock by this much, and opening the Canvas by twice as much. */
const PRESS_DURATION_MS = 500;

const getGuideOpacity = () =>
  screen.getByTestId('replay-guide').props.jestAnimatedStyle.value.opacity;

describe.each([
  ['without a snapshot', false],
  ['with a snapshot', true],
])('%s', (_, hasSnapshot) => {
  /** Draws for 10 s, with a marker at 4 s and a hide at 6 s, and opens the Replay at 0 s. */
  beforeEach(async () => {
    const { services } = await openCanvas();
    await advanceTime(4000 - 2 * PRESS_DURATION_MS);
    await pressControl('Marker');
    await advanceTime(2000 - PRESS_DURATION_MS);
    await pressControl('Hide', 'switch');
    await advanceTime(4000 - PRESS_DURATION_MS);
    await pressControl('Done');
    if (hasSnapshot) await takeSnapshot(services);
    await pressControl('Save');
    fireEvent.press(screen.getByRole('button', { name: 'Replay' }));
  });

  it('hides the guide at the time when the user hid it', async () => {
    await advanceTime(5950);
    expect(getGuideOpacity()).toBe(0.7);

    await advanceTime(100);
    expect(getGuideOpacity()).toBe(0);
  });

  it('shows the marker as a tick on the scrubber', async () => {
    await advanceTime();

    expect(screen.getByTestId('marker-tick')).toHaveStyle({ left: '40%' });
  });
});

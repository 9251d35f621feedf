import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { App } from '@/app';
import { createTestServices } from './services/test-services';

/** Long enough for a navigation or an animation to finish. */
const SETTLE_DURATION_MS = 500;

/** Advances the fake clock, and applies every timer and promise that falls due. */
export async function advanceTime(durationMs = SETTLE_DURATION_MS) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

export async function renderApp(services = createTestServices()) {
  render(<App services={services} />);
  await advanceTime();
  return services;
}

/** Starts the app again on the same storage, as after the user quits it. */
export async function relaunchApp(services) {
  screen.unmount();
  return renderApp(services);
}

export async function pressControl(name, role = 'button') {
  fireEvent.press(screen.getByRole(role, { name }));
  await advanceTime();
}

/** Queries by label, because a tab's role differs between iOS and Android. */
export async function openTab(name) {
  fireEvent.press(screen.getByLabelText(name));
  await advanceTime();
}

export function enterText(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text);
}

/** Moves a slider as a screen reader does. A negative `stepCount` decrements. */
export function adjustSlider(name, stepCount) {
  const actionName = stepCount > 0 ? 'increment' : 'decrement';
  for (let index = 0; index < Math.abs(stepCount); index += 1) {
    fireEvent(screen.getByRole('adjustable', { name }), 'accessibilityAction', {
      nativeEvent: { actionName },
    });
  }
}

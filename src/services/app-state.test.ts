import { AppState } from 'react-native';
import { deviceAppState } from './app-state';

it.each([
  { nativeState: 'active', expected: 'active' },
  { nativeState: 'background', expected: 'background' },
  { nativeState: 'inactive', expected: 'inactive' },
  { nativeState: 'unknown', expected: 'inactive' },
])('reports the launch state $nativeState as $expected', ({ nativeState, expected }) => {
  AppState.currentState = nativeState;

  expect(deviceAppState.getStatus()).toBe(expected);
});

it('reports the change to active that follows a launch', () => {
  const listener = jest.fn();
  deviceAppState.subscribe(listener);
  const [, emitChange] = AppState.addEventListener.mock.lastCall;

  emitChange('active');

  expect(listener.mock.calls).toEqual([['active']]);
});

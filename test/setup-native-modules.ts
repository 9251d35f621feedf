import 'react-native-gesture-handler/jestSetup';
import 'react-native-unistyles/mocks';

jest.mock('react-native-worklets', () => require('react-native-worklets/src/mock'));
jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// Without a layout, every row measures zero and FlashList mounts them all. The library's own
// `jestSetup` stubs the same functions, but replaces `FlashList` with a missing export.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const listLayout = { x: 0, y: 0, width: 400, height: 900 };
  const rowLayout = { ...listLayout, height: 100 };
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: () => listLayout,
    measureFirstChildLayout: () => listLayout,
    measureItemLayout: () => rowLayout,
  };
});

// The preset's `performance.now` is a `jest.fn`, which would retain each of React's many calls.
performance.now = Date.now;

// On Android, importing the navigation bar requires its native module.
jest.mock('expo-navigation-bar', () => ({ NavigationBar: () => null }));

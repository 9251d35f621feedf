import { Appearance } from 'react-native';
import { deviceAppearance } from './appearance';

const setColorSchemeSpy = jest.spyOn(Appearance, 'setColorScheme');

it.each([
  ['dark', 'dark'],
  ['light', 'light'],
  ['system', 'unspecified'],
])('sets the %s theme as the %s colour scheme', (theme, expectedScheme) => {
  deviceAppearance.setColorScheme(theme);

  expect(setColorSchemeSpy).toHaveBeenLastCalledWith(expectedScheme);
});

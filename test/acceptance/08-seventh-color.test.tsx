import { screen } from '@testing-library/react-native';
import { pressCheckboxes, readStoredLayers, resumeDraftFixture } from '../entry-steps';
import { pressControl } from '../render-app';

it.each([
  ['a swatch', 'Green', 'checkbox'],
  ['the free choice', 'Mix your own', 'button'],
])('refuses a seventh colour from %s, and leaves six', async (_source, name, role) => {
  const services = await resumeDraftFixture({ draftStep: 'reflection' });
  await pressControl('Add a colour');
  await pressCheckboxes(['Yellow', 'Orange', 'Coral', 'Red', 'Pink', 'Lilac']);

  await pressControl(name, role);

  expect(screen.getByRole('alert')).toHaveTextContent('Six colours at most. Remove one first.');
  expect(screen.getAllByRole('checkbox', { checked: true })).toHaveLength(6);
  expect(readStoredLayers(services)[0].colors).toEqual([
    '#ecc55f',
    '#e58a3c',
    '#db8b72',
    '#c2413b',
    '#e9a3b8',
    '#b5a1d6',
  ]);
});

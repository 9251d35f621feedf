import { screen } from '@testing-library/react-native';
import { pressCheckboxes } from '../entry-steps';
import { openTab, pressControl, renderApp } from '../render-app';

it('refuses a third feeling with a hint, and leaves two selected', async () => {
  await renderApp();
  await openTab('New');
  await pressCheckboxes(['Tired', 'Anxious']);

  await pressControl('Calm', 'checkbox');

  const selectedChips = screen.getAllByRole('checkbox', { checked: true });
  expect(selectedChips).toHaveLength(2);
  expect(selectedChips[0]).toHaveAccessibleName('Tired');
  expect(selectedChips[1]).toHaveAccessibleName('Anxious');
  expect(screen.getByRole('alert')).toHaveTextContent('Two at most. Remove one first.');
});

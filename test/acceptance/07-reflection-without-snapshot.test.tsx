import { screen, within } from '@testing-library/react-native';
import { completeCheckIn, completeGuideSetup, fillReflection } from '../entry-steps';
import { pressControl, renderApp } from '../render-app';

it('saves a reflection without a snapshot, and shows the seed preview and every field', async () => {
  await renderApp();
  await completeCheckIn({
    feelings: ['Anxious', 'Tired'],
    intensity: 4,
    intention: 'Slow down',
    tags: ['work'],
    note: 'A long day.',
  });
  await completeGuideSetup();
  await pressControl('Done');
  await fillReflection({
    feelings: ['Calm'],
    intensity: 2,
    shift: 'Easing',
    sentence: 'The loops got wider.',
    materials: ['Pencil', 'Watercolour'],
    colors: ['Navy', 'Coral'],
  });

  await pressControl('Save');

  const preview = screen.getByRole('img', { name: 'Page preview, 1 layer shown' });
  expect(within(preview).getByTestId('guide')).toBeOnTheScreen();
  expect(screen.getByLabelText('Before: Anxious, Tired, Intensity 4 of 5')).toBeOnTheScreen();
  expect(screen.getByLabelText('After: Calm, Intensity 2 of 5')).toBeOnTheScreen();
  expect(screen.getByText('A long day.')).toBeOnTheScreen();
  expect(screen.getByText('The loops got wider.')).toBeOnTheScreen();
  expect(screen.getByText('Pencil · Watercolour · Slow down · Easing · Static')).toBeOnTheScreen();
  expect(screen.getByLabelText('Colours: Navy, Coral')).toBeOnTheScreen();
  expect(screen.getByText('#work')).toBeOnTheScreen();
});

import { render, screen } from '@testing-library/react-native';
import { Button } from './button';
import { Chip } from './chip';

// Unlike a browser, Yoga expands a content-sized container around a child that has `flexGrow`.
it.each([
  ['button', Button],
  ['chip', Chip],
])('keeps a %s at the height of its content', (_name, Control) => {
  render(<Control label="Reset" onPress={() => {}} style={{ alignSelf: 'flex-start' }} />);

  expect(screen.getByRole('button', { name: 'Reset' })).not.toHaveStyle({ flexGrow: 1 });
});

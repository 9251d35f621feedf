import '@/i18n/i18n';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { createRectangleQuad } from '@/lib/geometry/quad';
import { CornerHandles } from './corner-handles';

it('keeps a moved corner when another moves before the props have changed', () => {
  const onChange = jest.fn();
  const corners = createRectangleQuad({ x: 0, y: 0 }, { width: 1, height: 1 });
  render(
    <CornerHandles size={{ width: 100, height: 100 }} corners={corners} onChange={onChange} />,
  );

  fireEvent(screen.getByLabelText('Top left corner'), 'move', { x: 10, y: 20 });
  fireEvent(screen.getByLabelText('Top right corner'), 'move', { x: 90, y: 10 });

  expect(onChange.mock.lastCall[0].slice(0, 2)).toEqual([
    { x: 0.1, y: 0.2 },
    { x: 0.9, y: 0.1 },
  ]);
});

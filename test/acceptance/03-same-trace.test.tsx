import { screen } from '@testing-library/react-native';
import { Path } from 'react-native-svg';
import { completeCheckIn } from '../entry-steps';
import { pressControl, relaunchApp, renderApp } from '../render-app';

function getPreviewPaths() {
  const preview = screen.getByRole('img', { name: /^Your guide/ });
  const paths = preview.findAllByType(Path).map((path) => path.props.d);
  expect(paths).not.toHaveLength(0);
  return paths;
}

it('shows an identical trace when Guide Setup is opened again', async () => {
  await renderApp();
  await completeCheckIn();
  const firstPaths = getPreviewPaths();

  await pressControl('Back');
  await pressControl('Continue');

  expect(getPreviewPaths()).toEqual(firstPaths);
});

it('shows an identical trace when the draft is resumed after a restart', async () => {
  const services = await renderApp();
  await completeCheckIn();
  const firstPaths = getPreviewPaths();

  await relaunchApp(services);
  await pressControl(/Resume/);

  expect(getPreviewPaths()).toEqual(firstPaths);
});

it('shows a different trace after Regenerate', async () => {
  await renderApp();
  await completeCheckIn();
  const firstPaths = getPreviewPaths();

  await pressControl('Regenerate');

  expect(getPreviewPaths()).not.toEqual(firstPaths);
});
